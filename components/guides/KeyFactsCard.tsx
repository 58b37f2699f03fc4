import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import type { GuideFact } from '@/domain/guide';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';

export function KeyFactsCard({
  facts,
}: {
  facts: readonly GuideFact[];
}): ReactNode {
  const styles = useStyles(createStyles);
  const isWide = !useIsNarrowLayout();

  return (
    <SectionCard title="Key facts" icon="bookmark-outline">
      {facts.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.fact, isWide && styles.wideFact]}
        >
          <AppText style={[styles.label, isWide && styles.wideLabel]}>
            {label}
          </AppText>
          <AppText variant="bodyStrong" style={isWide && styles.wideValue}>
            {value}
          </AppText>
        </View>
      ))}
    </SectionCard>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    fact: {
      paddingTop: SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border.default,
    },
    label: { color: colors.text.caption },
    wideFact: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
    wideLabel: { flex: 1 },
    wideValue: { flex: 2 },
  });
