import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { useTheme } from '@/theme/ThemeProvider';
import {
  addMonthsToDate,
  formatDate,
  getMonthStartDate,
  type FirstWeekdayIndex,
  type IsoDate,
} from '@/utils/isoDate';
import { Chip } from '../ui/Chip';
import { CalendarCell } from './CalendarCell';
import { CalendarHeader } from './CalendarHeader';
import { MonthPicker } from './MonthPicker';
import { WeekdayRow } from './WeekdayRow';

interface CalendarCardProps {
  value: IsoDate;
  today: IsoDate;
  maxDate: IsoDate;
  firstWeekdayIndex: FirstWeekdayIndex;
  onSelect: (date: IsoDate) => void;
}

export function CalendarCard({
  value,
  today,
  maxDate,
  firstWeekdayIndex,
  onSelect,
}: CalendarCardProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [monthStartDate, setMonthStartDate] = useState(
    getMonthStartDate(value)
  );
  const [isPickingMonth, setIsPickingMonth] = useState(false);

  function handleMonthSelect(date: IsoDate): void {
    setMonthStartDate(date);
    setIsPickingMonth(false);
  }

  function renderDay({ date }: { date?: DateData }): ReactNode {
    if (!date) return null;
    return (
      <CalendarCell
        text={String(date.day)}
        label={formatDate(date.dateString)}
        isSelected={date.dateString === value}
        isToday={date.dateString === today}
        isDisabled={date.dateString > maxDate}
        onPress={() => onSelect(date.dateString)}
      />
    );
  }

  if (isPickingMonth) {
    return (
      <View style={styles.card}>
        <MonthPicker
          monthStartDate={monthStartDate}
          maxDate={maxDate}
          onSelect={handleMonthSelect}
        />
      </View>
    );
  }
  return (
    <View style={styles.card}>
      <CalendarHeader
        unit="month"
        isNextDisabled={monthStartDate >= getMonthStartDate(maxDate)}
        onStep={offset =>
          setMonthStartDate(addMonthsToDate(monthStartDate, offset))
        }
      >
        <Chip
          label={formatDate(monthStartDate, 'longMonthYear')}
          trailingIcon="chevron-down"
          onPress={() => setIsPickingMonth(true)}
        />
      </CalendarHeader>
      <Calendar
        // Calendar reads `theme` only when it mounts.
        key={String(isDark)}
        initialDate={monthStartDate}
        firstDay={firstWeekdayIndex}
        hideExtraDays
        customHeader={WeekdayRow}
        dayComponent={renderDay}
        theme={{
          calendarBackground: colors.background.card,

          weekVerticalMargin: 0,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Fits six weeks, so the arrows keep their position from month to month.
  card: { minHeight: 340 },
});
