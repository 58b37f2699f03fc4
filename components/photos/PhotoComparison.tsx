import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { formatDaysApart, type TimelinePhoto } from '@/domain/photoTimeline';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '@/theme/tokens';
import type { IsoDate } from '@/utils/isoDate';
import { ComparePane } from './ComparePane';
import { CompareSelector } from './CompareSelector';

interface PhotoComparisonProps {
  photos: readonly TimelinePhoto[];
  startDate: IsoDate;
}

/** Shows any two of `photos`, starting with the first and the latest. */
export function PhotoComparison({
  photos,
  startDate,
}: PhotoComparisonProps): ReactNode {
  const styles = useStyles(createStyles);
  const { width: windowWidth } = useWindowDimensions();
  const [isStacked, setIsStacked] = useState(false);
  const [firstIndex, setFirstIndex] = useState(0);
  const [secondIndex, setSecondIndex] = useState(
    Math.max(1, photos.length - 1)
  );
  const firstPhoto = photos[firstIndex];
  const secondPhoto = photos[secondIndex];

  if (!firstPhoto || !secondPhoto) {
    return (
      <EmptyState
        icon="images"
        title="Nothing to compare yet"
        message="Add two photos of this plant to see how it has grown."
      />
    );
  }
  return (
    <ScrollContent>
      <ChipRow>
        <Chip
          role="radio"
          label="Side by side"
          isSelected={!isStacked}
          onPress={() => setIsStacked(false)}
        />
        <Chip
          role="radio"
          label="Stacked"
          isSelected={isStacked}
          onPress={() => setIsStacked(true)}
        />
      </ChipRow>
      <View
        style={[
          styles.frame,
          // Taller side-by-side panes would crop most of each photo.
          isStacked ? styles.stackedFrame : { maxHeight: windowWidth },
        ]}
      >
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.panes,
            { flexDirection: isStacked ? 'column' : 'row' },
          ]}
        >
          <ComparePane photo={firstPhoto} startDate={startDate} />
          <ComparePane photo={secondPhoto} startDate={startDate} />
        </View>
        <View style={styles.interval}>
          <AppText variant="listTitle" style={styles.intervalText}>
            {formatDaysApart(firstPhoto.date, secondPhoto.date)}
          </AppText>
        </View>
      </View>
      <CompareSelector
        itemName={isStacked ? 'top photo' : 'left photo'}
        photos={photos}
        selectedIndex={firstIndex}
        selectedDate={firstPhoto.date}
        onSelect={setFirstIndex}
      />
      <CompareSelector
        itemName={isStacked ? 'bottom photo' : 'right photo'}
        photos={photos}
        selectedIndex={secondIndex}
        selectedDate={secondPhoto.date}
        onSelect={setSecondIndex}
      />
    </ScrollContent>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { flexGrow: 1, minHeight: 210, alignItems: 'center' },
    stackedFrame: { justifyContent: 'center' },
    panes: { gap: SPACING.xs },
    interval: {
      margin: SPACING.md,
      paddingHorizontal: SPACING.cardPadding,
      paddingVertical: 6,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.accent.main,
      boxShadow: SHADOW.thumb,
      pointerEvents: 'none',
    },
    intervalText: { color: colors.accent.contrast },
  });
