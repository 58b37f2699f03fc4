import { createFilledJournal, describeRejection } from '@/test/support/backups';

let services;
let adapters;
let file;

beforeEach(async () => {
  ({ services, adapters } = await createFilledJournal());
  adapters.clock.now = new Date('2026-08-15T10:00:00Z');
  file = await services.backup.createBackup();
});

function getLastBackupAt() {
  return services.preferences.getPreferences().lastBackupAt;
}

function rejectCopyWith(message) {
  adapters.documentPicker.pickDirectory = async () => ({
    addFile: () => Promise.reject(new Error(message)),
  });
}

describe('lastBackupAt', () => {
  it('stays null after the backup is created', () => {
    expect(getLastBackupAt()).toBeNull();
  });

  it('stays null after the share sheet closes', async () => {
    await services.backup.shareBackup(file);

    expect(getLastBackupAt()).toBeNull();
  });

  it('stays null after the directory picker is cancelled', async () => {
    adapters.documentPicker.pickDirectory = async () => null;

    await services.backup.saveBackup(file);

    expect(getLastBackupAt()).toBeNull();
  });

  it('stays null after a failed copy', async () => {
    rejectCopyWith('EIO');

    await expect(services.backup.saveBackup(file)).rejects.toThrow('EIO');

    expect(getLastBackupAt()).toBeNull();
  });

  it('is the time of the snapshot after a save to a directory', async () => {
    adapters.clock.now = new Date('2026-08-15T11:00:00Z');

    await services.backup.saveBackup(file);

    expect(getLastBackupAt()).toBe('2026-08-15T10:00:00.000Z');
  });
});

it.each([
  ['Destination already exists', 'That folder has a file with this name'],
  ['write failed: ENOSPC', 'Not enough storage'],
])('describes the copy error "%s"', async (message, title) => {
  rejectCopyWith(message);

  expect(
    await describeRejection(services.backup.saveBackup(file))
  ).toMatchObject({ title });
});

it('shares the backup as JSON', async () => {
  await services.backup.shareBackup(file);

  expect(adapters.sharing.sharedFiles).toMatchObject([
    { name: file.name, mimeType: 'application/json', uti: 'public.json' },
  ]);
});
