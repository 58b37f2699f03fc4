import type { DocumentPicker } from '@/adapters/documents';
import { classifyNativeError } from './errors';

export type SaveResult = 'saved' | 'cancelled' | 'nameExists';

/** Copies the file at `fileUri` to a directory that the grower picks. */
export async function saveToDirectory(
  documentPicker: DocumentPicker,
  fileUri: string
): Promise<SaveResult> {
  const directory = await documentPicker.pickDirectory();
  if (directory === null) return 'cancelled';
  try {
    await directory.addFile(fileUri);
    return 'saved';
  } catch (error) {
    if (String(error).includes('already exists')) return 'nameExists';
    throw classifyNativeError(error);
  }
}
