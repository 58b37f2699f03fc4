import type { Adapters } from '@/adapters/adapters';
import type { FileType } from '@/adapters/documents';
import { createNonFutureDateSchema } from '@/domain/fields';
import { getPhotoDate, photoSchema, type Photo } from '@/domain/photo';
import type { TimelinePhoto } from '@/domain/photoTimeline';
import { compareDates, toIsoDate, type IsoDate } from '@/utils/isoDate';
import type { Database } from './database/database';
import { photoTable } from './database/tables';
import { parseInput } from './errors';
import type { PhotoStorageService } from './photoStorage.service';

const JPEG_FILE_TYPE: FileType = { mimeType: 'image/jpeg', uti: 'public.jpeg' };

export type ShareFailure = 'fileMissing' | 'sharingUnavailable';

export class PhotoService {
  constructor(
    private readonly database: Database,
    private readonly adapters: Adapters,
    private readonly photoStorage: PhotoStorageService
  ) {}

  /** Returns the plant's photos by date, then by order of entry. */
  listPhotos(plantId: string): Promise<TimelinePhoto[]> {
    return this.database.runQuery(async sql => {
      const directoryUri =
        await this.photoStorage.selectActiveDirectoryUri(sql);
      const photos = await photoTable.selectRecords(
        sql,
        'WHERE plantId = ? ORDER BY entryOrder',
        [plantId]
      );
      return photos
        .map(photo => ({
          ...photo,
          date: getPhotoDate(photo),
          uri: directoryUri + photo.fileName,
        }))
        .sort((first, second) => compareDates(first.date, second.date));
    });
  }

  async updateCaption(photoId: string, caption: string): Promise<void> {
    await this.updatePhoto(photoId, {
      caption: parseInput(photoSchema.shape.caption, caption),
    });
  }

  /** A null `takenAt` dates the photo by its import. */
  async updateCaptureDate(
    photoId: string,
    takenAt: IsoDate | null
  ): Promise<void> {
    const today = toIsoDate(this.adapters.clock.getNow());
    await this.updatePhoto(photoId, {
      takenAt: parseInput(createNonFutureDateSchema(today).nullable(), takenAt),
    });
  }

  deletePhoto(photoId: string): Promise<void> {
    return this.photoStorage.deleteRowsThenFiles(async sql => {
      const photo = await photoTable.getRecord(sql, photoId);
      await photoTable.deleteRecords(sql, [photoId]);
      return [photo];
    });
  }

  /** Shares the private file itself, so that no copy outlives the photo. */
  async sharePhoto({ uri }: TimelinePhoto): Promise<'shared' | ShareFailure> {
    const { fileSystem, sharing } = this.adapters;
    if ((await fileSystem.getFileSize(uri)) === null) return 'fileMissing';
    if (!(await sharing.isAvailable())) return 'sharingUnavailable';
    await sharing.shareFile(uri, JPEG_FILE_TYPE);
    return 'shared';
  }

  private updatePhoto(photoId: string, changes: Partial<Photo>): Promise<void> {
    return this.database.runInTransaction(async sql => {
      const photo = await photoTable.getRecord(sql, photoId);
      await photoTable.updateRecord(sql, { ...photo, ...changes });
    });
  }
}
