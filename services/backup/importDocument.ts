import type { PickedDocument } from '@/adapters/documents';
import type { FileSystem } from '@/adapters/fileSystem';
import { assertFreeSpace } from '../freeSpace';
import { BackupReadError } from './backupErrors';
import { throwReadError } from './readBackupFile';

const IOS_PICKER_DIRECTORY_PATTERN = /^file:.*\/tmp\/[^/]+-Inbox\//;

/** Any other URI is treated as the grower's original, which is only read. */
function isPickerCopy(fileSystem: FileSystem, uri: string): boolean {
  return (
    uri.startsWith(fileSystem.cacheDirectoryUri) ||
    IOS_PICKER_DIRECTORY_PATTERN.test(uri)
  );
}

/**
 * Puts a private copy of the picked document at `destinationUri`, and checks
 * that its decoded photos will fit too. Returns the size of the copy.
 */
export async function importDocument(
  fileSystem: FileSystem,
  { uri, byteCount }: PickedDocument,
  destinationUri: string
): Promise<number> {
  const minByteCount = byteCount ?? 1;
  const decodedByteCount = Math.ceil((minByteCount * 3) / 4);

  if (isPickerCopy(fileSystem, uri)) {
    await fileSystem.moveFile(uri, destinationUri).catch(throwReadError);
    await assertFreeSpace(fileSystem, decodedByteCount);
  } else {
    await assertFreeSpace(fileSystem, minByteCount + decodedByteCount);
    await fileSystem.copyFile(uri, destinationUri).catch(throwReadError);
  }

  // An Android provider that streams through a pipe copies as 0 bytes, with no error.
  const copiedByteCount = (await fileSystem.getFileSize(destinationUri)) ?? 0;
  if (copiedByteCount < minByteCount) {
    throw new BackupReadError(
      `copied ${copiedByteCount} bytes, but the picked byteCount is ${byteCount}`
    );
  }
  return copiedByteCount;
}
