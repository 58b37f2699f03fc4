import { createContext, type ReactNode } from 'react';
import type { Adapters } from '@/adapters/adapters';
import type { Services } from '@/services/createServices';
import { useRequiredContext } from './useRequiredContext';

const AdaptersContext = createContext<Adapters | null>(null);
const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  adapters: Adapters;
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({
  adapters,
  services,
  children,
}: ServicesProviderProps): ReactNode {
  return (
    <AdaptersContext value={adapters}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </AdaptersContext>
  );
}

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'ServicesProvider');
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
