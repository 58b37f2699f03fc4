import type { ReactNode } from 'react';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';

export function CultivarDetailScreen(): ReactNode {
  return (
    <Screen>
      <PageHeader title="CultivarDetail" />
    </Screen>
  );
}
