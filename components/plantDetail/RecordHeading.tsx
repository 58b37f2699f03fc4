import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useToday } from '@/contexts/TodayContext';
import { SPACING } from '@/theme/tokens';
import { formatRecentDate, type IsoDate } from '@/utils/isoDate';

interface RecordHeadingProps {
  title: string;
  date: IsoDate;
}

/** The first line of a check-in or harvest card. */
export function RecordHeading({ title, date }: RecordHeadingProps): ReactNode {
  const today = useToday();
  return (
    <View style={styles.row}>
      <AppText variant="listTitle">{title}</AppText>
      <AppText variant="caption">
        {formatRecentDate(date, today, 'weekdayDayMonth')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
