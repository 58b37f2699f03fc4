import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from './EmptyState';

interface NoMatchesStateProps {
  title: string;
  onClear: () => void;
}

export function NoMatchesState({
  title,
  onClear,
}: NoMatchesStateProps): ReactNode {
  return (
    <EmptyState
      icon="search"
      title={title}
      message="Try another spelling, or fewer words and filters."
    >
      <Button label="Clear filters" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}
