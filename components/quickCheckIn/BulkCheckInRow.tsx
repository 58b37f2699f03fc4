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
import { useStyles, useTheme, type Theme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { formatRecentDate } from '@/utils/isoDate';
import { joinWithCommas, joinWithDots } from '@/utils/text';

const EXCLUSION_TEXTS: Record<ExclusionReason, string> = {
  notStarted: 'Left out: not started yet',
  nothingToRepeat: 'Left out: no care to repeat',
};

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
  const styles = useStyles(createStyles);
  const today = useToday();
  const exclusionReason = findExclusionReason(plant, careSource, today);
  const repeatedCare = careSource === 'lastCare' ? plant.lastCare : null;
  const dateText =
    repeatedCare && `as on ${formatRecentDate(repeatedCare.date, today)}`;
  const description = repeatedCare
    ? formatCare(repeatedCare)
    : joinWithDots([getCultivarName(plant), plant.location]);
  const warning = exclusionReason
    ? EXCLUSION_TEXTS[exclusionReason]
    : isLastCheckInThisWeek(plant, today) && 'Already checked in this week';

  const content = (
    <>
      <PlantThumbnail plant={plant} size={48} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="rowTitle">{plant.nickname}</AppText>
          {dateText && <AppText variant="caption">{dateText}</AppText>}
        </View>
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
      label={joinWithCommas([plant.nickname, description, dateText, warning])}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <SelectionMark isSelected={isChecked} />
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingVertical: SPACING.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.border.default,
    },
    text: { flex: 1 },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: SPACING.sm,
    },
  });
