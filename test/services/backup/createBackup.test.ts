import { CancelledError, StorageFullError } from '@/services/errors';
import { buildJpegBytes } from '@/test/fakes/fakePhotos';
import {
  createBackupBytes,
  createFilledJournal,
  describeRejection,
  restoreContent,
} from '@/test/support/backups';

let journal;
let backup;
let fileSystem;

beforeEach(async () => {
  journal = await createFilledJournal();
  backup = journal.services.backup;
  fileSystem = journal.adapters.fileSystem;
});

afterEach(() => jest.restoreAllMocks());

async function createBackupDocument() {
  return JSON.parse(await createBackupBytes(journal));
}

function listCacheUris() {
  return fileSystem.listFileUris(fileSystem.cacheDirectoryUri);
}

function getFirstPhotoUri() {
  return fileSystem.listFileUris(fileSystem.documentDirectoryUri)[0];
}

describe('the backup file', () => {
  it('is named after the local time', async () => {
    setTimeZone('Pacific/Honolulu');
    journal.adapters.clock.now = new Date('2026-11-23T04:05:00Z');

    const file = await backup.createBackup();

    expect(file.name).toBe('pepper-backup-20261122-1805.json');
  });

  it('has the version 1 manifest', async () => {
    journal.adapters.clock.now = new Date('2026-08-15T10:00:00Z');

    expect(await createBackupDocument()).toMatchObject({
      format: 'pepper-journal-backup',
      schemaVersion: 1,
      appVersion: '1.0.0',
      createdAt: '2026-08-15T10:00:00.000Z',
      counts: { plants: 1, checkIns: 1, harvests: 1, photos: 2 },
    });
  });

  it('has only the preferences that move between phones', async () => {
    const { data } = await createBackupDocument();

    expect(data.preferences).toEqual({ weightUnit: 'g', weekStart: 'mon' });
  });

  it('has a checksummed payload for each photo', async () => {
    const photo = await journal.addPhoto(journal.plant, {
      bytes: buildJpegBytes('pod'),
    });

    const { photos } = await createBackupDocument();

    expect(photos[2]).toEqual({
      fileName: photo.fileName,
      md5: 'a3687ee208f4a85024983b439b3ab6c2',
      base64: '/9j/4HBvZP/Z',
    });
  });

  it('reports its size in bytes', async () => {
    await journal.addPlant({ nickname: 'Πιπεριά Ñora 🌶' });

    const file = await backup.createBackup();

    expect(fileSystem.readFile(file.uri)).toHaveLength(file.byteCount);
  });

  it('replaces the previous backup in the cache', async () => {
    await backup.createBackup();
    journal.adapters.clock.now = new Date(2026, 7, 16, 9, 30);

    await backup.createBackup();

    expect(listCacheUris()).toEqual([
      'file:///app/cache/exports/backup/pepper-backup-20260816-0930.json',
    ]);
  });

  it('keeps the photos of a plant that is deleted during the backup', async () => {
    let deletion;
    const file = await backup.createBackup({
      onProgress() {
        deletion ??= journal.services.plants.deletePlant(journal.plant.id);
      },
    });
    await deletion;

    const result = await restoreContent(journal, fileSystem.readFile(file.uri));

    expect(result.counts.photos).toBe(2);
  });
});

describe.each([
  ['missing', uri => fileSystem.files.delete(uri)],
  ['empty', uri => fileSystem.addFile(uri, new Uint8Array())],
  ['truncated', uri => fileSystem.addFile(uri, buildJpegBytes().slice(0, -1))],
  ['not a JPEG', uri => fileSystem.addFile(uri, buildJpegBytes().slice(1))],
  [
    'over the size limit',
    uri =>
      fileSystem.addFile(
        uri,
        Buffer.concat([buildJpegBytes(), Buffer.alloc(24e6), buildJpegBytes()])
      ),
  ],
])('a photo whose file is %s', (_, damageFile) => {
  beforeEach(() => void damageFile(getFirstPhotoUri()));

  it('is reported as omitted', async () => {
    expect((await backup.createBackup()).omittedPhotoCount).toBe(1);
  });

  it('does not keep the backup from restoring', async () => {
    const result = await restoreContent(
      journal,
      await createBackupBytes(journal)
    );

    expect(result.counts).toEqual({
      plants: 1,
      checkIns: 1,
      harvests: 1,
      photos: 1,
    });
  });
});

describe('the free-space check', () => {
  // With its 300 kB photo, the backup is just over 400 kB.
  beforeEach(() =>
    journal.addPhoto(journal.plant, {
      bytes: buildJpegBytes('x'.repeat(300_000)),
    })
  );

  it('refuses with the required amount below twice the size', async () => {
    fileSystem.getAvailableByteCount = async () => 800_000;

    expect(await describeRejection(backup.createBackup())).toEqual({
      title: 'Not enough storage',
      detail: 'This needs 805 kB of free space. Free some up, then try again.',
    });
  });

  it.each([810_000, null])(
    'passes when %s bytes are available',
    async byteCount => {
      fileSystem.getAvailableByteCount = async () => byteCount;

      expect((await backup.createBackup()).counts.photos).toBe(3);
    }
  );
});

describe('progress', () => {
  it('counts the written photos', async () => {
    const onProgress = jest.fn();

    await backup.createBackup({ onProgress });

    expect(onProgress.mock.calls.slice(-2)).toEqual([
      [{ writtenPhotoCount: 1, photoCount: 2 }],
      [{ writtenPhotoCount: 2, photoCount: 2 }],
    ]);
  });

  it('lets a queued event cancel a backup whose file calls are synchronous', async () => {
    let timeMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 100));
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    const result = backup.createBackup({ signal: controller.signal });

    await expect(result).rejects.toThrow(CancelledError);
  });
});

describe('an unfinished backup', () => {
  it('leaves no file after a cancel', async () => {
    const controller = new AbortController();

    const result = backup.createBackup({
      signal: controller.signal,
      onProgress({ writtenPhotoCount }) {
        if (writtenPhotoCount === 1) controller.abort();
      },
    });

    await expect(result).rejects.toThrow(CancelledError);
    expect(listCacheUris()).toEqual([]);
  });

  it('leaves no file when the disk fills despite the check', async () => {
    fileSystem.getAvailableByteCount = async () => 8e9;
    fileSystem.capacityByteCount = 1000;

    await expect(backup.createBackup()).rejects.toThrow(StorageFullError);
    expect(listCacheUris()).toEqual([]);
  });

  it.each(['readBase64', 'getFileMd5', 'moveFile'])(
    'leaves no file when %s fails',
    async methodName => {
      jest.spyOn(fileSystem, methodName).mockRejectedValue(new Error('EIO'));

      await expect(backup.createBackup()).rejects.toThrow('EIO');
      expect(listCacheUris()).toEqual([]);
    }
  );

  it('names a stored record that restore would refuse', async () => {
    await journal.adapters.connection.runStatement(
      "UPDATE harvests SET date = '2026-02-30'"
    );

    expect(await describeRejection(backup.createBackup())).toEqual({
      title: 'Backup couldn’t be made',
      detail: 'Harvest 1 has a missing or invalid “date”.',
    });
  });
});
