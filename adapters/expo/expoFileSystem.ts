import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileSystem } from '../fileSystem';

export function createExpoFileSystem(): FileSystem {
  return {
    documentDirectoryUri: Paths.document.uri,
    cacheDirectoryUri: Paths.cache.uri,
    getAvailableByteCount: async () => Paths.availableDiskSpace,
    async createDirectory(directoryUri) {
      new Directory(directoryUri).create({
        intermediates: true,
        idempotent: true,
      });
    },
    async listDirectory(directoryUri) {
      const directory = new Directory(directoryUri);
      return directory.exists ? directory.list().map(entry => entry.name) : [];
    },
    async deleteDirectory(directoryUri) {
      const directory = new Directory(directoryUri);
      if (directory.exists) directory.delete();
    },
    async getFileSize(fileUri) {
      const file = new File(fileUri);
      return file.exists ? file.size : null;
    },
    getFileMd5: async fileUri => new File(fileUri).md5,
    getImageSource: fileUri => ({ uri: fileUri }),
    readBase64: fileUri => new File(fileUri).base64(),
    async writeBase64(fileUri, base64) {
      new File(fileUri).write(base64, { encoding: 'base64' });
    },
    async openReadHandle(fileUri, byteOffset = 0) {
      const handle = new File(fileUri).open(FileMode.ReadOnly);
      handle.offset = byteOffset;
      return {
        readBytes: async maxByteCount => handle.readBytes(maxByteCount),
        close: async () => handle.close(),
      };
    },
    async openWriteHandle(fileUri) {
      const file = new File(fileUri);
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        writeBytes: async bytes => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },
    copyFile: (sourceUri, destinationUri) =>
      new File(sourceUri).copy(new File(destinationUri)),
    moveFile: (sourceUri, destinationUri) =>
      new File(sourceUri).move(new File(destinationUri)),
    async deleteFile(fileUri) {
      const file = new File(fileUri);
      if (file.exists) file.delete();
    },
  };
}
