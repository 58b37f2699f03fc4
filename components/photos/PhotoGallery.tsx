import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import type { TimelinePhoto } from '@/domain/photoTimeline';
import { SPACING } from '@/theme/tokens';
import { PhotoImage } from './PhotoImage';

// A double tap zooms to this scale. Above it a 2048 px photo has no more detail.
const MAX_SCALE = 4;
// The active photo and its neighbors, each of which decodes to as much as 16 MB.
const MOUNTED_PHOTO_COUNT = 3;
const DISMISS_DISTANCE = 90;

interface PhotoGalleryProps {
  photos: TimelinePhoto[];
  activeIndex: number;
  onIndexChange: (index: number) => void;
  onTap: () => void;
  /** Called once, when the photo is dragged down and released. */
  onDismiss: () => void;
}

function GalleryPhoto({ photo }: { photo: TimelinePhoto }): ReactNode {
  const frame = useSafeAreaFrame();
  return (
    <PhotoImage
      isFullResolution
      uri={photo.uri}
      style={fitContainer(photo.width / photo.height, frame)}
    />
  );
}

function renderPhoto(photo: TimelinePhoto): ReactElement {
  return <GalleryPhoto photo={photo} />;
}

/** A full-screen pager with pinch and double-tap zoom that follows `activeIndex`. */
export function PhotoGallery({
  photos,
  activeIndex,
  onIndexChange,
  onTap,
  onDismiss,
}: PhotoGalleryProps): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndexRef = useRef(activeIndex);
  const isDismissed = useSharedValue(false);

  useEffect(() => {
    // Echoing a swipe's own index would interrupt the swipe that follows it.
    if (galleryIndexRef.current === activeIndex) return;
    galleryIndexRef.current = activeIndex;
    galleryRef.current?.setIndex(activeIndex);
  }, [activeIndex]);

  function handleIndexChange(index: number): void {
    // `Gallery` also reports an unchanged index, which can arrive after a reorder.
    if (index === galleryIndexRef.current) return;
    galleryIndexRef.current = index;
    onIndexChange(index);
  }

  // `Gallery` repeats this call for each frame of the return animation.
  const handleVerticalPull = useCallback(
    ({ released, translateY }: VerticalPullOptions) => {
      'worklet';
      if (!released || translateY < DISMISS_DISTANCE || isDismissed.get())
        return;
      isDismissed.set(true);
      scheduleOnRN(onDismiss);
    },
    [isDismissed, onDismiss]
  );

  return (
    <Gallery
      ref={galleryRef}
      data={photos}
      renderItem={renderPhoto}
      keyExtractor={photo => photo.id}
      initialIndex={activeIndex}
      windowSize={MOUNTED_PHOTO_COUNT}
      maxScale={MAX_SCALE}
      gap={SPACING.gutter}
      tapOnEdgeToItem={false}
      onIndexChange={handleIndexChange}
      onTap={onTap}
      onVerticalPull={handleVerticalPull}
    />
  );
}
