import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describeError } from '@/services/describeError';
import { createTestJournal } from './testJournal';

export const PICKED_URI = 'content://documents/backup.json';

export function readFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures', fileName));
}

/** Returns a valid backup of 2 plants, 2 check-ins, 2 harvests and 2 photos. */
export function loadBackupDocument() {
  return JSON.parse(readFixture('backup-v1.json').toString());
}

/** Creates a journal of one plant, with a check-in, a harvest and photos. */
export async function createFilledJournal({
  photoCount = 2,
  ...adapterOverrides
} = {}) {
  const journal = await createTestJournal(adapterOverrides);
  const plant = await journal.addPlant();
  await journal.addCheckIn(plant);
  await journal.addHarvest(plant);
  for (let index = 0; index < photoCount; index += 1)
    await journal.addPhoto(plant);
  return { ...journal, plant };
}

export async function createBackupBytes({ services, adapters }) {
  const file = await services.backup.createBackup();
  return Buffer.from(adapters.fileSystem.readFile(file.uri));
}

/** Restores `content`, which is bytes or text, and confirms the summary. */
export function restoreContent({ services, adapters }, content, options = {}) {
  const { uri = PICKED_URI, ...restoreOptions } = options;
  const bytes = new Uint8Array(Buffer.from(content));
  adapters.fileSystem.addFile(uri, bytes);
  return services.restore.restoreBackup(
    { uri, name: 'backup.json', byteCount: bytes.length },
    { confirmRestore: async () => true, ...restoreOptions }
  );
}

/** Returns the text that the grower sees for a rejected `promise`, else null. */
export function describeRejection(promise) {
  return promise.then(() => null, describeError);
}

/** Returns the records, each photo's bytes in hexadecimal, and all other files. */
export async function readJournalState({ adapters, services, readRecords }) {
  const { fileSystem, connection } = adapters;
  const records = await readRecords();
  const directoryUri =
    await services.photoStorage.selectActiveDirectoryUri(connection);
  const photoUris = records.photos.map(photo => directoryUri + photo.fileName);
  return {
    records,
    photoContents: photoUris.map(uri =>
      Buffer.from(fileSystem.readFile(uri)).toString('hex')
    ),
    strayUris: fileSystem
      .listFileUris('file:')
      .filter(uri => !photoUris.includes(uri)),
  };
}

/** Returns the `readJournalState` result that restoring `document` must give. */
export function getExpectedState({ data, photos }) {
  const { preferences: _, ...records } = data;
  return {
    records,
    photoContents: photos.map(({ base64 }) =>
      Buffer.from(base64, 'base64').toString('hex')
    ),
    strayUris: [],
  };
}
