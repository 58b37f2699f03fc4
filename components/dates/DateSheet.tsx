import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CalendarCard } from '@/components/forms/CalendarCard';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { SheetBody } from '@/components/layout/SheetBody';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useToday } from '@/contexts/TodayContext';
import { getLatestAllowedDate } from '@/domain/fields';
import { getFirstWeekdayIndex } from '@/domain/preferences';
import { usePreferences } from '@/hooks/usePreferences';
import { SPACING } from '@/theme/tokens';
import { addDaysToDate, type IsoDate } from '@/utils/isoDate';

interface DateSheetProps {
  title: string;
  value: IsoDate;
  onSelect: (date: IsoDate) => void;
  onClose: () => void;
}

/**
 * Picks a date up to tomorrow. It has no lower limit, so that a date that is
 * too early gets a message with the reason.
 */
export function DateSheet({
  title,
  value,
  onSelect,
  onClose,
}: DateSheetProps): ReactNode {
  const today = useToday();
  const { weekStart } = usePreferences();

  function handleSelect(date: IsoDate): void {
    onClose();
    onSelect(date);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <SheetBody>
        <ChipRow>
          <Chip label="Today" onPress={() => handleSelect(today)} />
          <Chip
            label="Yesterday"
            onPress={() => handleSelect(addDaysToDate(today, -1))}
          />
        </ChipRow>
        <View style={styles.calendar}>
          <CalendarCard
            value={value}
            today={today}
            maxDate={getLatestAllowedDate(today)}
            firstWeekdayIndex={getFirstWeekdayIndex(weekStart)}
            onSelect={handleSelect}
          />
        </View>
      </SheetBody>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Seven 44 pt days need the full width of a 320 pt screen.
  calendar: { marginHorizontal: -SPACING.gutter },
});
