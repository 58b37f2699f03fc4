import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
} from 'expo-image-manipulator';
import type { ImageEncoder } from '../photos';

export const expoImageEncoder: ImageEncoder = {
  temporaryDirectoryName: 'ImageManipulator',
  async encodeJpeg(sourceUri, { quality, getTargetSize }) {
    const context = ImageManipulator.manipulate(sourceUri);
    let uprightImage: ImageRef | undefined;
    let resizedImage: ImageRef | undefined;
    try {
      uprightImage = await context.renderAsync();
      context.resize(
        getTargetSize({
          width: uprightImage.width,
          height: uprightImage.height,
        })
      );
      resizedImage = await context.renderAsync();
      const { uri, width, height } = await resizedImage.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      return { uri, width, height };
    } finally {
      // A decoded 50 MP photo holds 200 MB until it is released.
      resizedImage?.release();
      uprightImage?.release();
      context.release();
    }
  },
};
