import { Mutex } from 'async-mutex';
import type { FileSystem } from '@/adapters/fileSystem';
import type { SqlConnection } from '@/adapters/sqlConnection';
import type { Photo } from '@/domain/photo';
import type { Database } from './database/database';
import { RecordNotFoundError } from './errors';

/**
 * Keeps photo files consistent with photo rows. Files are in
 * `photos/<generation>/`, and the database names the active generation, so one
 * commit replaces both the records and the files.
 */
export class PhotoStorageService {
  private readonly lock = new Mutex();
  private readonly rootDirectoryUri: string;

  constructor(
    private readonly database: Database,
    private readonly fileSystem: FileSystem
  ) {
    this.rootDirectoryUri = `${fileSystem.documentDirectoryUri}photos/`;
  }

  getGenerationDirectoryUri(generation: string): string {
    return `${this.rootDirectoryUri}${generation}/`;
  }

  async selectActiveDirectoryUri(sql: SqlConnection): Promise<string> {
    const [row] = await sql.selectRows<{ generation: string }>(
      'SELECT generation FROM photoStorage'
    );
    if (!row) throw new RecordNotFoundError('photoStorage', '1');
    return this.getGenerationDirectoryUri(row.generation);
  }

  /** Runs inside the transaction that replaces the photo rows. */
  updateActiveGeneration(
    sql: SqlConnection,
    generation: string
  ): Promise<void> {
    return sql.runStatement('UPDATE photoStorage SET generation = ?', [
      generation,
    ]);
  }

  /**
   * Serializes the tasks that add, copy or delete photo files. The lock is not
   * reentrant, and is always taken before the database queue.
   */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.lock.runExclusive(task);
  }

  /** Commits `deleteRows`, then deletes the files of the photos that it returns. */
  deleteRowsThenFiles(
    deleteRows: (sql: SqlConnection) => Promise<Photo[]>
  ): Promise<void> {
    return this.runExclusive(async () => {
      const fileUris = await this.database.runInTransaction(async sql => {
        const directoryUri = await this.selectActiveDirectoryUri(sql);
        const photos = await deleteRows(sql);
        return photos.map(photo => directoryUri + photo.fileName);
      });
      // The delete is committed. `reconcileStorage` retries a file that fails.
      await Promise.allSettled(
        fileUris.map(fileUri => this.fileSystem.deleteFile(fileUri))
      );
    });
  }

  /** Deletes inactive generations, and files that have no row. */
  reconcileStorage(): Promise<void> {
    return this.runExclusive(async () => {
      // BEGIN throws if a failed rollback left a transaction open, so files
      // are never deleted on the basis of uncommitted rows.
      const { activeDirectoryUri, rows } = await this.database.runInTransaction(
        async sql => ({
          activeDirectoryUri: await this.selectActiveDirectoryUri(sql),
          rows: await sql.selectRows<{ fileName: string }>(
            'SELECT fileName FROM photos'
          ),
        })
      );

      for (const generation of await this.fileSystem.listDirectory(
        this.rootDirectoryUri
      )) {
        const directoryUri = this.getGenerationDirectoryUri(generation);
        if (directoryUri !== activeDirectoryUri)
          await this.fileSystem.deleteDirectory(directoryUri);
      }

      const recordedFileNames = new Set(rows.map(row => row.fileName));
      for (const fileName of await this.fileSystem.listDirectory(
        activeDirectoryUri
      )) {
        if (!recordedFileNames.has(fileName))
          await this.fileSystem.deleteFile(activeDirectoryUri + fileName);
      }
    });
  }
}
