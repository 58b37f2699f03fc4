import { openDatabaseAsync } from 'expo-sqlite';
import { openExpoSqlConnection } from '@/adapters/expo/expoSqlConnection';
import { openMemorySqlConnection } from '@/test/fakes/memorySqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let connection;

beforeEach(async () => {
  const memoryConnection = await openMemorySqlConnection();
  jest.mocked(openDatabaseAsync).mockResolvedValue({
    execAsync: memoryConnection.executeScript,
    runAsync: memoryConnection.runStatement,
    getAllAsync: memoryConnection.selectRows,
    isInTransactionAsync: memoryConnection.isInTransaction,
  });
  connection = await openExpoSqlConnection();
});

it('opens ristra.db with its own native handle', () => {
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('ristra.db', {
    useNewConnection: true,
  });
});

it('binds the parameters of runStatement', async () => {
  await connection.executeScript('CREATE TABLE items (name TEXT, weight REAL)');

  await connection.runStatement('INSERT INTO items VALUES (?, ?)', [
    'Ñora 🌶',
    93.5,
  ]);

  expect(await connection.selectRows('SELECT * FROM items')).toEqual([
    { name: 'Ñora 🌶', weight: 93.5 },
  ]);
});

it('binds the parameters of selectRows', async () => {
  const rows = await connection.selectRows('SELECT ?1 + ?1 AS sum', [21]);

  expect(rows).toEqual([{ sum: 42 }]);
});

it.each([
  ['BEGIN', true],
  ['BEGIN; COMMIT', false],
])('after %j, isInTransaction is %s', async (script, expectedValue) => {
  await connection.executeScript(script);

  expect(await connection.isInTransaction()).toBe(expectedValue);
});
