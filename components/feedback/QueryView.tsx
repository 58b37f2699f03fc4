import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** Pass this when `children` renders the screen's back button. */
  onBack?: () => void;
  children: (data: Data) => ReactNode;
}

/**
 * Renders the loading, error or data state of `query`. Data outlasts a failed
 * refetch, so a screen whose record was deleted stays intact while it closes.
 */
export function QueryView<Data>({
  query,
  onBack,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError)
    return (
      <ErrorState error={query.error} onRetry={query.refetch} onBack={onBack} />
    );
  return <LoadingState />;
}
