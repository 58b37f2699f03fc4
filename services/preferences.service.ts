import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '@/adapters/device';
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  type Preferences,
} from '@/domain/preferences';
import { classifyNativeError, parseInput } from './errors';

const STORAGE_KEY = 'ristra.preferences';

/** Unreadable preferences must not keep the journal from opening. */
function parseStoredPreferences(json: string | null): Preferences {
  try {
    return preferencesSchema.parse({
      ...DEFAULT_PREFERENCES,
      ...JSON.parse(json ?? '{}'),
    });
  } catch {
    return DEFAULT_PREFERENCES;
  }
}

/** An observable store of the preferences, persisted on each update. */
export class PreferencesService {
  private readonly writeQueue = new Mutex();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: KeyValueStorage,
    private preferences: Preferences
  ) {}

  getPreferences = (): Preferences => this.preferences;

  /** Returns the function that removes `listener`. */
  addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  updatePreferences(changes: Partial<Preferences>): Promise<void> {
    return this.writeQueue.runExclusive(async () => {
      const preferences = parseInput(preferencesSchema, {
        ...this.preferences,
        ...changes,
      });
      try {
        await this.storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
      } catch (error) {
        throw classifyNativeError(error);
      }
      this.preferences = preferences;
      this.listeners.forEach(listener => listener());
    });
  }
}

export async function loadPreferencesService(
  storage: KeyValueStorage
): Promise<PreferencesService> {
  return new PreferencesService(
    storage,
    parseStoredPreferences(await storage.getItem(STORAGE_KEY))
  );
}
