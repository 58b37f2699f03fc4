import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { GrowthField } from '@/domain/growth';
import { useTheme } from '@/theme/ThemeProvider';
import { getSeriesColor, GrowthMarker } from './GrowthMarker';

const MARKER_RADIUS = 2.75;
const LONE_MARKER_RADIUS = 4;

interface GrowthLineProps {
  field: GrowthField;
  /** The chart coordinates of one run of consecutive weeks. */
  positions: readonly { x: number; y: number }[];
  baselineY: number;
  /** Marks only the last position, for weeks too close for a marker each. */
  isDense: boolean;
}

export function GrowthLine({
  field,
  positions,
  baselineY,
  isDense,
}: GrowthLineProps): ReactNode {
  const color = getSeriesColor(useTheme().colors, field);
  const linePath = `M${positions.map(({ x, y }) => `${x},${y}`).join('L')}`;
  const startX = Math.min(...positions.map(({ x }) => x));
  const markedPositions = isDense ? positions.slice(-1) : positions;
  const markerRadius =
    positions.length === 1 && !isDense ? LONE_MARKER_RADIUS : MARKER_RADIUS;

  return (
    <>
      <Path
        d={`${linePath}V${baselineY}H${startX}Z`}
        fill={color}
        fillOpacity={0.1}
      />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markedPositions.map(position => (
        <GrowthMarker
          key={position.x}
          field={field}
          radius={markerRadius}
          {...position}
        />
      ))}
    </>
  );
}
