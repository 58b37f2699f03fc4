import type { Adapters } from '@/adapters/adapters';
import type { PickedDocument } from '@/adapters/documents';
import type { Backup } from '@/domain/backup';
import type { RecordCounts } from '@/domain/journal';
import type { RestoreSummary } from '@/domain/restoreSummary';
import { normalizeStageHistories } from '@/domain/stageNormalization';
import { createProgressReporter, type TaskOptions } from './backup/progress';
import { stageBackup } from './backup/stageBackup';
import type { Database } from './database/database';
import { CancelledError, classifyNativeError, throwIfAborted } from './errors';
import { replaceJournalRecords, selectRecordCounts } from './journal.service';
import type { PhotoStorageService } from './photoStorage.service';
import type { PreferencesService } from './preferences.service';

/** Progress is the validated fraction of the file, from 0 to 1. */
interface RestoreOptions extends TaskOptions<number> {
  /** Called for a valid backup. Nothing changes unless it resolves to true. */
  confirmRestore: (summary: RestoreSummary) => Promise<boolean>;
}

export interface RestoreResult {
  counts: RecordCounts;
  /** The journal was restored, but the backup's preferences could not be stored. */
  hasPreferencesError: boolean;
}

export class RestoreService {
  constructor(
    private readonly database: Database,
    private readonly adapters: Adapters,
    private readonly photoStorage: PhotoStorageService,
    private readonly preferences: PreferencesService
  ) {}

  /** Replaces the whole journal. When it rejects, the journal is unchanged. */
  async restoreBackup(
    document: PickedDocument,
    options: RestoreOptions
  ): Promise<RestoreResult> {
    try {
      // The lock is held during the confirmation too. Otherwise
      // `reconcileStorage` would delete the staged generation as inactive.
      const { counts, data } = await this.photoStorage.runExclusive(() =>
        this.replaceJournal(document, options)
      );
      const [preferencesUpdate] = await Promise.allSettled([
        this.preferences.updatePreferences(data.preferences ?? {}),
      ]);
      return {
        counts,
        hasPreferencesError: preferencesUpdate.status === 'rejected',
      };
    } catch (error) {
      throw classifyNativeError(error);
    } finally {
      // Deletes whichever generation is inactive. The next launch retries a failure.
      await Promise.allSettled([this.photoStorage.reconcileStorage()]);
    }
  }

  private async replaceJournal(
    document: PickedDocument,
    options: RestoreOptions
  ): Promise<Backup> {
    const { fileSystem, createUuid } = this.adapters;
    const generation = createUuid();
    const backup = await stageBackup(
      fileSystem,
      document,
      this.photoStorage.getGenerationDirectoryUri(generation),
      createProgressReporter(options)
    );

    const summary: RestoreSummary = {
      createdAt: backup.createdAt,
      backupCounts: backup.counts,
      currentCounts: await this.database.runQuery(selectRecordCounts),
    };
    throwIfAborted(options.signal);
    if (!(await options.confirmRestore(summary))) throw new CancelledError();

    const records = normalizeStageHistories(backup.data, createUuid);
    // This commit is the only step that changes the journal.
    await this.database.runInTransaction(async sql => {
      await replaceJournalRecords(sql, records);
      await this.photoStorage.updateActiveGeneration(sql, generation);
    });
    return backup;
  }
}
