import type { DocumentPicker, Sharing } from '@/adapters/documents';
import type { BrowserFileSystem } from './browserFileSystem';
import { chooseFiles } from './chooseFiles';

async function downloadFile(
  fileSystem: BrowserFileSystem,
  fileUri: string
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    fileSystem.readBlob(fileUri, 'application/octet-stream')
  );
  link.download = fileUri.slice(fileUri.lastIndexOf('/') + 1);
  link.click();
}

export function createBrowserSharing(
  fileSystem: BrowserFileSystem,
  isAvailable: boolean
): Sharing {
  return {
    isAvailable: async () => isAvailable,
    shareFile: fileUri => downloadFile(fileSystem, fileUri),
  };
}

export function createBrowserDocumentPicker(
  fileSystem: BrowserFileSystem
): DocumentPicker {
  return {
    async pickDocument() {
      const [file] = await chooseFiles({});
      if (!file) return null;
      return {
        uri: await fileSystem.addCachedBlob(file),
        name: file.name,
        byteCount: file.size,
      };
    },
    pickDirectory: async () => ({
      addFile: fileUri => downloadFile(fileSystem, fileUri),
    }),
  };
}
