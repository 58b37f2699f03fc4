import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { Dialog } from '@/components/layout/Dialog';
import { Button } from '@/components/ui/Button';
import { describeError } from '@/services/describeError';

interface RestoreErrorDialogProps {
  error: unknown;
  onRetry: () => void;
  onClose: () => void;
}

export function RestoreErrorDialog({
  error,
  onRetry,
  onClose,
}: RestoreErrorDialogProps): ReactNode {
  const { title, detail } = describeError(error);
  return (
    <Dialog
      icon="alert-circle"
      tone="red"
      title={title}
      message={detail}
      onRequestClose={onClose}
    >
      <Notice
        tone="green"
        icon="shield-checkmark"
        message="Your journal wasn’t changed."
      />
      <ButtonRow>
        <Button label="Close" variant="secondary" onPress={onClose} />
        <Button label="Choose file" onPress={onRetry} />
      </ButtonRow>
    </Dialog>
  );
}
