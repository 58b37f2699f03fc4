import { openDatabase } from '@/services/database/database';
import {
  DatabaseLockedError,
  DatabaseVersionError,
  StorageFullError,
} from '@/services/errors';
import { openMemorySqlConnection } from '@/test/fakes/memorySqlConnection';

let connection;
let database;

beforeEach(async () => {
  connection = await openMemorySqlConnection();
  database = await openDatabase(connection);
  await connection.executeScript('CREATE TABLE samples (text TEXT)');
});

function insertTexts(...texts) {
  return database.runInTransaction(async sql => {
    for (const text of texts)
      await sql.runStatement('INSERT INTO samples VALUES (?)', [text]);
  });
}

function selectRows() {
  return connection.selectRows('SELECT text FROM samples');
}

describe('on a full disk', () => {
  const OVERSIZED_TEXT = 'x'.repeat(100_000);

  beforeEach(() => connection.executeScript('PRAGMA max_page_count = 1'));

  it('throws StorageFullError', async () => {
    await expect(insertTexts(OVERSIZED_TEXT)).rejects.toThrow(StorageFullError);
  });

  it('rolls back the earlier statements', async () => {
    await Promise.allSettled([insertTexts('first', OVERSIZED_TEXT)]);

    expect(await selectRows()).toEqual([]);
  });

  it('commits a transaction that overlaps the failing one', async () => {
    await Promise.allSettled([
      insertTexts('first', OVERSIZED_TEXT),
      insertTexts('second'),
    ]);

    expect(await selectRows()).toEqual([{ text: 'second' }]);
  });
});

it('throws DatabaseLockedError when BEGIN reports a lock', async () => {
  jest
    .spyOn(connection, 'executeScript')
    .mockRejectedValueOnce(new Error('Error code 5: database is locked'));

  await expect(insertTexts('first')).rejects.toThrow(DatabaseLockedError);
});

it('rejects a newer user_version', async () => {
  await connection.executeScript('PRAGMA user_version = 999');

  await expect(openDatabase(connection)).rejects.toThrow(DatabaseVersionError);
});

it('rejects a file that is not a database', async () => {
  const fileBytes = new TextEncoder().encode('not a database'.repeat(100));
  const damagedConnection = await openMemorySqlConnection(fileBytes);

  await expect(openDatabase(damagedConnection)).rejects.toThrow(
    'file is not a database'
  );
});
