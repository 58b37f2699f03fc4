import type { IsoDate } from '@/utils/isoDate';
import { formatCount } from '@/utils/numberFormat';
import { createNonFutureDateSchema } from './fields';
import { MAX_PHOTOS_PER_PLANT, type Photo } from './photo';

export const JPEG_QUALITY = 0.85;
const MAX_EDGE_PIXELS = 2048;
const MAX_BATCH_SIZE = 50;
const LIMIT_WARNING_COUNT = 450;

export const LIMIT_REACHED_MESSAGE = `A plant holds up to ${MAX_PHOTOS_PER_PLANT} photos. Delete some to add more.`;

type PixelSize = Pick<Photo, 'width' | 'height'>;

/** Caps the long edge and keeps the aspect ratio. Never upscales. */
export function getStoredSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/**
 * Returns the calendar date of `exifDateTime` (`YYYY:MM:DD HH:MM:SS`). A camera
 * with an unset or wrong clock writes zeros or a future date, which give null.
 */
export function parseCaptureDate(
  exifDateTime: string | null,
  today: IsoDate
): IsoDate | null {
  const date = exifDateTime?.slice(0, 10).replaceAll(':', '-');
  return createNonFutureDateSchema(today).safeParse(date).data ?? null;
}

/** Returns how many photos one batch can add to a plant that has `photoCount`. */
export function getSelectionLimit(photoCount: number): number {
  return Math.max(
    0,
    Math.min(MAX_BATCH_SIZE, MAX_PHOTOS_PER_PLANT - photoCount)
  );
}

/** Returns the message for a `photoCount` near or at the limit, else null. */
export function findPhotoLimitWarning(photoCount: number): string | null {
  if (photoCount < LIMIT_WARNING_COUNT) return null;
  if (photoCount >= MAX_PHOTOS_PER_PLANT) return LIMIT_REACHED_MESSAGE;
  return `Room for ${formatCount(MAX_PHOTOS_PER_PLANT - photoCount, 'more photo')}. A plant holds up to ${MAX_PHOTOS_PER_PLANT}.`;
}
