import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import type { DocumentPicker } from '../documents';

async function copyIntoDirectory(
  file: File,
  directory: Directory
): Promise<void> {
  // The URI of a child of an Android `content://` directory cannot be derived.
  const findEntry = (): File | Directory | undefined =>
    directory.list().find(entry => entry.name === file.name);

  // Checked first, so that the cleanup never deletes an earlier file.
  if (findEntry())
    throw new Error(`${file.name} already exists in the directory`);
  try {
    await file.copy(directory);
  } catch (error) {
    findEntry()?.delete();
    throw error;
  }
}

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument({ copyToCacheDirectory }) {
    // Some providers disable .json files under any narrower type.
    const result = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory,
    });
    const asset = result.assets?.[0];
    return asset
      ? { uri: asset.uri, name: asset.name, byteCount: asset.size ?? null }
      : null;
  },
  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return {
        addFile: fileUri => copyIntoDirectory(new File(fileUri), directory),
      };
    } catch (error) {
      if (String(error).includes('cancelled by the user')) return null;
      throw error;
    }
  },
};
