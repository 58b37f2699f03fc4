import type { ImageEncoder, PhotoPicker } from '@/adapters/photos';
import type { BrowserFileSystem } from './browserFileSystem';
import { chooseFiles } from './chooseFiles';

const TEMPORARY_DIRECTORY_NAME = 'BrowserPhotos';
const EXIF_SEGMENT_MAX_BYTES = 65_536;
const EXIF_DATE_TIME_PATTERN = /\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/;

/** Approximates DateTimeOriginal by the first EXIF timestamp in `file`. */
async function readExifDateTime(file: File): Promise<string | null> {
  const header = await file.slice(0, EXIF_SEGMENT_MAX_BYTES).text();
  return EXIF_DATE_TIME_PATTERN.exec(header)?.[0] ?? null;
}

async function writeTemporaryFile(
  fileSystem: BrowserFileSystem,
  blob: Blob
): Promise<string> {
  const fileUri = `${fileSystem.cacheDirectoryUri}${TEMPORARY_DIRECTORY_NAME}/${crypto.randomUUID()}`;
  fileSystem.addFile(fileUri, new Uint8Array(await blob.arrayBuffer()));
  return fileUri;
}

export function createBrowserPhotoPicker(
  fileSystem: BrowserFileSystem,
  isGranted: () => boolean
): PhotoPicker {
  return {
    temporaryDirectoryName: TEMPORARY_DIRECTORY_NAME,
    hasPermission: async () => isGranted(),
    requestPermission: async () => isGranted(),
    async pickPhotos(selectionLimit) {
      const files = await chooseFiles({ accept: 'image/*', multiple: true });
      return Promise.all(
        files.slice(0, selectionLimit).map(async file => ({
          uri: await writeTemporaryFile(fileSystem, file),
          exifDateTime: await readExifDateTime(file),
        }))
      );
    },
  };
}

export function createBrowserImageEncoder(
  fileSystem: BrowserFileSystem
): ImageEncoder {
  return {
    temporaryDirectoryName: TEMPORARY_DIRECTORY_NAME,
    async encodeJpeg(sourceUri, { quality, getTargetSize }) {
      const bitmap = await createImageBitmap(
        fileSystem.readBlob(sourceUri, 'image/jpeg')
      );
      const { width, height } = getTargetSize({
        width: bitmap.width,
        height: bitmap.height,
      });
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { uri: await writeTemporaryFile(fileSystem, blob), width, height };
    },
  };
}
