import type { ReactNode } from 'react';
import { describeError } from '@/services/describeError';
import { Button } from '../ui/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  /** Adds a way out for a state that replaces the screen's header. */
  onBack?: () => void;
}

export function ErrorState({
  error,
  onRetry,
  onBack,
}: ErrorStateProps): ReactNode {
  const { title, detail } = describeError(error);
  return (
    <EmptyState icon="alert-circle" tone="red" title={title} message={detail}>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
      {onBack && (
        <Button label="Go back" variant="secondary" onPress={onBack} />
      )}
    </EmptyState>
  );
}
