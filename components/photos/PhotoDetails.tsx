import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { TimelinePhoto } from '@/domain/photoTimeline';
import { formatPlantDay } from '@/domain/plant';
import { SPACING } from '@/theme/tokens';
import { TYPOGRAPHY } from '@/theme/typography';
import { formatDate, type IsoDate } from '@/utils/isoDate';
import { DateHeading } from './DateHeading';

interface PhotoDetailsProps {
  photo: TimelinePhoto;
  startDate: IsoDate;
}

export function PhotoDetails({
  photo,
  startDate,
}: PhotoDetailsProps): ReactNode {
  const dateText = formatDate(photo.date);
  return (
    <View style={styles.details}>
      <DateHeading
        title={photo.takenAt === null ? `Added ${dateText}` : dateText}
        plantAge={formatPlantDay(startDate, photo.date)}
        plantId={photo.plantId}
        stageDate={photo.date}
      />
      {photo.caption !== '' && (
        <ScrollView key={photo.id} style={styles.caption}>
          <AppText>{photo.caption}</AppText>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter },
  // The half line shows that a longer caption scrolls.
  caption: { maxHeight: 3.5 * TYPOGRAPHY.body.lineHeight },
});
