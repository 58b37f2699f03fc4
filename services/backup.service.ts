import type { Adapters } from '@/adapters/adapters';
import type { FileType } from '@/adapters/documents';
import {
  BACKUP_FORMAT,
  countJournalRecords,
  formatBackupFileName,
} from '@/domain/backup';
import type { JournalRecords, RecordCounts } from '@/domain/journal';
import type { Photo } from '@/domain/photo';
import { BACKUP_SCHEMA_VERSION } from './backup/backupMigrations';
import {
  createProgressReporter,
  type ReportProgress,
  type TaskOptions,
} from './backup/progress';
import { writeBackupFile } from './backup/writeBackupFile';
import {
  measurePayloadLength,
  validateHeader,
  type BackupHeader,
} from './backup/writeChecks';
import type { Database } from './database/database';
import { classifyNativeError } from './errors';
import { prepareExportDirectory } from './exportDirectory';
import { assertFreeSpace } from './freeSpace';
import { selectJournalRecords } from './journal.service';
import type { PhotoStorageService } from './photoStorage.service';
import type { PreferencesService } from './preferences.service';
import { saveToPickedDirectory } from './saveToPickedDirectory';

const JSON_FILE_TYPE: FileType = {
  mimeType: 'application/json',
  uti: 'public.json',
};

export interface BackupProgress {
  writtenPhotoCount: number;
  photoCount: number;
}

/** A complete backup in the cache directory. */
export interface BackupFile {
  uri: string;
  name: string;
  byteCount: number;
  createdAt: string;
  counts: RecordCounts;
  /** Photos whose file is missing or is not a complete JPEG. */
  omittedPhotoCount: number;
}

export class BackupService {
  constructor(
    private readonly database: Database,
    private readonly adapters: Adapters,
    private readonly photoStorage: PhotoStorageService,
    private readonly preferences: PreferencesService
  ) {}

  async createBackup(
    options: TaskOptions<BackupProgress> = {}
  ): Promise<BackupFile> {
    try {
      // The lock keeps the snapshot's photo files from being deleted.
      return await this.photoStorage.runExclusive(() =>
        this.writeSnapshot(createProgressReporter(options))
      );
    } catch (error) {
      throw classifyNativeError(error);
    }
  }

  /** Returns false when sharing is unavailable. True does not mean saved. */
  async shareBackup(file: BackupFile): Promise<boolean> {
    const { sharing } = this.adapters;
    if (!(await sharing.isAvailable())) return false;
    await sharing.shareFile(file.uri, JSON_FILE_TYPE);
    return true;
  }

  /** Returns false when the directory picker is cancelled. */
  async saveBackup(file: BackupFile): Promise<boolean> {
    const { documentPicker } = this.adapters;
    const isSaved = await saveToPickedDirectory(documentPicker, file.uri);
    if (isSaved) await this.markBackupSaved(file);
    return isSaved;
  }

  /** Records that a copy of `file` left the app. */
  markBackupSaved(file: BackupFile): Promise<void> {
    return this.preferences.updatePreferences({ lastBackupAt: file.createdAt });
  }

  private async writeSnapshot(
    reportProgress: ReportProgress<BackupProgress>
  ): Promise<BackupFile> {
    const { fileSystem } = this.adapters;
    const { records, photoDirectoryUri } = await this.database.runQuery(
      async sql => ({
        records: await selectJournalRecords(sql),
        photoDirectoryUri:
          await this.photoStorage.selectActiveDirectoryUri(sql),
      })
    );

    const photos: Photo[] = [];
    let totalPayloadLength = 0;
    for (const photo of records.photos) {
      await reportProgress({
        writtenPhotoCount: 0,
        photoCount: records.photos.length,
      });
      const fileUri = photoDirectoryUri + photo.fileName;
      const payloadLength = await measurePayloadLength(fileSystem, fileUri);
      if (payloadLength === null) continue;
      photos.push(photo);
      totalPayloadLength += payloadLength;
    }

    const header = this.buildHeader({ ...records, photos });
    const recordsLength = validateHeader(header);
    const directoryUri = await prepareExportDirectory(fileSystem, 'backup');
    await assertFreeSpace(fileSystem, 2 * (recordsLength + totalPayloadLength));

    const { createdAt, counts } = header;
    const name = formatBackupFileName(new Date(createdAt));
    const uri = directoryUri + name;
    const byteCount = await writeBackupFile(fileSystem, uri, {
      header,
      photoDirectoryUri,
      onProgress: writtenPhotoCount =>
        reportProgress({ writtenPhotoCount, photoCount: photos.length }),
    });
    const omittedPhotoCount = records.photos.length - photos.length;
    return { uri, name, byteCount, createdAt, counts, omittedPhotoCount };
  }

  private buildHeader(records: JournalRecords): BackupHeader {
    const { weightUnit, weekStart } = this.preferences.getPreferences();
    return {
      format: BACKUP_FORMAT,
      schemaVersion: BACKUP_SCHEMA_VERSION,
      appVersion: this.adapters.appVersion,
      createdAt: this.adapters.clock.getNow().toISOString(),
      counts: countJournalRecords(records),
      data: { ...records, preferences: { weightUnit, weekStart } },
    };
  }
}
