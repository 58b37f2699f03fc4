import { z } from 'zod';
import { toIsoDate, type IsoDate } from '@/utils/isoDate';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  isoDateSchema,
} from './fields';

export const CAPTION_MAX_LENGTH = 200;
export const MAX_PHOTOS_PER_PLANT = 500;

const PHOTO_FILE_NAME_PATTERN =
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.jpg$/i;

export const photoSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  fileName: z.string().regex(PHOTO_FILE_NAME_PATTERN),
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: isoDateSchema.nullable(),
  importedAt: instantSchema,
  caption: createTextSchema(CAPTION_MAX_LENGTH),
});
export type Photo = z.infer<typeof photoSchema>;

/** Returns the capture date, else the local date of the import. */
export function getPhotoDate({
  takenAt,
  importedAt,
}: Pick<Photo, 'takenAt' | 'importedAt'>): IsoDate {
  return takenAt ?? toIsoDate(new Date(importedAt));
}
