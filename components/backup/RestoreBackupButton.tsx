import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ProgressDialog } from '@/components/feedback/ProgressDialog';
import { Button } from '@/components/ui/Button';
import type { ButtonVariant } from '@/components/ui/buttonColors';
import { useRestoreBackup } from '@/hooks/useRestoreBackup';
import { RestoreErrorDialog } from './RestoreErrorDialog';
import { RestoreSummarySheet } from './RestoreSummarySheet';

interface RestoreBackupButtonProps {
  label: string;
  variant: ButtonVariant;
}

function describeProgress(fraction: number): string {
  return fraction === 0
    ? 'Opening the file…'
    : `${Math.round(fraction * 100)}% checked`;
}

/** Runs the whole restore, from the file picker to the Plants list. */
export function RestoreBackupButton(
  props: RestoreBackupButtonProps
): ReactNode {
  const navigation = useNavigation();
  const { state, isRunning, startRestore, closeRestore } = useRestoreBackup(
    () => navigation.navigate('Tabs', { screen: 'Plants' })
  );

  return (
    <>
      <Button {...props} isDisabled={isRunning} onPress={startRestore} />
      {state.step === 'validating' && (
        <ProgressDialog
          icon="search"
          title="Checking backup"
          message={describeProgress(state.fraction)}
          fraction={state.fraction}
          onCancel={closeRestore}
        />
      )}
      {state.step === 'reviewing' && (
        <RestoreSummarySheet
          summary={state.summary}
          onConfirm={state.onConfirm}
          onClose={closeRestore}
        />
      )}
      {state.step === 'replacing' && (
        <ProgressDialog
          icon="swap-horizontal"
          title="Restoring backup"
          message="Putting your plants in place…"
          fraction={1}
        />
      )}
      {state.step === 'failed' && (
        <RestoreErrorDialog
          error={state.error}
          onRetry={startRestore}
          onClose={closeRestore}
        />
      )}
    </>
  );
}
