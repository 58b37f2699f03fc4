import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { AppText } from './AppText';

export interface Fact {
  label: string;
  value: string;
  /** Shown before `value`, such as a color swatch. */
  leading?: ReactNode;
}

/** Uppercase labels over their values, wrapping when they do not fit. */
export function FactRow({ facts }: { facts: readonly Fact[] }): ReactNode {
  return (
    <View style={styles.row}>
      {facts.map(({ label, value, leading }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={styles.fact}
        >
          <AppText variant="label">{label}</AppText>
          <View style={styles.valueRow}>
            {leading}
            <AppText variant="bodyStrong" style={styles.value}>
              {value}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.gutter,
    rowGap: SPACING.sm,
  },
  fact: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { flexShrink: 1 },
});
