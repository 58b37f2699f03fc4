import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cultivar } from '@/domain/cultivar';
import { RADIUS } from '@/theme/tokens';
import { CultivarImage } from './CultivarImage';
import { getCultivarTint } from './cultivarTint';

interface CultivarThumbnailProps {
  cultivar: Cultivar | undefined;
  size: number;
}

export function CultivarThumbnail({
  cultivar,
  size,
}: CultivarThumbnailProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          backgroundColor: getCultivarTint(cultivar, 0.13),
        },
      ]}
    >
      <CultivarImage cultivar={cultivar} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 3, borderRadius: RADIUS.control },
});
