import { migrateBackup } from '@/services/backup/backupMigrations';
import { openMemorySqlConnection } from '@/test/fakes/memorySqlConnection';
import {
  getExpectedState,
  loadBackupDocument,
  readFixture,
  readJournalState,
  restoreContent,
} from '@/test/support/backups';
import { createTestJournal } from '@/test/support/testJournal';

// Release 1.0.0 wrote both fixtures from one journal. Never regenerate them:
// they stand for the files that growers already have.
describe('the version 1 fixtures', () => {
  const expectedState = getExpectedState(loadBackupDocument());

  it('restores the backup', async () => {
    const journal = await createTestJournal();

    await restoreContent(journal, readFixture('backup-v1.json'));

    expect(await readJournalState(journal)).toEqual(expectedState);
  });

  it('opens the database', async () => {
    const connection = await openMemorySqlConnection(
      readFixture('database-v1.sqlite')
    );

    const journal = await createTestJournal({ connection });

    expect(await journal.readRecords()).toEqual(expectedState.records);
  });
});

describe('migrateBackup', () => {
  const migrations = [
    steps => [...steps, '1 to 2'],
    steps => [...steps, '2 to 3'],
  ];

  it.each([
    [1, ['1 to 2', '2 to 3']],
    [2, ['2 to 3']],
    [3, []],
  ])('passes version %d through %j', (schemaVersion, expectedSteps) => {
    expect(migrateBackup([], schemaVersion, migrations)).toEqual(expectedSteps);
  });
});
