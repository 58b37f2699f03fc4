import type { SqlConnection } from '@/adapters/sqlConnection';
import type { JournalRecords } from '@/domain/journal';
import { openDatabase } from '@/services/database/database';
import { replaceJournalRecords } from '@/services/journal.service';
import { PhotoStorageService } from '@/services/photoStorage.service';
import type { MemoryFileSystem } from '@/test/fakes/memoryFileSystem';
import { groupBy } from '@/utils/collections';
import { loadSamplePhotos } from './samplePhotos';

/** Writes `records`, and spreads the sample photos over each plant's photo rows. */
export async function seedJournal(
  connection: SqlConnection,
  fileSystem: MemoryFileSystem,
  records: JournalRecords
): Promise<void> {
  const database = await openDatabase(connection);
  await database.runInTransaction(sql => replaceJournalRecords(sql, records));

  const directoryUri = await new PhotoStorageService(
    database,
    fileSystem
  ).selectActiveDirectoryUri(connection);
  const samplePhotos = await loadSamplePhotos();
  for (const photos of groupBy(
    records.photos,
    photo => photo.plantId
  ).values()) {
    photos.forEach((photo, index) => {
      const bytes =
        samplePhotos[
          Math.ceil(((index + 1) * samplePhotos.length) / photos.length) - 1
        ];
      if (bytes) fileSystem.addFile(directoryUri + photo.fileName, bytes);
    });
  }
}
