import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import type { DocumentPicker } from '../documents';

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
      return { addFile: fileUri => new File(fileUri).copy(directory) };
    } catch (error) {
      if (String(error).includes('cancelled by the user')) return null;
      throw error;
    }
  },
};
