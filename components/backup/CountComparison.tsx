import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { COUNTED_KINDS } from '@/domain/backup';
import type { RecordCounts } from '@/domain/journal';
import type { RestoreSummary } from '@/domain/restoreSummary';
import { useStyles, useTheme, type Theme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';
import { formatNumber } from '@/utils/numberFormat';

const ROW_LABELS: Record<keyof RecordCounts, string> = {
  plants: 'Plants',
  checkIns: 'Check-ins',
  harvests: 'Harvests',
  photos: 'Photos',
};

/** A table of the record counts on the phone beside those in the backup. */
export function CountComparison({
  summary: { currentCounts, backupCounts },
}: {
  summary: RestoreSummary;
}): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const cellProps = {
    maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE,
    style: styles.numberCell,
  };

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <View style={styles.labelCell} />
        <AppText {...cellProps} variant="label">
          On phone
        </AppText>
        <AppText {...cellProps} variant="label">
          In backup
        </AppText>
      </View>
      {COUNTED_KINDS.map(kind => {
        const currentCount = formatNumber(currentCounts[kind]);
        const backupCount = formatNumber(backupCounts[kind]);
        const hasFewer = backupCounts[kind] < currentCounts[kind];
        return (
          <View
            key={kind}
            accessible
            aria-label={`${ROW_LABELS[kind]}: ${currentCount} on this phone, ${backupCount} in the backup`}
            style={[styles.row, styles.divider]}
          >
            <AppText {...cellProps} style={styles.labelCell}>
              {ROW_LABELS[kind]}
            </AppText>
            <AppText {...cellProps}>{currentCount}</AppText>
            <AppText
              {...cellProps}
              variant="listTitle"
              color={hasFewer ? colors.tone.amber.text : undefined}
            >
              {backupCount}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { paddingVertical: SPACING.xs },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: SPACING.sm,
    },
    divider: { borderTopWidth: 1, borderTopColor: colors.border.default },
    labelCell: { flex: 1.2 },
    numberCell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  });
