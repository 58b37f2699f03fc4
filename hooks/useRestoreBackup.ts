import { useState } from 'react';
import type { ToastMessage } from '@/components/feedback/Toast';
import { useAdapters, useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { formatBackupContents } from '@/domain/backup';
import type { RestoreSummary } from '@/domain/restoreSummary';
import { BackupReadError } from '@/services/backup/backupErrors';
import { CancelledError } from '@/services/errors';
import type { RestoreResult } from '@/services/restore.service';
import { useAction } from './useAction';
import { useCancellation } from './useCancellation';
import { useJournalMutation } from './useJournalMutation';

type RestoreState =
  | { step: 'idle' }
  | { step: 'validating'; fraction: number }
  | { step: 'reviewing'; summary: RestoreSummary; onConfirm: () => void }
  | { step: 'replacing' }
  | { step: 'failed'; error: unknown };

interface RestoreFlow {
  state: RestoreState;
  /** Stays true after a cancel, until the staged files are deleted. */
  isRunning: boolean;
  startRestore: () => void;
  /** Cancels the restore, or dismisses its error. */
  closeRestore: () => void;
}

function describeResult({
  counts,
  hasPreferencesError,
}: RestoreResult): ToastMessage {
  return hasPreferencesError
    ? {
        status: 'warning',
        title: 'Backup restored, apart from its settings',
        detail: 'Check the weight unit and week start in Settings.',
      }
    : {
        status: 'success',
        title: 'Backup restored',
        detail: formatBackupContents(counts),
      };
}

/** A confirmed restore finishes, and calls `onRestored`, even after an unmount. */
export function useRestoreBackup(onRestored: () => void): RestoreFlow {
  const { restore } = useServices();
  const { documentPicker } = useAdapters();
  const showToast = useShowToast();
  const restoreBackup = useJournalMutation(restore.restoreBackup.bind(restore));
  const { createSignal, abortTask } = useCancellation();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });

  function reviewSummary(
    summary: RestoreSummary,
    signal: AbortSignal
  ): Promise<boolean> {
    return new Promise(resolve => {
      signal.addEventListener('abort', () => resolve(false));
      setState({
        step: 'reviewing',
        summary,
        onConfirm() {
          setState({ step: 'replacing' });
          resolve(true);
        },
      });
    });
  }

  const [startRestore, isRunning] = useAction(async () => {
    // The picker's own copy reads every provider, but blocks Android's main
    // thread, so it is used only after a read error.
    const copyToCacheDirectory =
      state.step === 'failed' && state.error instanceof BackupReadError;
    setState({ step: 'idle' });
    const signal = createSignal();
    const document = await documentPicker.pickDocument({
      copyToCacheDirectory,
    });
    if (document === null) return;

    setState({ step: 'validating', fraction: 0 });
    try {
      const result = await restoreBackup(document, {
        signal,
        onProgress: fraction => setState({ step: 'validating', fraction }),
        confirmRestore: summary => reviewSummary(summary, signal),
      });
      setState({ step: 'idle' });
      showToast(describeResult(result));
      onRestored();
    } catch (error) {
      if (!(error instanceof CancelledError))
        setState({ step: 'failed', error });
    }
  });

  function closeRestore(): void {
    abortTask();
    setState({ step: 'idle' });
  }

  return { state, isRunning, startRestore, closeRestore };
}
