import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { TouchableListRow } from '@/components/ui/ListRow';
import { useToday } from '@/contexts/TodayContext';
import { formatLastBackup, isBackupReminderDue } from '@/domain/backupAge';
import type { PlantSummary } from '@/domain/plant';
import { useAction } from '@/hooks/useAction';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';
import { SPACING } from '@/theme/tokens';

interface BackupReminderProps {
  /** All plants, including archived ones. */
  plants: readonly PlantSummary[];
}

export function BackupReminder({ plants }: BackupReminderProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [dismissReminder] = useAction(() =>
    updatePreferences({ backupReminderDismissedOn: today })
  );

  if (!isBackupReminderDue(plants, preferences, today)) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.link}>
        <TouchableListRow
          icon="shield-half"
          tone="amber"
          title="Back up your journal"
          subtitle={formatLastBackup(preferences.lastBackupAt, today)}
          trailing={null}
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
        />
      </View>
      <IconButton
        icon="close"
        label="Dismiss backup reminder"
        variant="text"
        onPress={dismissReminder}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  link: { flex: 1 },
});
