import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        // Only this app writes the journal, and each write invalidates.
        staleTime: Infinity,
        // A form must never take its default values from an outdated entry.
        gcTime: 0,
      },
    },
  });
}
