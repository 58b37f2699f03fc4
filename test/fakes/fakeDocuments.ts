import { basename } from 'node:path';

/** Records each shared file in `sharedFiles`. */
export function createFakeSharing(fileSystem) {
  const sharing = {
    isEnabled: true,
    sharedFiles: [],
    isAvailable: async () => sharing.isEnabled,
    async shareFile(fileUri, fileType) {
      sharing.sharedFiles.push({
        name: basename(fileUri),
        bytes: fileSystem.readFile(fileUri),
        ...fileType,
      });
    },
  };
  return sharing;
}

/** Picks `selectedBytes` as Android does, and records copies in `savedFiles`. */
export function createFakeDocumentPicker(fileSystem) {
  const picker = {
    selectedBytes: null,
    savedFiles: [],
    async pickDocument({ copyToCacheDirectory }) {
      if (picker.selectedBytes === null) return null;
      const uri = copyToCacheDirectory
        ? `${fileSystem.cacheDirectoryUri}DocumentPicker/backup.json`
        : 'content://documents/backup.json';
      fileSystem.addFile(uri, picker.selectedBytes);
      return {
        uri,
        name: 'backup.json',
        byteCount: picker.selectedBytes.length,
      };
    },
    pickDirectory: async () => ({
      async addFile(fileUri) {
        picker.savedFiles.push({
          name: basename(fileUri),
          bytes: fileSystem.readFile(fileUri),
        });
      },
    }),
  };
  return picker;
}
