import { CancelledError } from '@/services/errors';
import {
  createFilledJournal,
  describeRejection,
  getExpectedState,
  loadBackupDocument,
  PICKED_URI,
  readFixture,
  readJournalState,
  restoreContent,
} from '@/test/support/backups';

const BACKUP_BYTES = readFixture('backup-v1.json');
const RESTORED_STATE = getExpectedState(loadBackupDocument());

let journal;
let fileSystem;
let initialState;

beforeEach(async () => {
  journal = await createFilledJournal();
  fileSystem = journal.adapters.fileSystem;
  initialState = await readJournalState(journal);
});

function restoreFixture(options) {
  return restoreContent(journal, BACKUP_BYTES, options);
}

describe('the confirmation', () => {
  it('receives the counts of both journals with the backup’s date', async () => {
    const confirmRestore = jest.fn(async () => true);

    await restoreFixture({ confirmRestore });

    expect(confirmRestore).toHaveBeenCalledWith({
      createdAt: '2026-08-12T12:00:00.000Z',
      backupCounts: { plants: 2, checkIns: 2, harvests: 2, photos: 2 },
      currentCounts: { plants: 1, checkIns: 1, harvests: 1, photos: 2 },
    });
  });

  it('leaves the journal unchanged when declined', async () => {
    const result = restoreFixture({ confirmRestore: async () => false });

    await expect(result).rejects.toThrow(CancelledError);
    expect(await readJournalState(journal)).toEqual(initialState);
  });

  it('keeps the staged photos from a concurrent reconcileStorage', async () => {
    let reconciliation;

    await restoreFixture({
      async confirmRestore() {
        reconciliation = journal.services.photoStorage.reconcileStorage();
        await new Promise(resolve => setTimeout(resolve, 0));
        return true;
      },
    });
    await reconciliation;

    expect(await readJournalState(journal)).toEqual(RESTORED_STATE);
  });
});

describe('validation progress', () => {
  it('ends at 1', async () => {
    const onProgress = jest.fn();

    await restoreFixture({ onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it.each([0, 1])(
    'leaves the journal unchanged after a cancel from fraction %d',
    async minFraction => {
      const controller = new AbortController();

      const result = restoreFixture({
        signal: controller.signal,
        onProgress(fraction) {
          if (fraction >= minFraction) controller.abort();
        },
      });

      await expect(result).rejects.toThrow(CancelledError);
      expect(await readJournalState(journal)).toEqual(initialState);
    }
  );
});

describe('preferences', () => {
  it('change only where the backup has a value', async () => {
    const { preferences } = journal.services;
    await preferences.updatePreferences({ appearance: 'dark' });

    await restoreFixture();

    expect(preferences.getPreferences()).toMatchObject({
      weightUnit: 'oz',
      weekStart: 'sun',
      appearance: 'dark',
      lastBackupAt: null,
    });
  });

  it('do not fail a committed restore', async () => {
    journal.adapters.keyValueStorage.setItem = () =>
      Promise.reject(new Error('EIO'));

    expect((await restoreFixture()).hasPreferencesError).toBe(true);
  });
});

describe('the picked file', () => {
  it.each([PICKED_URI, 'file:///storage/Download/backup.json'])(
    'is kept at %s',
    async uri => {
      await restoreFixture({ uri });

      expect(Buffer.from(fileSystem.readFile(uri))).toEqual(BACKUP_BYTES);
    }
  );

  it.each([
    'file:///app/cache/DocumentPicker/backup.json',
    'file:///app/tmp/app.ristra-Inbox/backup.json',
  ])('is deleted when it is the picker’s copy at %s', async uri => {
    await restoreFixture({ uri });

    expect(await readJournalState(journal)).toEqual(RESTORED_STATE);
  });
});

describe('a device failure', () => {
  async function getFailureTitle(content = BACKUP_BYTES) {
    return (await describeRejection(restoreContent(journal, content)))?.title;
  }

  it('states the space that the restore needs', async () => {
    fileSystem.getAvailableByteCount = async () => 150_000;

    expect(
      await describeRejection(restoreContent(journal, ' '.repeat(100_000)))
    ).toEqual({
      title: 'Not enough storage',
      detail: 'This needs 175 kB of free space. Free some up, then try again.',
    });
  });

  it.each([
    ['the copy', 1.5],
    ['a photo', 2.05],
  ])(
    'is a full disk when writing %s runs out of space',
    async (_, sizeFactor) => {
      fileSystem.getAvailableByteCount = async () => null;
      fileSystem.capacityByteCount = Math.round(
        BACKUP_BYTES.length * sizeFactor
      );

      expect(await getFailureTitle()).toBe('Not enough storage');
    }
  );

  it('is a full disk when the database runs out of space', async () => {
    const document = loadBackupDocument();
    document.data.checkIns[0].notes = 'x'.repeat(100_000);
    await journal.adapters.connection.executeScript(
      'PRAGMA max_page_count = 1'
    );

    expect(await getFailureTitle(JSON.stringify(document))).toBe(
      'Not enough storage'
    );
    expect(await readJournalState(journal)).toEqual(initialState);
  });

  it.each([
    ['the copy fails', { copyFile: () => Promise.reject(new Error('EIO')) }],
    [
      'the copy is empty',
      { copyFile: async (_, uri) => fileSystem.addFile(uri, new Uint8Array()) },
    ],
    [
      'a read fails',
      {
        openReadHandle: async () => ({
          readBytes: () => Promise.reject(new Error('EIO')),
          close: async () => {},
        }),
      },
    ],
  ])('is a read error when %s', async (_, overrides) => {
    Object.assign(fileSystem, overrides);

    expect(await getFailureTitle()).toBe('Backup couldn’t be read');
  });
});
