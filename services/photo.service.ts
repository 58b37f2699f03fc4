import type { Database } from './database/database';
import type { Adapters } from '@/adapters/adapters';
import type { PhotoStorageService } from './photoStorage.service';

export class PhotoService {
  constructor(
    readonly database: Database,
    readonly adapters: Adapters,
    readonly photoStorage: PhotoStorageService
  ) {}
}
