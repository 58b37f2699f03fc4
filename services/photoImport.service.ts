import type { Adapters } from '@/adapters/adapters';
import type { PickedPhoto } from '@/adapters/photos';
import { MAX_PHOTOS_PER_PLANT, type Photo } from '@/domain/photo';
import { getSelectionLimit, parseCaptureDate } from '@/domain/photoImport';
import { compareDates, toIsoDate } from '@/utils/isoDate';
import type { Database } from './database/database';
import { photoTable } from './database/tables';
import {
  CancelledError,
  classifyNativeError,
  StorageFullError,
  throwIfAborted,
} from './errors';
import { encodePhoto } from './photoImport/encodePhoto';
import { PhotoLimitError } from './photoImport/errors';
import type { PhotoStorageService } from './photoStorage.service';

export interface PhotoImportProgress {
  /** The 0-based index of the photo that is being imported. */
  photoIndex: number;
  selectedCount: number;
}

interface PhotoImportOptions {
  signal?: AbortSignal;
  onProgress?: (progress: PhotoImportProgress) => void;
}

export interface PhotoImportResult {
  selectedCount: number;
  importedCount: number;
  /** The plant's total after the import. */
  plantPhotoCount: number;
  /** One error for each photo that failed. The last can have ended the batch. */
  errors: unknown[];
}

/** These would recur for every remaining photo of a batch. */
const FATAL_ERRORS = [CancelledError, PhotoLimitError, StorageFullError];

/** Only the date is stored, so the order of entry has to keep the time of day. */
function sortByCaptureTime(photos: readonly PickedPhoto[]): PickedPhoto[] {
  return [...photos].sort((first, second) =>
    compareDates(first.exifDateTime ?? '', second.exifDateTime ?? '')
  );
}

export class PhotoImportService {
  constructor(
    private readonly database: Database,
    private readonly adapters: Adapters,
    private readonly photoStorage: PhotoStorageService
  ) {}

  /**
   * Opens the picker and imports the selection one photo at a time. A failure
   * or an abort keeps the earlier photos, and is reported in the result.
   */
  importPhotos(
    plantId: string,
    options: PhotoImportOptions = {}
  ): Promise<PhotoImportResult> {
    // The lock covers the picker, so that no clean-up deletes its new copies.
    return this.photoStorage.runExclusive(async () => {
      try {
        return await this.importBatch(plantId, options);
      } catch (error) {
        throw classifyNativeError(error);
      } finally {
        await this.deleteTemporaryDirectories();
      }
    });
  }

  /** Deletes the copies that remain when the app is killed during an import. */
  deleteTemporaryFiles(): Promise<void> {
    return this.photoStorage.runExclusive(() =>
      this.deleteTemporaryDirectories()
    );
  }

  private async importBatch(
    plantId: string,
    { signal, onProgress }: PhotoImportOptions
  ): Promise<PhotoImportResult> {
    const result: PhotoImportResult = {
      selectedCount: 0,
      importedCount: 0,
      plantPhotoCount: await this.countPhotos(plantId),
      errors: [],
    };
    const selectionLimit = getSelectionLimit(result.plantPhotoCount);
    if (selectionLimit === 0)
      return { ...result, errors: [new PhotoLimitError(plantId)] };

    const selection =
      await this.adapters.photoPicker.pickPhotos(selectionLimit);
    result.selectedCount = selection.length;

    for (const [photoIndex, photo] of sortByCaptureTime(selection).entries()) {
      try {
        throwIfAborted(signal);
        if (result.plantPhotoCount >= MAX_PHOTOS_PER_PLANT)
          throw new PhotoLimitError(plantId);
        onProgress?.({ photoIndex, selectedCount: selection.length });
        await this.importPhoto(plantId, photo, signal);
        result.importedCount += 1;
        result.plantPhotoCount += 1;
      } catch (error) {
        result.errors.push(error);
        if (FATAL_ERRORS.some(errorClass => error instanceof errorClass)) break;
      }
    }
    return result;
  }

  private async importPhoto(
    plantId: string,
    { uri, exifDateTime }: PickedPhoto,
    signal: AbortSignal | undefined
  ): Promise<void> {
    const image = await encodePhoto(this.adapters, uri);
    throwIfAborted(signal);

    const id = this.adapters.createUuid();
    const now = this.adapters.clock.getNow();
    await this.storePhoto(image.uri, {
      id,
      plantId,
      fileName: `${id}.jpg`,
      width: image.width,
      height: image.height,
      takenAt: parseCaptureDate(exifDateTime, toIsoDate(now)),
      importedAt: now.toISOString(),
      caption: '',
    });
  }

  /** Moves the file before inserting the row, so that a row always has its file. */
  private async storePhoto(temporaryUri: string, photo: Photo): Promise<void> {
    const { fileSystem } = this.adapters;
    const directoryUri = await this.database.runQuery(sql =>
      this.photoStorage.selectActiveDirectoryUri(sql)
    );
    const fileUri = directoryUri + photo.fileName;
    try {
      await fileSystem.createDirectory(directoryUri);
      await fileSystem.moveFile(temporaryUri, fileUri);
      await this.database.runInTransaction(sql =>
        photoTable.insertRecords(sql, [photo])
      );
    } catch (error) {
      // A failed delete must not replace `error`. `reconcileStorage` retries it.
      await Promise.allSettled([fileSystem.deleteFile(fileUri)]);
      throw classifyNativeError(error);
    }
  }

  private async countPhotos(plantId: string): Promise<number> {
    const [row] = await this.database.runQuery(sql =>
      sql.selectRows<{ photoCount: number }>(
        'SELECT count(*) AS photoCount FROM photos WHERE plantId = ?',
        [plantId]
      )
    );
    return row?.photoCount ?? 0;
  }

  /**
   * Deletes whole directories, because a native call that fails does not name
   * the files that it wrote. The next call retries a delete that fails.
   */
  private async deleteTemporaryDirectories(): Promise<void> {
    const { fileSystem, imageEncoder, photoPicker } = this.adapters;
    await Promise.allSettled(
      [photoPicker, imageEncoder].map(({ temporaryDirectoryName }) =>
        fileSystem.deleteDirectory(
          `${fileSystem.cacheDirectoryUri}${temporaryDirectoryName}/`
        )
      )
    );
  }
}
