import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUIDE_IMAGES } from '@/assets/guideImages';

interface GuideImageProps {
  /** An article id or a category. */
  imageName: string;
  description?: string;
}

/** Fills its parent with a bundled drawing. */
export function GuideImage({
  imageName,
  description,
}: GuideImageProps): ReactNode {
  return (
    <Image
      source={GUIDE_IMAGES[imageName]}
      accessible={description !== undefined}
      accessibilityLabel={description}
      contentFit="contain"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({ image: { flex: 1 } });
