import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { Screen } from '@/components/layout/Screen';
import { PlantList } from '@/components/plants/PlantList';
import { PlantsHeader } from '@/components/plants/PlantsHeader';
import { WelcomeState } from '@/components/plants/WelcomeState';
import { usePlants } from '@/hooks/usePlants';

export function PlantsScreen(): ReactNode {
  const plantsQuery = usePlants();
  const plants = plantsQuery.data ?? [];

  return (
    <Screen>
      {plants.length > 0 ? (
        <PlantList plants={plants} />
      ) : (
        <>
          <PlantsHeader />
          <QueryView query={plantsQuery}>{() => <WelcomeState />}</QueryView>
        </>
      )}
    </Screen>
  );
}
