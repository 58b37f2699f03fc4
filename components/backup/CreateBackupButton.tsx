import type { ReactNode } from 'react';
import { ProgressDialog } from '@/components/feedback/ProgressDialog';
import { Button } from '@/components/ui/Button';
import { useCreateBackup } from '@/hooks/useCreateBackup';
import type { BackupProgress } from '@/services/backup.service';
import { formatCount, formatNumber } from '@/utils/numberFormat';
import { BackupReadySheet } from './BackupReadySheet';

function describeProgress({ writtenPhotoCount, photoCount }: BackupProgress): {
  message: string;
  fraction: number;
} {
  return writtenPhotoCount === 0
    ? { message: 'Gathering your records…', fraction: 0 }
    : {
        message: `${formatNumber(writtenPhotoCount)} of ${formatCount(photoCount, 'photo')}`,
        fraction: writtenPhotoCount / photoCount,
      };
}

export function CreateBackupButton(): ReactNode {
  const { state, startBackup, closeBackup } = useCreateBackup();
  return (
    <>
      <Button label="Create backup" onPress={startBackup} />
      {state.step === 'writing' && (
        <ProgressDialog
          icon="archive"
          title="Creating backup"
          {...describeProgress(state.progress)}
          onCancel={closeBackup}
        />
      )}
      {state.step === 'ready' && (
        <BackupReadySheet file={state.file} onClose={closeBackup} />
      )}
    </>
  );
}
