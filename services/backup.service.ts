import type { Database } from './database/database';
import type { Adapters } from '@/adapters/adapters';
import type { PhotoStorageService } from './photoStorage.service';
import type { PreferencesService } from './preferences.service';

export class BackupService {
  constructor(
    readonly database: Database,
    readonly adapters: Adapters,
    readonly photoStorage: PhotoStorageService,
    readonly preferences: PreferencesService
  ) {}
}
