import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';
import type { FirstWeekdayIndex } from '@/utils/isoDate';
import { AppText } from '../ui/AppText';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** The `customHeader` of Calendar, which passes `firstDay`. */
export function WeekdayRow({
  firstDay,
}: {
  firstDay: FirstWeekdayIndex;
}): ReactNode {
  const names = [
    ...WEEKDAY_NAMES.slice(firstDay),
    ...WEEKDAY_NAMES.slice(0, firstDay),
  ];
  return (
    <View aria-hidden style={styles.row}>
      {names.map(name => (
        <AppText
          key={name}
          variant="label"
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACING.sm },
  name: { flex: 1, textAlign: 'center' },
});
