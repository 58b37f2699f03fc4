import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../sqlConnection';

const DATABASE_FILE_NAME = 'ristra.db';

export async function openExpoSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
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
