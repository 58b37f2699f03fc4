import { useState, type ReactNode } from 'react';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { PhotoComparison } from '@/components/photos/PhotoComparison';
import { PlantPhotosView } from '@/components/photos/PlantPhotosView';
import { IconButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/navigation/routes';

export function PhotoCompareScreen({
  route,
  navigation,
}: ScreenProps<'PhotoCompare'>): ReactNode {
  const [isStacked, setIsStacked] = useState(false);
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
            >
              <IconButton
                icon={
                  isStacked
                    ? 'tablet-portrait-outline'
                    : 'tablet-landscape-outline'
                }
                label={
                  isStacked ? 'Show side by side' : 'Show one above the other'
                }
                onPress={() => setIsStacked(!isStacked)}
              />
            </PageHeader>
            <PhotoComparison
              photos={photos}
              startDate={plant.startDate}
              isStacked={isStacked}
            />
          </>
        )}
      </PlantPhotosView>
    </Screen>
  );
}
