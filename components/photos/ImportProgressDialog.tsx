import type { ReactNode } from 'react';
import { ProgressDialog } from '@/components/feedback/ProgressDialog';
import type { ActiveImport } from '@/hooks/usePhotoImport';

export function ImportProgressDialog({
  photoIndex,
  selectedCount,
  cancelImport,
}: ActiveImport): ReactNode {
  return (
    <ProgressDialog
      icon="images"
      title="Adding photos"
      message={
        cancelImport ? `${photoIndex + 1} of ${selectedCount}` : 'Stopping…'
      }
      // The current photo counts as half, so that a single photo shows progress.
      fraction={(photoIndex + 0.5) / selectedCount}
      onCancel={cancelImport}
    />
  );
}
