import type { ReactNode } from 'react';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { PhotoComparison } from '@/components/photos/PhotoComparison';
import { PlantPhotosView } from '@/components/photos/PlantPhotosView';
import type { ScreenProps } from '@/navigation/routes';

export function PhotoCompareScreen({
  route,
  navigation,
}: ScreenProps<'PhotoCompare'>): ReactNode {
  return (
    <Screen>
      <PlantPhotosView
        plantId={route.params.plantId}
        onBack={navigation.goBack}
      >
        {(plant, photos) => (
          <>
            <PageHeader
              title="Compare"
              subtitle={plant.nickname}
              onBack={navigation.goBack}
            />
            <PhotoComparison photos={photos} startDate={plant.startDate} />
          </>
        )}
      </PlantPhotosView>
    </Screen>
  );
}
