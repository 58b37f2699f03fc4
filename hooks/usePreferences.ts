import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Preferences } from '@/domain/preferences';
import type { PreferencesService } from '@/services/preferences.service';

export function usePreferences(): Preferences {
  const { preferences } = useServices();
  return useSyncExternalStore(
    preferences.addListener,
    preferences.getPreferences
  );
}

export function useUpdatePreferences(): PreferencesService['updatePreferences'] {
  const { preferences } = useServices();
  return changes => preferences.updatePreferences(changes);
}
