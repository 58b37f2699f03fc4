import type { ReactNode } from 'react';
import Svg, { G, Line, Text } from 'react-native-svg';
import { splitAtGaps, type GrowthSeries } from '@/domain/growth';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILY } from '@/theme/typography';
import { formatNumber } from '@/utils/numberFormat';
import { getGrowthAxes } from './growthAxes';
import { GrowthLine } from './GrowthLine';

export const GROWTH_CHART_HEIGHT = 132;

const PLOT_TOP = 8;
const PLOT_BOTTOM = GROWTH_CHART_HEIGHT - 22;
/** Leaves room for the markers and labels of the first and last week. */
const PLOT_SIDE_PADDING = 12;
const LABEL_FONT_SIZE = 11;
const LABEL_CHARACTER_WIDTH = 7.5;
const MIN_MARKER_DISTANCE = 9;

interface GrowthChartProps {
  seriesList: readonly GrowthSeries[];
  width: number;
}

export function GrowthChart({
  seriesList,
  width,
}: GrowthChartProps): ReactNode {
  const { colors } = useTheme();
  const { firstWeek, lastWeek, weekTicks, maxCount, countTicks } =
    getGrowthAxes(seriesList.flatMap(series => series.points));
  const labelWidth = formatNumber(maxCount).length * LABEL_CHARACTER_WIDTH;
  const plotLeft = labelWidth + PLOT_SIDE_PADDING;
  const weekWidth =
    (width - plotLeft - PLOT_SIDE_PADDING) / (lastWeek - firstWeek);
  const labelProps = {
    fill: colors.text.caption,
    fontFamily: FONT_FAMILY.regular,
    fontSize: LABEL_FONT_SIZE,
  };

  function getX(weekNumber: number): number {
    return plotLeft + (weekNumber - firstWeek) * weekWidth;
  }

  function getY(count: number): number {
    return PLOT_BOTTOM - (count / maxCount) * (PLOT_BOTTOM - PLOT_TOP);
  }

  return (
    <Svg width={width} height={GROWTH_CHART_HEIGHT}>
      {countTicks.map(count => (
        <G key={count}>
          <Text
            {...labelProps}
            x={labelWidth}
            y={getY(count) + LABEL_FONT_SIZE / 3}
            textAnchor="end"
          >
            {formatNumber(count)}
          </Text>
          <Line
            x1={labelWidth + PLOT_SIDE_PADDING / 2}
            x2={width}
            y1={getY(count)}
            y2={getY(count)}
            stroke={count === 0 ? colors.border.strong : colors.border.default}
          />
        </G>
      ))}
      {weekTicks.map(weekNumber => (
        <Text
          key={weekNumber}
          {...labelProps}
          x={getX(weekNumber)}
          y={GROWTH_CHART_HEIGHT - LABEL_FONT_SIZE / 3}
          textAnchor="middle"
        >
          {weekNumber}
        </Text>
      ))}
      {seriesList.map(({ field, points }) =>
        splitAtGaps(points).map((segment, index) => (
          <GrowthLine
            key={`${field}-${index}`}
            field={field}
            positions={segment.map(point => ({
              x: getX(point.weekNumber),
              y: getY(point.count),
            }))}
            baselineY={PLOT_BOTTOM}
            isDense={weekWidth < MIN_MARKER_DISTANCE}
          />
        ))
      )}
    </Svg>
  );
}
