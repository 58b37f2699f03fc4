import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { PlantForm } from '@/components/plantForm/PlantForm';
import type { Plant } from '@/domain/plant';
import { usePlants } from '@/hooks/usePlants';
import type { ScreenProps } from '@/navigation/routes';

export function PlantFormScreen({
  route,
  navigation,
}: ScreenProps<'PlantForm'>): ReactNode {
  const { plantId, cultivarId = null } = route.params;
  const plantsQuery = usePlants();

  function handleSaved(createdPlants: Plant[]): void {
    const [firstPlant] = createdPlants;
    if (createdPlants.length > 1)
      navigation.popTo('Tabs', { screen: 'Plants' });
    else if (firstPlant)
      navigation.replace('PlantDetail', { plantId: firstPlant.id });
    else navigation.goBack();
  }

  return (
    <QueryView query={plantsQuery} onBack={navigation.goBack}>
      {plants => (
        <PlantForm
          plant={plants.find(plant => plant.id === plantId)}
          cultivarId={cultivarId}
          existingPlants={plants}
          onSaved={handleSaved}
        />
      )}
    </QueryView>
  );
}
