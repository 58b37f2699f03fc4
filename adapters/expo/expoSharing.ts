import { isAvailableAsync, shareAsync } from 'expo-sharing';
import type { Sharing } from '../documents';

export const expoSharing: Sharing = {
  isAvailable: () => isAvailableAsync(),
  shareFile: (fileUri, { mimeType, uti }) =>
    shareAsync(fileUri, { mimeType, UTI: uti }),
};
