import type { Adapters } from '@/adapters/adapters';
import type { FileSystem } from '@/adapters/fileSystem';
import type { EncodedImage } from '@/adapters/photos';
import { getStoredSize, JPEG_QUALITY } from '@/domain/photoImport';
import { classifyNativeError, StorageFullError } from '../errors';
import { PhotoConversionError } from './errors';

// Exceeds the largest stored photo, a square of pixel noise, plus its row.
const REQUIRED_FREE_BYTE_COUNT = 5_000_000;
const JPEG_END_MARKER = [0xff, 0xd9];

async function hasJpegEndMarker(
  fileSystem: FileSystem,
  fileUri: string
): Promise<boolean> {
  const byteCount = (await fileSystem.getFileSize(fileUri)) ?? 0;
  if (byteCount < JPEG_END_MARKER.length) return false;

  const handle = await fileSystem.openReadHandle(
    fileUri,
    byteCount - JPEG_END_MARKER.length
  );
  try {
    const bytes = await handle.readBytes(JPEG_END_MARKER.length);
    return JPEG_END_MARKER.every((byte, index) => bytes[index] === byte);
  } finally {
    await handle.close();
  }
}

/** Encodes `sourceUri` to a complete temporary JPEG file of the stored size. */
export async function encodePhoto(
  { fileSystem, imageEncoder }: Adapters,
  sourceUri: string
): Promise<EncodedImage> {
  const freeByteCount = await fileSystem.getAvailableByteCount();
  if (freeByteCount !== null && freeByteCount < REQUIRED_FREE_BYTE_COUNT)
    throw new StorageFullError(REQUIRED_FREE_BYTE_COUNT);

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
  if (!(await hasJpegEndMarker(fileSystem, image.uri)))
    throw new StorageFullError(null);
  return image;
}
