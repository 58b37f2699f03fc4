import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { SqlConnection, SqlValue } from '@/adapters/sqlConnection';

export interface MemorySqlConnection extends SqlConnection {
  /** Returns the database file. sql.js resets the connection's pragmas. */
  exportFile(): Uint8Array;
}

/** Opens real SQLite in memory, empty or from the bytes of a database file. */
export async function openMemorySqlConnection(
  fileBytes?: Uint8Array
): Promise<MemorySqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);

  return {
    async executeScript(script) {
      database.run(script);
    },
    async runStatement(statement, parameters = []) {
      database.run(statement, parameters);
    },
    async selectRows<Row>(statement: string, parameters: SqlValue[] = []) {
      const preparedStatement = database.prepare(statement, parameters);
      try {
        const rows: Row[] = [];
        while (preparedStatement.step())
          rows.push(preparedStatement.getAsObject() as Row);
        return rows;
      } finally {
        preparedStatement.free();
      }
    },
    // sql.js does not expose sqlite3_get_autocommit. BEGIN fails in a transaction.
    async isInTransaction() {
      try {
        database.run('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },
    exportFile: () => database.export(),
  };
}
