import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { Adapters } from '@/adapters/adapters';
import { createServices, type Services } from '@/services/createServices';
import { FONT_ASSETS } from '@/theme/fontAssets';

async function loadFontsAndServices(adapters: Adapters): Promise<Services> {
  const [services] = await Promise.all([
    createServices(adapters),
    loadAsync(FONT_ASSETS),
  ]);
  return services;
}

/** Builds the services, and holds the splash screen until that succeeds or fails. */
export function useStartup(adapters: Adapters): UseQueryResult<Services> {
  const query = useQuery({
    queryKey: ['startup'],
    queryFn: () => loadFontsAndServices(adapters),
    // A static query is exempt from the invalidation after each write.
    staleTime: 'static',
  });

  useEffect(() => {
    if (!query.isPending) hideSplashScreen();
  }, [query.isPending]);

  return query;
}
