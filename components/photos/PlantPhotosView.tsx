import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import type { TimelinePhoto } from '@/domain/photoTimeline';
import type { Plant } from '@/domain/plant';
import { usePhotos } from '@/hooks/usePhotos';
import { usePlant } from '@/hooks/usePlants';

interface PlantPhotosViewProps {
  plantId: string;
  onBack: () => void;
  children: (plant: Plant, photos: TimelinePhoto[]) => ReactNode;
}

/** Renders `children` once a plant and its photos have loaded. */
export function PlantPhotosView({
  plantId,
  onBack,
  children,
}: PlantPhotosViewProps): ReactNode {
  const plantQuery = usePlant(plantId);
  const photosQuery = usePhotos(plantId);
  return (
    <QueryView query={plantQuery} onBack={onBack}>
      {plant => (
        <QueryView query={photosQuery} onBack={onBack}>
          {photos => children(plant, photos)}
        </QueryView>
      )}
    </QueryView>
  );
}
