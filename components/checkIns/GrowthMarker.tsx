import type { ReactNode } from 'react';
import { Circle, Polygon, Rect } from 'react-native-svg';
import type { GrowthField } from '@/domain/growth';
import type { ThemeColors } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

/** Not the tags' amber, orange and red, which look alike as thin lines. */
export function getSeriesColor(
  colors: ThemeColors,
  field: GrowthField
): string {
  return {
    flowersOpen: colors.accent.main,
    fruitSetCount: colors.tone.green.solid,
    ripeningCount: colors.tone.red.solid,
  }[field];
}

interface GrowthMarkerProps {
  field: GrowthField;
  x: number;
  y: number;
  radius: number;
}

/** Each series has its own shape, so color is not its only distinction. */
export function GrowthMarker({
  field,
  x,
  y,
  radius,
}: GrowthMarkerProps): ReactNode {
  const fill = getSeriesColor(useTheme().colors, field);

  switch (field) {
    case 'flowersOpen':
      return <Circle cx={x} cy={y} r={radius} fill={fill} />;
    case 'fruitSetCount': {
      const side = 1.8 * radius;
      return (
        <Rect
          x={x - side / 2}
          y={y - side / 2}
          width={side}
          height={side}
          rx={1}
          fill={fill}
        />
      );
    }
    case 'ripeningCount': {
      const offset = 1.3 * radius;
      return (
        <Polygon
          points={`${x},${y - offset} ${x + offset},${y} ${x},${y + offset} ${x - offset},${y}`}
          fill={fill}
        />
      );
    }
  }
}
