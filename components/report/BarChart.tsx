import type { ReactNode } from 'react';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILY } from '@/theme/typography';

const CHART_HEIGHT = 132;
const LABEL_HEIGHT = 18;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 4;
const BAR_WIDTH_RATIO = 0.78;
/** The characters that fit side by side on a 320 pt screen. */
const MAX_LABEL_CHARACTER_COUNT = 42;

interface BarChartProps {
  /** At least one value is above 0. */
  values: readonly number[];
  formatValue: (value: number) => string;
}

/** Highlights the tallest bar, and labels the bars when every label fits. */
export function BarChart({ values, formatValue }: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const maxValue = Math.max(...values);
  const slotPercent = 100 / values.length;
  const maxLabelLength = Math.max(
    ...values.map(value => formatValue(value).length)
  );
  const hasLabels =
    (maxLabelLength + 1) * values.length <= MAX_LABEL_CHARACTER_COUNT;

  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      <Line
        x1={0}
        x2="100%"
        y1={CHART_HEIGHT}
        y2={CHART_HEIGHT}
        stroke={colors.border.default}
        strokeWidth={2}
      />
      {values.map((value, index) => {
        if (value === 0) return null;
        const barHeight = Math.max(
          MIN_BAR_HEIGHT,
          (value / maxValue) * (CHART_HEIGHT - LABEL_HEIGHT)
        );
        const top = CHART_HEIGHT - barHeight;
        return (
          <G key={index}>
            {/* The bar extends past the chart, which clips its lower corners. */}
            <Rect
              x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * slotPercent}%`}
              y={top}
              width={`${BAR_WIDTH_RATIO * slotPercent}%`}
              height={barHeight + BAR_RADIUS}
              rx={BAR_RADIUS}
              fill={
                index === values.indexOf(maxValue)
                  ? colors.accent.main
                  : colors.primary.main
              }
            />
            {hasLabels && (
              <Text
                x={`${(index + 0.5) * slotPercent}%`}
                y={top - 6}
                textAnchor="middle"
                fontFamily={FONT_FAMILY.semiBold}
                fontSize={11}
                fill={colors.text.caption}
              >
                {formatValue(value)}
              </Text>
            )}
          </G>
        );
      })}
    </Svg>
  );
}
