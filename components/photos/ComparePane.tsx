import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { formatPhotoLabel, type TimelinePhoto } from '@/domain/photoTimeline';
import { formatPlantDay } from '@/domain/plant';
import { RADIUS } from '@/theme/tokens';
import type { IsoDate } from '@/utils/isoDate';
import { PhotoImage } from './PhotoImage';
import { PhotoTag } from './PhotoTag';

const MAX_SCALE = 3;

interface ComparePaneProps {
  photo: TimelinePhoto;
  startDate: IsoDate;
}

/** Fills its frame with `photo`. A drag shows the cropped edges, and a pinch zooms. */
export function ComparePane({ photo, startDate }: ComparePaneProps): ReactNode {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const coverScale = Math.max(
    frame.width / photo.width,
    frame.height / photo.height
  );

  return (
    <View
      accessible
      role="img"
      aria-label={formatPhotoLabel(photo)}
      onLayout={event => setFrame(event.nativeEvent.layout)}
      style={styles.pane}
    >
      {/* The key resets the zoom for another photo or another frame. */}
      <ResumableZoom key={`${photo.id}:${frame.width}`} maxScale={MAX_SCALE}>
        <PhotoImage
          isFullResolution
          uri={photo.uri}
          style={{
            width: photo.width * coverScale,
            height: photo.height * coverScale,
          }}
        />
      </ResumableZoom>
      <PhotoTag label={formatPlantDay(startDate, photo.date)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.control },
});
