import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StagePeriod } from '@/domain/stage';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING, STAGE_TONES } from '@/theme/tokens';

/** One segment per period, as wide as its share of the plant's days. */
export function StageDurationBar({
  periods,
}: {
  periods: readonly StagePeriod[];
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      {periods.map(({ change, dayCount }) => (
        <View
          key={change.id}
          style={{
            flex: Math.max(1, dayCount),
            backgroundColor: colors.tone[STAGE_TONES[change.to]].solid,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
