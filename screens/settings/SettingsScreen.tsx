import type { ReactNode } from 'react';
import { BackupCard } from '@/components/backup/BackupCard';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <PageHeader title="Settings" />
      <ScrollContent>
        <BackupCard />
      </ScrollContent>
    </Screen>
  );
}
