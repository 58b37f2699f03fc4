import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { BackupFile, BackupProgress } from '@/services/backup.service';
import { useAction } from './useAction';
import { useCancellation } from './useCancellation';

type BackupState =
  | { step: 'idle' }
  | { step: 'writing'; progress: BackupProgress }
  | { step: 'ready'; file: BackupFile };

interface BackupFlow {
  state: BackupState;
  startBackup: () => void;
  /** Cancels the backup if it is still being written. */
  closeBackup: () => void;
}

export function useCreateBackup(): BackupFlow {
  const { backup } = useServices();
  const { createSignal, abortTask } = useCancellation();
  const [state, setState] = useState<BackupState>({ step: 'idle' });

  function showProgress(progress: BackupProgress): void {
    setState({ step: 'writing', progress });
  }

  const [startBackup] = useAction(async () => {
    showProgress({ writtenPhotoCount: 0, photoCount: 0 });
    try {
      const file = await backup.createBackup({
        signal: createSignal(),
        onProgress: showProgress,
      });
      setState({ step: 'ready', file });
    } catch (error) {
      setState({ step: 'idle' });
      throw error;
    }
  });

  function closeBackup(): void {
    abortTask();
    setState({ step: 'idle' });
  }

  return { state, startBackup, closeBackup };
}
