import type { SqlConnection } from '@/adapters/sqlConnection';
import type { PreviewOptions } from '../previewOptions';

/** Returns `connection`, made to fail in the way that `fault` names. */
export async function applyDatabaseFault(
  connection: SqlConnection,
  fault: PreviewOptions['fault']
): Promise<SqlConnection> {
  switch (fault) {
    case 'database-newer':
      await connection.executeScript('PRAGMA user_version = 999');
      return connection;
    case 'database-locked':
      return {
        ...connection,
        runStatement: () => Promise.reject(new Error('database is locked')),
      };
    case 'database-unreadable':
      return {
        ...connection,
        selectRows: statement =>
          statement.startsWith('PRAGMA')
            ? connection.selectRows(statement)
            : Promise.reject(new Error('disk I/O error')),
      };
    default:
      return connection;
  }
}
