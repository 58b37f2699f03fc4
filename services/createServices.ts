import type { Adapters } from '@/adapters/adapters';
import { BackupService } from './backup.service';
import { CheckInService } from './checkIn.service';
import { CsvExportService } from './csvExport.service';
import { openDatabase } from './database/database';
import { HarvestService } from './harvest.service';
import { JournalService } from './journal.service';
import { PhotoService } from './photo.service';
import { PhotoImportService } from './photoImport.service';
import { PhotoStorageService } from './photoStorage.service';
import { PlantService } from './plant.service';
import {
  loadPreferencesService,
  type PreferencesService,
} from './preferences.service';
import { ReportService } from './report.service';
import { RestoreService } from './restore.service';
import { StageService } from './stage.service';

export interface Services {
  backup: BackupService;
  checkIns: CheckInService;
  csvExport: CsvExportService;
  harvests: HarvestService;
  journal: JournalService;
  photoImport: PhotoImportService;
  photos: PhotoService;
  photoStorage: PhotoStorageService;
  plants: PlantService;
  preferences: PreferencesService;
  report: ReportService;
  restore: RestoreService;
  stages: StageService;
}

/** Opens and migrates the database, then builds the services on it. */
export async function createServices(adapters: Adapters): Promise<Services> {
  const database = await openDatabase(await adapters.openSqlConnection());
  const preferences = await loadPreferencesService(adapters.keyValueStorage);
  const stages = new StageService(database, adapters);
  const photoStorage = new PhotoStorageService(database, adapters.fileSystem);

  return {
    backup: new BackupService(database, adapters, photoStorage, preferences),
    checkIns: new CheckInService(database, adapters, stages),
    csvExport: new CsvExportService(database, adapters),
    harvests: new HarvestService(database, adapters, stages),
    journal: new JournalService(database),
    photoImport: new PhotoImportService(database, adapters, photoStorage),
    photos: new PhotoService(database, adapters, photoStorage),
    photoStorage,
    plants: new PlantService(database, adapters, stages, photoStorage),
    preferences,
    report: new ReportService(database, photoStorage),
    restore: new RestoreService(database, adapters, photoStorage, preferences),
    stages,
  };
}
