import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { PlantDetail } from '@/components/plantDetail/PlantDetail';
import { usePlant } from '@/hooks/usePlants';
import type { ScreenProps } from '@/navigation/routes';

export function PlantDetailScreen({
  route,
  navigation,
}: ScreenProps<'PlantDetail'>): ReactNode {
  const { plantId, tab: activeTab = 'checkIns' } = route.params;
  const plantQuery = usePlant(plantId);

  return (
    <QueryView query={plantQuery} onBack={navigation.goBack}>
      {plant => (
        <PlantDetail
          plant={plant}
          activeTab={activeTab}
          onTabChange={tab => navigation.setParams({ tab })}
          onBack={navigation.goBack}
        />
      )}
    </QueryView>
  );
}
