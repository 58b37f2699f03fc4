import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/contexts/TodayContext';
import { formatBackupContents } from '@/domain/backup';
import { formatLastBackup, hasRecentBackup } from '@/domain/backupAge';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecordCounts } from '@/hooks/useRecordCounts';
import { SPACING } from '@/theme/tokens';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { CreateBackupButton } from './CreateBackupButton';
import { RestoreBackupButton } from './RestoreBackupButton';

export function BackupCard(): ReactNode {
  const today = useToday();
  const { lastBackupAt } = usePreferences();
  const { data: counts } = useRecordCounts();
  const isNarrow = useIsNarrowLayout();
  const isRecent = hasRecentBackup(lastBackupAt, today);

  return (
    <Card style={styles.card}>
      <ListRow
        title={formatLastBackup(lastBackupAt, today)}
        subtitle={counts && formatBackupContents(counts)}
        leading={
          <IconCircle
            icon={isRecent ? 'shield-checkmark' : 'shield-half'}
            tone={isRecent ? 'green' : 'amber'}
            size={44}
          />
        }
      />
      <View style={[styles.buttons, !isNarrow && styles.row]}>
        <View style={!isNarrow && styles.cell}>
          <CreateBackupButton />
        </View>
        <View style={!isNarrow && styles.cell}>
          <RestoreBackupButton label="Restore backup" variant="secondary" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
