import type { Database } from './database/database';
import type { Adapters } from '@/adapters/adapters';

export class CsvExportService {
  constructor(
    readonly database: Database,
    readonly adapters: Adapters
  ) {}
}
