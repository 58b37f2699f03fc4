import type { FileSystem } from '@/adapters/fileSystem';

/**
 * Returns an empty cache directory for a new export of `kind`. The previous
 * export is deleted only now, because an app that received it through the share
 * sheet can still be reading it after the sheet closes.
 */
export async function prepareExportDirectory(
  fileSystem: FileSystem,
  kind: 'csv' | 'backup'
): Promise<string> {
  const directoryUri = `${fileSystem.cacheDirectoryUri}exports/${kind}/`;
  await fileSystem.deleteDirectory(directoryUri);
  await fileSystem.createDirectory(directoryUri);
  return directoryUri;
}
