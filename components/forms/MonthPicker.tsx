import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/tokens';
import {
  formatDate,
  getYear,
  listMonthStartDates,
  type IsoDate,
} from '@/utils/isoDate';
import { AppText } from '../ui/AppText';
import { CalendarCell } from './CalendarCell';
import { CalendarHeader } from './CalendarHeader';

interface MonthPickerProps {
  monthStartDate: IsoDate;
  maxDate: IsoDate;
  onSelect: (monthStartDate: IsoDate) => void;
}

export function MonthPicker({
  monthStartDate,
  maxDate,
  onSelect,
}: MonthPickerProps): ReactNode {
  const [year, setYear] = useState(getYear(monthStartDate));
  return (
    <View>
      <CalendarHeader
        unit="year"
        isNextDisabled={year >= getYear(maxDate)}
        onStep={offset => setYear(year + offset)}
      >
        <AppText variant="dialogTitle">{year}</AppText>
      </CalendarHeader>
      <View style={styles.grid}>
        {listMonthStartDates(year).map(date => (
          <View key={date} style={styles.month}>
            <CalendarCell
              text={formatDate(date, 'month')}
              label={formatDate(date, 'longMonthYear')}
              isSelected={date === monthStartDate}
              isDisabled={date > maxDate}
              onPress={() => onSelect(date)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '33.3%', padding: SPACING.md },
});
