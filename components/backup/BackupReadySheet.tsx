import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { SheetBody } from '@/components/layout/SheetBody';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { formatBackupContents } from '@/domain/backup';
import { useExportBackup } from '@/hooks/useExportBackup';
import type { BackupFile } from '@/services/backup.service';
import { formatByteCount, formatNumber } from '@/utils/numberFormat';

interface BackupReadySheetProps {
  file: BackupFile;
  onClose: () => void;
}

function describeOmittedPhotos(photoCount: number): string {
  return photoCount === 1
    ? '1 photo was left out, because its file is missing or damaged.'
    : `${formatNumber(photoCount)} photos were left out, because their files are missing or damaged.`;
}

export function BackupReadySheet({
  file,
  onClose,
}: BackupReadySheetProps): ReactNode {
  const { shareBackup, saveBackup, isSharing, isSaving } = useExportBackup(
    file,
    onClose
  );

  function handleClose(): void {
    // A new backup would delete the file that is being copied.
    if (!isSaving) onClose();
  }

  return (
    <BottomSheet
      title="Backup ready"
      subtitle={`Now choose where to keep this ${formatByteCount(file.byteCount)} file`}
      onClose={handleClose}
    >
      <SheetBody
        footer={
          <>
            <Button
              label="Save to a folder"
              icon="folder-open"
              isBusy={isSaving}
              isDisabled={isSharing}
              onPress={saveBackup}
            />
            <Button
              label="Share"
              icon="share-outline"
              variant="secondary"
              isDisabled={isSaving}
              onPress={shareBackup}
            />
          </>
        }
      >
        {file.omittedPhotoCount > 0 && (
          <Notice
            icon="warning"
            message={describeOmittedPhotos(file.omittedPhotoCount)}
          />
        )}

        <ListRow
          icon="archive"
          tone="green"
          title={formatBackupContents(file.counts)}
          subtitle={file.name}
        />

        <Notice
          tone="navy"
          message="Keep a copy away from this phone, in case it’s lost. Anyone with the file can see your notes and photos."
        />
      </SheetBody>
    </BottomSheet>
  );
}
