import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StageBadge } from '@/components/stages/StageBadge';
import { AppText } from '@/components/ui/AppText';
import { findStageOnDate } from '@/domain/stage';
import { useStageHistory } from '@/hooks/useStages';
import { SPACING } from '@/theme/tokens';
import type { IsoDate } from '@/utils/isoDate';

interface DateHeadingProps {
  title: string;
  plantAge: string;
  plantId: string;
  stageDate: IsoDate;
}

/** A date or a week, with the plant's age and its stage on `stageDate`. */
export function DateHeading({
  title,
  plantAge,
  plantId,
  stageDate,
}: DateHeadingProps): ReactNode {
  const { data: history = [] } = useStageHistory(plantId);
  const stage = findStageOnDate(history, stageDate);

  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <AppText role="heading" variant="listTitle">
          {title}
        </AppText>
        <AppText variant="caption">{plantAge}</AppText>
      </View>
      {stage !== null && <StageBadge stage={stage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
