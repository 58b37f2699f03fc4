import { useState } from 'react';
import type { TimelinePhoto } from '@/domain/photoTimeline';

/** Returns the index of `photoId`, else the valid index nearest `fallbackIndex`. */
function findPhotoIndex(
  photos: readonly TimelinePhoto[],
  photoId: string | undefined,
  fallbackIndex: number
): number {
  const index = photos.findIndex(photo => photo.id === photoId);
  return index === -1 ? Math.min(fallbackIndex, photos.length - 1) : index;
}

/**
 * Holds the index of the viewer's photo. It follows a photo that a new date
 * moves, and goes to the next photo after a delete.
 */
export function useActiveIndex(
  photos: readonly TimelinePhoto[],
  initialPhotoId: string
): [activeIndex: number, setActiveIndex: (index: number) => void] {
  const [activeIndex, setActiveIndex] = useState(() =>
    findPhotoIndex(photos, initialPhotoId, 0)
  );
  const [previousPhotos, setPreviousPhotos] = useState(photos);

  if (photos !== previousPhotos) {
    setPreviousPhotos(photos);
    setActiveIndex(
      findPhotoIndex(photos, previousPhotos[activeIndex]?.id, activeIndex)
    );
  }
  return [activeIndex, setActiveIndex];
}
