import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../sqlConnection';

const DATABASE_FILE_NAME = 'ristra.db';

export async function openExpoSqlConnection(): Promise<SqlConnection> {
  // Retrying a failed startup opens the database again. By default both objects
  // would share one native handle, which Android releases as soon as the first
  // object is garbage-collected.
  const database = await openDatabaseAsync(DATABASE_FILE_NAME, {
    useNewConnection: true,
  });
  return {
    executeScript: script => database.execAsync(script),
    async runStatement(statement, parameters = []) {
      await database.runAsync(statement, parameters);
    },
    selectRows: (statement, parameters = []) =>
      database.getAllAsync(statement, parameters),
    isInTransaction: () => database.isInTransactionAsync(),
  };
}
