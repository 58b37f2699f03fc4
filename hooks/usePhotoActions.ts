import { useShowToast } from '@/contexts/ToastContext';
import type { TimelinePhoto } from '@/domain/photoTimeline';
import type { ErrorDescription } from '@/services/describeError';
import type { ShareFailure } from '@/services/photo.service';
import { formatDate, type IsoDate } from '@/utils/isoDate';
import { useAction } from './useAction';
import { useConfirmDelete } from './useConfirmDelete';
import {
  useDeletePhoto,
  useSharePhoto,
  useUpdateCaptureDate,
} from './usePhotos';
import { useShowUndoToast } from './useShowUndoToast';

const SHARE_FAILURES: Record<ShareFailure, ErrorDescription> = {
  fileMissing: {
    title: 'This photo can’t be shared',
    detail: 'Its file is missing from this phone.',
  },
  sharingUnavailable: {
    title: 'Sharing isn’t available',
    detail: 'This phone can’t open the share sheet.',
  },
};

interface PhotoActions {
  openShareSheet: () => void;
  changeDate: (date: IsoDate) => void;
  confirmAndDelete: () => void;
}

/** Returns the viewer's event handlers for `photo`. Each shows its own outcome. */
export function usePhotoActions(photo: TimelinePhoto): PhotoActions {
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  const confirmDelete = useConfirmDelete('photo');
  const sharePhoto = useSharePhoto();
  const updateCaptureDate = useUpdateCaptureDate();
  const deletePhoto = useDeletePhoto();

  const [openShareSheet] = useAction(async () => {
    const outcome = await sharePhoto(photo);
    if (outcome !== 'shared')
      showToast({ status: 'error', ...SHARE_FAILURES[outcome] });
  });

  const [changeDate] = useAction(async (date: IsoDate) => {
    if (date === photo.takenAt) return;
    await updateCaptureDate(photo.id, date);
    showUndoToast('Date changed', () =>
      updateCaptureDate(photo.id, photo.takenAt)
    );
  });

  const [confirmAndDelete] = useAction(async () => {
    const isConfirmed = await confirmDelete(
      `The photo of ${formatDate(photo.date)} will be deleted from Ristra for good. Your phone’s photo library isn’t touched.`
    );
    if (!isConfirmed) return;
    await deletePhoto(photo.id);
    showToast({ status: 'success', title: 'Photo deleted' });
  });

  return { openShareSheet, changeDate, confirmAndDelete };
}
