import { zipSync } from 'fflate';
import type { Adapters } from '@/adapters/adapters';
import type { FileType } from '@/adapters/documents';
import type { RecordCounts } from '@/domain/journal';
import { formatArchiveName } from './csv/archiveName';
import { buildCsvTables, type CsvTable } from './csv/csvTables';
import { formatCsv } from './csv/formatCsv';
import type { Database } from './database/database';
import { classifyNativeError, RecordNotFoundError } from './errors';
import { prepareExportDirectory } from './exportDirectory';
import { selectJournalRecords } from './journal.service';
import { saveToPickedDirectory } from './saveToPickedDirectory';

const CSV_FILE_TYPE: FileType = {
  mimeType: 'text/csv',
  uti: 'public.comma-separated-values-text',
};
const ZIP_FILE_TYPE: FileType = {
  mimeType: 'application/zip',
  uti: 'public.zip-archive',
};

interface ExportedFile {
  name: string;
  uri: string;
  fileType: FileType;
}

interface CsvFile extends ExportedFile {
  recordKind: keyof RecordCounts;
  rowCount: number;
}

export interface CsvExport {
  /** The ZIP archive of `csvFiles`. */
  archive: ExportedFile;
  csvFiles: CsvFile[];
  isSharingAvailable: boolean;
}

export class CsvExportService {
  constructor(
    private readonly database: Database,
    private readonly adapters: Adapters
  ) {}

  /**
   * Writes the records of the plant with `plantId`, or without it all records,
   * to the cache directory. A failure leaves no file.
   */
  async createExport(plantId?: string): Promise<CsvExport> {
    const { clock, fileSystem } = this.adapters;
    const records = await this.database.runQuery(sql =>
      selectJournalRecords(sql, plantId)
    );
    const plant = records.plants.find(({ id }) => id === plantId);
    if (plantId !== undefined && !plant)
      throw new RecordNotFoundError('plants', plantId);

    let directoryUri: string | undefined;
    try {
      directoryUri = await prepareExportDirectory(fileSystem, 'csv');
      return await this.writeExport(
        directoryUri,
        formatArchiveName(clock.getNow(), plant?.nickname),
        buildCsvTables(records)
      );
    } catch (error) {
      if (directoryUri) await fileSystem.deleteDirectory(directoryUri);
      throw classifyNativeError(error);
    }
  }

  shareFile(file: ExportedFile): Promise<void> {
    return this.adapters.sharing.shareFile(file.uri, file.fileType);
  }

  /** Returns false when the directory picker is cancelled. */
  saveFile(file: ExportedFile): Promise<boolean> {
    return saveToPickedDirectory(this.adapters.documentPicker, file.uri);
  }

  private async writeExport(
    directoryUri: string,
    archiveName: string,
    tables: CsvTable[]
  ): Promise<CsvExport> {
    const csvFiles: CsvFile[] = [];
    const bytesByName: Record<string, Uint8Array> = {};
    for (const { recordKind, fileName, header, rows } of tables) {
      const uri = directoryUri + fileName;
      const bytes = new TextEncoder().encode(formatCsv([header, ...rows]));
      await this.writeFile(uri, bytes);
      bytesByName[fileName] = bytes;
      csvFiles.push({
        name: fileName,
        uri,
        fileType: CSV_FILE_TYPE,
        recordKind,
        rowCount: rows.length,
      });
    }

    const archiveUri = directoryUri + archiveName;
    // Level 0 skips deflate, a per-byte JavaScript loop, as Hermes has no JIT.
    await this.writeFile(archiveUri, zipSync(bytesByName, { level: 0 }));
    return {
      archive: { name: archiveName, uri: archiveUri, fileType: ZIP_FILE_TYPE },
      csvFiles,
      isSharingAvailable: await this.adapters.sharing.isAvailable(),
    };
  }

  private async writeFile(fileUri: string, bytes: Uint8Array): Promise<void> {
    const handle = await this.adapters.fileSystem.openWriteHandle(fileUri);
    try {
      await handle.writeBytes(bytes);
    } finally {
      await handle.close();
    }
  }
}
