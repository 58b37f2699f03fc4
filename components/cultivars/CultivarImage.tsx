import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CULTIVAR_IMAGES } from '@/assets/cultivarImages';
import type { Cultivar } from '@/domain/cultivar';
import { SeedlingDrawing } from './SeedlingDrawing';

/** Fills its parent with the cultivar's illustration, or without one a seedling. */
export function CultivarImage({
  cultivar,
}: {
  cultivar: Cultivar | undefined;
}): ReactNode {
  if (!cultivar) return <SeedlingDrawing />;
  return (
    <Image
      source={CULTIVAR_IMAGES[cultivar.imageAsset]}
      accessibilityLabel={`Illustration of ${cultivar.name} pods`}
      contentFit="contain"
      recyclingKey={cultivar.id}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({ image: { width: '100%', height: '100%' } });
