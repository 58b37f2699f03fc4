import { buildJpegBytes } from '@/test/fakes/fakePhotos';
import { createFilledJournal, readJournalState } from '@/test/support/backups';

const PHOTOS_URI = 'file:///app/documents/photos/';

describe('reconcileStorage', () => {
  let journal;

  beforeEach(async () => {
    journal = await createFilledJournal();
  });

  it.each([
    ['a file without a row', 'initial/orphan.jpg'],
    ['an inactive generation', 'abandoned/0.payload'],
  ])('deletes only %s', async (_, path) => {
    const initialState = await readJournalState(journal);
    journal.adapters.fileSystem.addFile(PHOTOS_URI + path, buildJpegBytes());

    await journal.services.photoStorage.reconcileStorage();

    expect(await readJournalState(journal)).toEqual(initialState);
  });

  it.each([
    ['the database cannot be read', 'DROP TABLE photos', 'no such table'],
    [
      'a transaction was left open',
      'BEGIN; DELETE FROM photos',
      'within a transaction',
    ],
  ])('deletes nothing when %s', async (_, script, expectedMessage) => {
    await journal.adapters.connection.executeScript(script);

    const result = journal.services.photoStorage.reconcileStorage();

    await expect(result).rejects.toThrow(expectedMessage);
    expect(journal.adapters.fileSystem.listFileUris(PHOTOS_URI)).toHaveLength(
      2
    );
  });
});
