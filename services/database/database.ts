import { Mutex } from 'async-mutex';
import type { SqlConnection } from '@/adapters/sqlConnection';
import { classifyNativeError, DatabaseVersionError } from '../errors';
import { MIGRATIONS } from './migrations';

type SqlTask<Result> = (sql: SqlConnection) => Promise<Result>;

/**
 * Queues all access to the one connection. The queue is not reentrant: a task
 * uses its `sql` argument and never calls this class.
 */
export class Database {
  private readonly queue = new Mutex();

  constructor(private readonly connection: SqlConnection) {}

  /** No write interleaves with `task`, so its reads form one snapshot. */
  async runQuery<Result>(task: SqlTask<Result>): Promise<Result> {
    try {
      return await this.queue.runExclusive(() => task(this.connection));
    } catch (error) {
      throw classifyNativeError(error);
    }
  }

  runInTransaction<Result>(task: SqlTask<Result>): Promise<Result> {
    return this.runQuery(async sql => {
      await sql.executeScript('BEGIN IMMEDIATE');
      try {
        const result = await task(sql);
        await sql.executeScript('COMMIT');
        return result;
      } catch (error) {
        // SQLite rolls back by itself on a full disk. A second ROLLBACK would
        // throw and replace `error`.
        if (await sql.isInTransaction()) await sql.executeScript('ROLLBACK');
        throw error;
      }
    });
  }
}

/** Configures `connection` and applies each pending migration atomically. */
export async function openDatabase(
  connection: SqlConnection
): Promise<Database> {
  await connection.executeScript('PRAGMA busy_timeout = 3000');
  const [versionRow] = await connection.selectRows<{ user_version: number }>(
    'PRAGMA user_version'
  );
  const storedVersion = versionRow?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new DatabaseVersionError(storedVersion, MIGRATIONS.length);
  }

  await connection.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON'
  );
  const database = new Database(connection);
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await database.runInTransaction(sql =>
      sql.executeScript(`${script} PRAGMA user_version = ${index + 1}`)
    );
  }
  return database;
}
