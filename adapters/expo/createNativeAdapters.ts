import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';
import type { Adapters } from '../adapters';
import { expoDocumentPicker } from './expoDocumentPicker';
import { createExpoFileSystem } from './expoFileSystem';
import { createExpoHaptics } from './expoHaptics';
import { expoImageEncoder } from './expoImageEncoder';
import { expoPhotoPicker } from './expoPhotoPicker';
import { expoSharing } from './expoSharing';
import { openExpoSqlConnection } from './expoSqlConnection';
import { nativeBackButton } from './nativeBackButton';

export function createNativeAdapters(): Adapters {
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    backButton: nativeBackButton,
    clock: { getNow: () => new Date() },
    documentPicker: expoDocumentPicker,
    fileSystem: createExpoFileSystem(),
    haptics: createExpoHaptics(),
    imageEncoder: expoImageEncoder,
    keyValueStorage: AsyncStorage,
    photoPicker: expoPhotoPicker,
    sharing: expoSharing,
    createUuid: randomUUID,
    openSqlConnection: openExpoSqlConnection,
    openSystemSettings: openSettings,
    setNativeAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance
      ),
  };
}
