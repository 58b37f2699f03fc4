import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { formatPhotoLabel, type TimelinePhoto } from '@/domain/photoTimeline';
import { RADIUS, SPACING } from '@/theme/tokens';
import { formatDate } from '@/utils/isoDate';
import { PhotoImage } from './PhotoImage';
import { PhotoTag } from './PhotoTag';

export const COLUMN_COUNT = 3;
export const TILE_GAP = SPACING.xs;

/** One row of the timeline. Cells are keyed by column, so that the list recycles them. */
export function PhotoGridRow({
  photos,
}: {
  photos: readonly TimelinePhoto[];
}): ReactNode {
  return (
    <View style={styles.row}>
      {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => {
        const photo = photos[columnIndex];
        return (
          <View key={columnIndex} style={styles.cell}>
            {photo && <PhotoTile photo={photo} />}
          </View>
        );
      })}
    </View>
  );
}

function PhotoTile({ photo }: { photo: TimelinePhoto }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      label={formatPhotoLabel(photo)}
      onPress={() =>
        navigation.navigate('PhotoViewer', {
          plantId: photo.plantId,
          photoId: photo.id,
        })
      }
    >
      <PhotoImage uri={photo.uri} style={styles.image} />
      <PhotoTag
        label={formatDate(photo.date, 'dayMonth')}
        icon={photo.caption === '' ? undefined : 'chatbox-ellipses'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP },
  cell: { flex: 1 },
  image: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.control },
});
