import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { formatPhotoLabel, type TimelinePhoto } from '@/domain/photoTimeline';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';
import { PhotoImage } from './PhotoImage';

const ITEM_SIZE = 52;

interface FilmstripProps {
  /** Completes the labels of the two buttons, as in "Next left photo". */
  itemName: string;
  photos: readonly TimelinePhoto[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Selects a photo by its thumbnail, or with the Previous and Next buttons. */
export function Filmstrip({
  itemName,
  photos,
  selectedIndex,
  onSelect,
}: FilmstripProps): ReactNode {
  const styles = useStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<TimelinePhoto>>(null);
  const [initialIndex] = useState(selectedIndex);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded) return;
    const itemCenter = (selectedIndex + 0.5) * ITEM_SIZE;
    list.scrollToOffset({
      offset: Math.max(0, itemCenter - list.getWindowSize().width / 2),
      animated: !isMotionReduced,
    });
  }, [selectedIndex, isLoaded, isMotionReduced]);

  return (
    <View style={styles.filmstrip}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${itemName}`}
        variant="text"
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <View
        role="radiogroup"
        aria-label={`Choose the ${itemName}`}
        style={styles.list}
      >
        <FlashList
          ref={listRef}
          horizontal
          data={photos}
          keyExtractor={photo => photo.id}
          initialScrollIndex={initialIndex}
          drawDistance={ITEM_SIZE}
          maintainVisibleContentPosition={{ disabled: true }}
          showsHorizontalScrollIndicator={false}
          onLoad={() => setIsLoaded(true)}
          renderItem={({ item: photo, index }) => (
            <Touchable
              role="radio"
              label={formatPhotoLabel(photo)}
              aria-checked={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={[
                styles.item,
                index === selectedIndex && styles.selectedItem,
              ]}
            >
              <PhotoImage uri={photo.uri} style={styles.thumbnail} />
            </Touchable>
          )}
        />
      </View>
      <IconButton
        icon="chevron-forward"
        label={`Next ${itemName}`}
        variant="text"
        isDisabled={selectedIndex === photos.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    filmstrip: { flexDirection: 'row', alignItems: 'center' },
    list: { flex: 1, height: ITEM_SIZE },
    item: {
      width: ITEM_SIZE,
      height: ITEM_SIZE,
      padding: 1,
      borderWidth: 2,
      borderColor: 'transparent',
      borderRadius: RADIUS.tag + 3,
    },
    selectedItem: { borderColor: colors.text.title },
    thumbnail: { flex: 1, borderRadius: RADIUS.tag },
  });
