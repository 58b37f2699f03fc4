import { randomUUID } from 'node:crypto';

/** Returns bytes that have the JPEG start and end markers around `content`. */
export function buildJpegBytes(content = 'photo') {
  return Uint8Array.from([
    0xff,
    0xd8,
    0xff,
    0xe0,
    ...Buffer.from(content),
    0xff,
    0xd9,
  ]);
}

/** Returns a source file for the fake encoder: the upright size as JSON. */
export function buildSourceBytes({
  width = 800,
  height = 600,
  isCorrupt = false,
} = {}) {
  return Buffer.from(JSON.stringify({ width, height, isCorrupt }));
}

/**
 * Picks `selection`, whose items take `exifDateTime` and the options of
 * `buildSourceBytes`. Like the system picker, it leaves copies in the cache.
 */
export function createFakePhotoPicker(fileSystem) {
  const picker = {
    temporaryDirectoryName: 'ImagePicker',
    isGranted: true,
    selection: [],
    hasPermission: async () => picker.isGranted,
    requestPermission: async () => picker.isGranted,
    async pickPhotos(selectionLimit) {
      return picker.selection.slice(0, selectionLimit).map(photo => {
        const uri = `${fileSystem.cacheDirectoryUri}ImagePicker/${randomUUID()}.jpg`;
        fileSystem.addFile(uri, buildSourceBytes(photo));
        return { uri, exifDateTime: photo.exifDateTime ?? null };
      });
    },
  };
  return picker;
}

/** Encodes the files that `buildSourceBytes` builds. */
export function createFakeImageEncoder(fileSystem) {
  return {
    temporaryDirectoryName: 'ImageManipulator',
    async encodeJpeg(sourceUri, { getTargetSize }) {
      const { isCorrupt, ...uprightSize } = JSON.parse(
        Buffer.from(fileSystem.readFile(sourceUri)).toString()
      );
      if (isCorrupt) throw new Error(`Could not load the image: ${sourceUri}`);
      const uri = `${fileSystem.cacheDirectoryUri}ImageManipulator/${randomUUID()}.jpg`;
      fileSystem.addFile(uri, buildJpegBytes(sourceUri));
      return { uri, ...getTargetSize(uprightSize) };
    },
  };
}
