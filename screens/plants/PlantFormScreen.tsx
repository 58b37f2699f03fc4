import type { ReactNode } from 'react';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';

export function PlantFormScreen(): ReactNode {
  return (
    <Screen>
      <PageHeader title="PlantForm" />
    </Screen>
  );
}
