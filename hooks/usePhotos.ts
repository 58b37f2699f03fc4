import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { TimelinePhoto } from '@/domain/photoTimeline';
import type { PhotoService } from '@/services/photo.service';
import { useJournalMutation } from './useJournalMutation';

export function usePhotos(plantId: string): UseQueryResult<TimelinePhoto[]> {
  const { photos } = useServices();
  return useQuery({
    queryKey: ['photos', plantId],
    queryFn: () => photos.listPhotos(plantId),
  });
}

export function useUpdateCaption(): PhotoService['updateCaption'] {
  const { photos } = useServices();
  return useJournalMutation(photos.updateCaption.bind(photos));
}

export function useUpdateCaptureDate(): PhotoService['updateCaptureDate'] {
  const { photos } = useServices();
  return useJournalMutation(photos.updateCaptureDate.bind(photos));
}

export function useDeletePhoto(): PhotoService['deletePhoto'] {
  const { photos } = useServices();
  return useJournalMutation(photos.deletePhoto.bind(photos));
}

export function useSharePhoto(): PhotoService['sharePhoto'] {
  const { photos } = useServices();
  return photo => photos.sharePhoto(photo);
}
