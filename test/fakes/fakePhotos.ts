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

/** Picks `selection`. Like the system picker, it leaves copies in the cache. */
export function createFakePhotoPicker(fileSystem) {
  const picker = {
    isGranted: true,
    selection: [],
    hasPermission: async () => picker.isGranted,
    requestPermission: async () => picker.isGranted,
    async pickPhotos(selectionLimit) {
      return picker.selection.slice(0, selectionLimit).map(photo => {
        const { width = 800, height = 600, exifDateTime = null } = photo;
        const uri = `${fileSystem.cacheDirectoryUri}ImagePicker/${randomUUID()}.jpg`;
        fileSystem.addFile(uri, Buffer.from(JSON.stringify({ width, height })));
        return { uri, exifDateTime };
      });
    },
  };
  return picker;
}

/** Encodes the files that `createFakePhotoPicker` writes. */
export function createFakeImageEncoder(fileSystem) {
  return {
    async encodeJpeg(sourceUri, { getTargetSize }) {
      const uprightSize = JSON.parse(
        Buffer.from(fileSystem.readFile(sourceUri)).toString()
      );
      const uri = `${fileSystem.cacheDirectoryUri}ImageManipulator/${randomUUID()}.jpg`;
      fileSystem.addFile(uri, buildJpegBytes(sourceUri));
      return { uri, ...getTargetSize(uprightSize) };
    },
  };
}
