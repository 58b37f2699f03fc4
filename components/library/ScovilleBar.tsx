import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScovilleRange } from '@/domain/scoville';
import { getScaleInterval, type ScaleInterval } from '@/domain/scovilleScale';
import { HEAT_GRADIENT } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

// The gradient's last color is too dark to see on a dark card.
const [GREEN, GOLD, ORANGE, RED] = HEAT_GRADIENT;
const DARK_THEME_GRADIENT = [GREEN, GOLD, ORANGE, RED, RED] as const;

interface ScovilleBarProps {
  range: ScovilleRange;
  height: number;
}

/** Marks `range` on a logarithmic scale. Nearby text gives it to screen readers. */
export function ScovilleBar({ range, height }: ScovilleBarProps): ReactNode {
  const { colors } = useTheme();
  const { start, end } = getScaleInterval(range);
  return (
    <View
      style={[styles.track, { height, backgroundColor: colors.border.default }]}
    >
      <GradientSegment start={0} end={end} opacity={0.25} />
      <GradientSegment start={start} end={end} opacity={1} />
    </View>
  );
}

/** Clips a gradient as wide as the track to the part from `start` to `end`. */
function GradientSegment({
  start,
  end,
  opacity,
}: ScaleInterval & { opacity: number }): ReactNode {
  const { isDark } = useTheme();
  const length = end - start;
  return (
    <View
      style={[
        styles.segment,
        { left: `${100 * start}%`, width: `${100 * length}%`, opacity },
      ]}
    >
      <LinearGradient
        colors={isDark ? DARK_THEME_GRADIENT : HEAT_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[
          styles.gradient,
          { left: `${(-100 * start) / length}%`, width: `${100 / length}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill },
  segment: {
    position: 'absolute',
    height: '100%',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
  gradient: { position: 'absolute', height: '100%' },
});
