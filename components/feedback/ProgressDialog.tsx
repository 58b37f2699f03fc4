import type { ReactNode } from 'react';
import { Dialog } from '../layout/Dialog';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';

interface ProgressDialogProps {
  icon: IconName;
  title: string;
  /** The count, such as "3 of 12". */
  message: string;
  /** From 0 to 1. */
  fraction: number;
  /** Omit it for a step that cannot be cancelled. */
  onCancel?: () => void;
}

export function ProgressDialog({
  fraction,
  onCancel,
  ...dialogProps
}: ProgressDialogProps): ReactNode {
  return (
    <Dialog {...dialogProps} onRequestClose={onCancel}>
      <ProgressBar fraction={fraction} />
      {onCancel && (
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      )}
    </Dialog>
  );
}
