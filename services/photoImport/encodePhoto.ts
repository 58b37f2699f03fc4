import type { Adapters } from '@/adapters/adapters';
import type { EncodedImage } from '@/adapters/photos';
import { getStoredSize, JPEG_QUALITY } from '@/domain/photoImport';
import { classifyNativeError, StorageFullError } from '../errors';
import { assertFreeSpace } from '../freeSpace';
import { isJpegFile } from '../jpeg';
import { PhotoConversionError } from './errors';

// Exceeds the largest stored photo, a square of pixel noise, plus its row.
const REQUIRED_FREE_BYTE_COUNT = 5_000_000;

/** Encodes `sourceUri` to a complete temporary JPEG file of the stored size. */
export async function encodePhoto(
  { fileSystem, imageEncoder }: Adapters,
  sourceUri: string
): Promise<EncodedImage> {
  await assertFreeSpace(fileSystem, REQUIRED_FREE_BYTE_COUNT);

  const image = await imageEncoder
    .encodeJpeg(sourceUri, {
      quality: JPEG_QUALITY,
      getTargetSize: getStoredSize,
    })
    .catch((error: unknown) => {
      const cause = classifyNativeError(error);
      throw cause instanceof StorageFullError
        ? cause
        : new PhotoConversionError(sourceUri, { cause });
    });

  // Android overstates free space, and reports a truncated write as a success.
  const byteCount = (await fileSystem.getFileSize(image.uri)) ?? 0;
  if (!(await isJpegFile(fileSystem, image.uri, byteCount)))
    throw new StorageFullError(null);
  return image;
}
