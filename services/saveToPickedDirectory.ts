import type { DocumentPicker } from '@/adapters/documents';
import { classifyNativeError, FileExistsError } from './errors';

/** Copies the file to a directory that the grower picks. Returns false on cancel. */
export async function saveToPickedDirectory(
  documentPicker: DocumentPicker,
  fileUri: string
): Promise<boolean> {
  const directory = await documentPicker.pickDirectory();
  if (directory === null) return false;
  try {
    await directory.addFile(fileUri);
    return true;
  } catch (error) {
    throw String(error).includes('already exists')
      ? new FileExistsError(fileUri, { cause: error })
      : classifyNativeError(error);
  }
}
