import { useQueryClient } from '@tanstack/react-query';

/** Wraps `write` so that it settles after every mounted query has refetched. */
export function useJournalMutation<Arguments extends unknown[], Result>(
  write: (...writeArguments: Arguments) => Promise<Result>
): (...writeArguments: Arguments) => Promise<Result> {
  const queryClient = useQueryClient();
  return (...writeArguments) =>
    write(...writeArguments).finally(() => queryClient.invalidateQueries());
}
