import { readFileSync } from 'node:fs';
import { expoImageEncoder } from '@/adapters/expo/expoImageEncoder';
import { expoPhotoPicker } from '@/adapters/expo/expoPhotoPicker';

// The libraries do not export these names. If an upgrade changed one, copies
// with GPS tags would stay in the cache without any error.
it.each([
  ['expo-image-picker/ios/MediaHandler.swift', expoPhotoPicker],
  [
    'expo-image-picker/android/src/main/java/expo/modules/imagepicker/ImagePickerConstants.kt',
    expoPhotoPicker,
  ],
  ['expo-image-manipulator/ios/ImageManipulatorUtils.swift', expoImageEncoder],
  [
    'expo-image-manipulator/android/src/main/java/expo/modules/imagemanipulator/FileUtils.kt',
    expoImageEncoder,
  ],
])('finds temporaryDirectoryName in %s', (sourcePath, adapter) => {
  expect(readFileSync(`node_modules/${sourcePath}`, 'utf8')).toContain(
    `"${adapter.temporaryDirectoryName}"`
  );
});
