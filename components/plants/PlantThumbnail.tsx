import type { ReactNode } from 'react';
import { CultivarThumbnail } from '@/components/cultivars/CultivarThumbnail';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { findCultivar } from '@/domain/cultivarCatalog';
import type { PlantSummary } from '@/domain/plant';
import { RADIUS } from '@/theme/tokens';

interface PlantThumbnailProps {
  plant: PlantSummary;
  size: number;
}

/** Shows the latest photo, else the cultivar's illustration, else a seedling. */
export function PlantThumbnail({
  plant,
  size,
}: PlantThumbnailProps): ReactNode {
  if (plant.latestPhotoUri === null) {
    return (
      <CultivarThumbnail
        cultivar={findCultivar(plant.cultivarId)}
        size={size}
      />
    );
  }
  return (
    <PhotoImage
      uri={plant.latestPhotoUri}
      style={{ width: size, height: size, borderRadius: RADIUS.control }}
    />
  );
}
