import type { ReactNode } from 'react';
import { ButtonRow } from '../layout/ButtonRow';
import { Dialog } from '../layout/Dialog';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';

export interface Confirmation {
  icon: IconName;
  title: string;
  /** One sentence that says exactly what the action changes. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationDialogProps {
  confirmation: Confirmation;
  onResolve: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  confirmation,
  onResolve,
}: ConfirmationDialogProps): ReactNode {
  const {
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
    ...dialogProps
  } = confirmation;
  return (
    <Dialog
      {...dialogProps}
      tone={isDestructive ? 'red' : 'navy'}
      onRequestClose={() => onResolve(false)}
    >
      <ButtonRow>
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={() => onResolve(false)}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onResolve(true)}
        />
      </ButtonRow>
    </Dialog>
  );
}
