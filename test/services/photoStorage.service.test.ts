import { setImmediate as flushPromises } from 'node:timers/promises';
import { photoTable } from '@/services/database/tables';
import { buildJpegBytes } from '@/test/fakes/fakePhotos';
import { readPhotoFileNames } from '@/test/support/photos';
import { createTestJournal } from '@/test/support/testJournal';

const PHOTOS_URI = 'file:///app/documents/photos/';

let journal;
let photoStorage;
let fileSystem;
let photo;

beforeEach(async () => {
  journal = await createTestJournal();
  photoStorage = journal.services.photoStorage;
  fileSystem = journal.adapters.fileSystem;
  photo = await journal.addPhoto(await journal.addPlant());
});

async function deletePhotoRow(sql) {
  await photoTable.deleteRecords(sql, [photo.id]);
  return [photo];
}

describe('deleteRowsThenFiles', () => {
  it('commits the rows when a file cannot be deleted', async () => {
    jest
      .spyOn(fileSystem, 'deleteFile')
      .mockRejectedValueOnce(new Error('EIO'));

    await photoStorage.deleteRowsThenFiles(deletePhotoRow);

    expect(await readPhotoFileNames(journal)).toEqual({
      stored: [photo.fileName],
      recorded: [],
    });
  });

  it('keeps the files when the transaction rolls back', async () => {
    const result = photoStorage.deleteRowsThenFiles(async sql => {
      await deletePhotoRow(sql);
      throw new Error('disk I/O error');
    });

    await expect(result).rejects.toThrow('disk I/O error');
    expect(await readPhotoFileNames(journal)).toEqual({
      stored: [photo.fileName],
      recorded: [photo.fileName],
    });
  });
});

describe('reconcileStorage', () => {
  it('deletes a file that has no row', async () => {
    await deletePhotoRow(journal.adapters.connection);

    await photoStorage.reconcileStorage();

    expect(fileSystem.listFileUris(PHOTOS_URI)).toEqual([]);
  });

  it('keeps a file that has a row', async () => {
    await photoStorage.reconcileStorage();

    expect(fileSystem.listFileUris(PHOTOS_URI)).toEqual([
      `${PHOTOS_URI}initial/${photo.fileName}`,
    ]);
  });

  it('keeps a row whose file is missing', async () => {
    fileSystem.files.clear();

    await photoStorage.reconcileStorage();

    expect((await journal.readRecords()).photos).toEqual([photo]);
  });

  it('deletes every generation except the active one', async () => {
    fileSystem.addFile(
      `${PHOTOS_URI}restored/${photo.fileName}`,
      buildJpegBytes()
    );
    fileSystem.addFile(`${PHOTOS_URI}abandoned/0`, buildJpegBytes());
    await photoStorage.updateActiveGeneration(
      journal.adapters.connection,
      'restored'
    );

    await photoStorage.reconcileStorage();

    expect(await fileSystem.listDirectory(PHOTOS_URI)).toEqual(['restored']);
  });

  it('deletes nothing when the database cannot be read', async () => {
    fileSystem.addFile(`${PHOTOS_URI}abandoned/0`, buildJpegBytes());
    jest
      .spyOn(journal.adapters.connection, 'selectRows')
      .mockRejectedValue(new Error('disk I/O error'));

    await expect(photoStorage.reconcileStorage()).rejects.toThrow(
      'disk I/O error'
    );
    expect(fileSystem.listFileUris(PHOTOS_URI)).toHaveLength(2);
  });

  it('waits for an exclusive task that has not inserted its row yet', async () => {
    const { connection } = journal.adapters;
    await deletePhotoRow(connection);

    await Promise.all([
      photoStorage.runExclusive(async () => {
        await flushPromises();
        await photoTable.insertRecords(connection, [photo]);
      }),
      photoStorage.reconcileStorage(),
    ]);

    expect(fileSystem.listFileUris(PHOTOS_URI)).toHaveLength(1);
  });
});
