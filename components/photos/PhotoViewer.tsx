import { useEffect, useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { formatPhotoLabel, type TimelinePhoto } from '@/domain/photoTimeline';
import type { Plant } from '@/domain/plant';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { Filmstrip } from './Filmstrip';
import { PhotoActionBar } from './PhotoActionBar';
import { PhotoDetails } from './PhotoDetails';
import { PhotoGallery } from './PhotoGallery';
import { useActiveIndex } from './useActiveIndex';
import { ViewerBar } from './ViewerBar';

interface PhotoViewerProps {
  plant: Plant;
  photos: TimelinePhoto[];
  initialPhotoId: string;
  onClose: () => void;
}

export function PhotoViewer({
  plant,
  photos,
  initialPhotoId,
  onClose,
}: PhotoViewerProps): ReactNode {
  const [activeIndex, setActiveIndex] = useActiveIndex(photos, initialPhotoId);
  const [areBarsVisible, toggleBars] = useReducer(
    isVisible => !isVisible,
    true
  );
  const photo = photos[activeIndex];

  useEffect(() => {
    if (photos.length === 0) onClose();
  }, [photos.length, onClose]);

  if (!photo) return null;
  return (
    <>
      {areBarsVisible && (
        <ViewerBar edge="top">
          <View style={styles.header}>
            <IconButton icon="chevron-back" label="Back" onPress={onClose} />
            <View style={styles.titles}>
              <AppText
                role="heading"
                variant="listTitle"
                numberOfLines={1}
                style={styles.centered}
              >
                {plant.nickname}
              </AppText>
              <AppText
                variant="caption"
                style={styles.centered}
              >{`${activeIndex + 1} of ${photos.length}`}</AppText>
            </View>
          </View>
        </ViewerBar>
      )}
      <View
        accessible
        role="img"
        aria-label={formatPhotoLabel(photo)}
        onAccessibilityEscape={onClose}
        style={styles.gallery}
      >
        <PhotoGallery
          // A new order remounts, so that no frame shows the old index in the new list.
          key={photos.map(({ id }) => id).join()}
          photos={photos}
          activeIndex={activeIndex}
          onIndexChange={setActiveIndex}
          onTap={toggleBars}
          onDismiss={onClose}
        />
      </View>
      {areBarsVisible && (
        <ViewerBar edge="bottom">
          <PhotoDetails photo={photo} startDate={plant.startDate} />
          {photos.length > 1 && (
            <Filmstrip
              itemName="photo"
              photos={photos}
              selectedIndex={activeIndex}
              onSelect={setActiveIndex}
            />
          )}
          <PhotoActionBar photo={photo} />
        </ViewerBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
  },
  titles: {
    flex: 1,
    marginRight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
  },
  centered: { textAlign: 'center' },
});
