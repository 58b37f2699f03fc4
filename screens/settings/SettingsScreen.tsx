import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BackupCard } from '@/components/backup/BackupCard';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { PreferencesCard } from '@/components/settings/PreferencesCard';
import { RecordsCard } from '@/components/settings/RecordsCard';
import { Card } from '@/components/ui/Card';
import { TouchableListRow } from '@/components/ui/ListRow';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <PageHeader title="Settings" />
      <ScrollContent>
        <BackupCard />
        <PreferencesCard />
        <RecordsCard />
        <Card>
          <TouchableListRow
            title="About Ristra"
            subtitle="Disclaimers, privacy and credits"
            icon="information-circle"
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
