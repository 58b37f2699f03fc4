import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { describeError } from '@/services/describeError';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen({
  error,
  onRetry,
}: StartupErrorScreenProps): ReactNode {
  const { title, detail } = describeError(error);
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="lock-closed"
          tone="red"
          title="Your journal can’t be opened"
          message="Nothing has been changed or deleted. Keep Ristra installed: removing it also removes the journal."
        >
          <Notice tone="gray" message={`${title}. ${detail}`} />
          <Button label="Retry" icon="refresh" onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
