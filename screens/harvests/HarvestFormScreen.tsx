import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { HarvestForm } from '@/components/harvests/HarvestForm';
import { useHarvests } from '@/hooks/useHarvests';
import { usePlant } from '@/hooks/usePlants';
import type { ScreenProps } from '@/navigation/routes';

export function HarvestFormScreen({
  route,
  navigation,
}: ScreenProps<'HarvestForm'>): ReactNode {
  const { plantId, harvestId } = route.params;
  const plantQuery = usePlant(plantId);
  const harvestsQuery = useHarvests(plantId);

  return (
    <QueryView query={plantQuery} onBack={navigation.goBack}>
      {plant => (
        <QueryView query={harvestsQuery} onBack={navigation.goBack}>
          {harvests => (
            <HarvestForm
              plant={plant}
              harvest={harvests.find(harvest => harvest.id === harvestId)}
              onDone={() =>
                navigation.popTo('PlantDetail', { plantId, tab: 'harvests' })
              }
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
