import type { FileSystem } from '@/adapters/fileSystem';
import { StorageFullError } from './errors';

/** Passes when the platform does not report free space. */
export async function assertFreeSpace(
  fileSystem: FileSystem,
  requiredByteCount: number
): Promise<void> {
  const availableByteCount = await fileSystem.getAvailableByteCount();
  if (availableByteCount !== null && availableByteCount < requiredByteCount)
    throw new StorageFullError(requiredByteCount);
}
