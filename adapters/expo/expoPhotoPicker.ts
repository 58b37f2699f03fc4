import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker } from '../photos';

export const expoPhotoPicker: PhotoPicker = {
  temporaryDirectoryName: 'ImagePicker',
  async hasPermission() {
    const permission = await ImagePicker.getMediaLibraryPermissionsAsync();
    return permission.granted;
  },
  async requestPermission() {
    const permission = await ImagePicker.requestMediaLibraryPermissionsAsync();
    return permission.granted;
  },
  async pickPhotos(selectionLimit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit,
      exif: true,
      // With these two, the picker copies each file without decoding it.
      quality: 1,
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (result.assets ?? []).map(asset => ({
      uri: asset.uri,
      exifDateTime: asset.exif?.DateTimeOriginal ?? null,
    }));
  },
};
