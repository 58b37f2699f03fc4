import { useRequestConfirmation } from '@/contexts/ConfirmationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { BackupFile } from '@/services/backup.service';
import { useAction } from './useAction';

interface BackupExport {
  shareBackup: () => void;
  saveBackup: () => void;
  isSharing: boolean;
  isSaving: boolean;
}

/** Calls `onSaved` once a copy of `file` is known to have left the app. */
export function useExportBackup(
  file: BackupFile,
  onSaved: () => void
): BackupExport {
  const { backup } = useServices();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();

  function finishExport(): void {
    onSaved();
    showToast({ status: 'success', title: 'Backup saved' });
  }

  const [shareBackup, isSharing] = useAction(async () => {
    if (!(await backup.shareBackup(file))) {
      showToast({
        status: 'warning',
        title: 'Sharing isn’t available',
        detail: 'Save the backup to a folder instead.',
      });
      return;
    }
    // The share sheet does not report a cancel.
    const isSaved = await requestConfirmation({
      icon: 'shield-checkmark',
      title: 'Was the backup saved?',
      message:
        'Ristra can’t see where a shared file goes. Check that it arrived before you rely on it.',
      confirmLabel: 'Yes, saved',
      cancelLabel: 'Not yet',
    });
    if (!isSaved) return;
    await backup.markBackupSaved(file);
    finishExport();
  });

  const [saveBackup, isSaving] = useAction(async () => {
    if (await backup.saveBackup(file)) finishExport();
  });

  return { shareBackup, saveBackup, isSharing, isSaving };
}
