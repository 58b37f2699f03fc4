import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlantThumbnail } from '@/components/plants/PlantThumbnail';
import { AppText } from '@/components/ui/AppText';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/contexts/TodayContext';
import { formatCare } from '@/domain/care';
import { isLastCheckInThisWeek } from '@/domain/checkInWeek';
import { getCultivarName, type PlantSummary } from '@/domain/plant';
import {
  findExclusionReason,
  type CareSource,
  type ExclusionReason,
} from '@/domain/quickCheckIn';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { formatRecentDate, type IsoDate } from '@/utils/isoDate';
import { joinWithCommas, joinWithDots } from '@/utils/text';

const EXCLUSION_TEXTS: Record<ExclusionReason, string> = {
  notStarted: 'Left out: not started yet',
  nothingToRepeat: 'Left out: no care to repeat',
};

function describePlant(
  plant: PlantSummary,
  careSource: CareSource,
  today: IsoDate
): string {
  const { lastCare, location } = plant;
  return joinWithDots(
    careSource === 'lastCare' && lastCare
      ? [formatCare(lastCare), formatRecentDate(lastCare.date, today)]
      : [getCultivarName(plant), location]
  );
}

interface BulkCheckInRowProps {
  plant: PlantSummary;
  careSource: CareSource;
  isChecked: boolean;
  onPress: () => void;
}

/** A checkbox, or for an excluded plant a plain row that gives the reason. */
export function BulkCheckInRow({
  plant,
  careSource,
  isChecked,
  onPress,
}: BulkCheckInRowProps): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const exclusionReason = findExclusionReason(plant, careSource, today);
  const description = describePlant(plant, careSource, today);
  const warning = exclusionReason
    ? EXCLUSION_TEXTS[exclusionReason]
    : isLastCheckInThisWeek(plant, today) && 'Already checked in this week';

  const content = (
    <>
      <PlantThumbnail plant={plant} size={48} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{plant.nickname}</AppText>
        <AppText variant="caption">{description}</AppText>
        {warning && (
          <AppText variant="captionStrong" color={colors.tone.amber.text}>
            {warning}
          </AppText>
        )}
      </View>
    </>
  );

  if (exclusionReason) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      label={joinWithCommas([plant.nickname, description, warning])}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <SelectionMark isSelected={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
