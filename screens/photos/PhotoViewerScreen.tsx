import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { PlantPhotosView } from '@/components/photos/PlantPhotosView';
import type { ScreenProps } from '@/navigation/routes';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>): ReactNode {
  const { plantId, photoId } = route.params;

  return (
    <ThemeProvider appearance="dark">
      <StatusBar style="light" />
      <Screen isEdgeToEdge>
        <PlantPhotosView plantId={plantId} onBack={navigation.goBack}>
          {(plant, photos) => (
            <PhotoViewer
              plant={plant}
              photos={photos}
              initialPhotoId={photoId}
              onClose={navigation.goBack}
            />
          )}
        </PlantPhotosView>
      </Screen>
    </ThemeProvider>
  );
}
