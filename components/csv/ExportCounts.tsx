import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FactRow } from '@/components/ui/FactRow';
import type { RecordCounts } from '@/domain/journal';
import { useRecordCounts } from '@/hooks/useRecordCounts';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { formatNumber, NO_VALUE } from '@/utils/numberFormat';

/** Counts the records of the plant with `plantId`, or without it all records. */
export function ExportCounts({
  plantId,
}: {
  plantId: string | undefined;
}): ReactNode {
  const styles = useStyles(createStyles);
  const { data: counts } = useRecordCounts(plantId);

  function formatRecordCount(recordKind: keyof RecordCounts): string {
    return counts ? formatNumber(counts[recordKind]) : NO_VALUE;
  }

  return (
    <View style={styles.container}>
      <FactRow
        facts={[
          { label: 'Plants', value: formatRecordCount('plants') },
          { label: 'Check-ins', value: formatRecordCount('checkIns') },
          { label: 'Harvests', value: formatRecordCount('harvests') },
          { label: 'Photos', value: formatRecordCount('photos') },
        ]}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border.default,
    },
  });
