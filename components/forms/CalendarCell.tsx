import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';
import { FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface CalendarCellProps {
  text: string;
  label: string;
  isSelected: boolean;
  isToday?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** One day or month of the calendar. */
export function CalendarCell({
  text,
  label,
  isSelected,
  isToday = false,
  isDisabled,
  onPress,
}: CalendarCellProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        isToday && { backgroundColor: colors.tone.navy.tint },
        isSelected && { backgroundColor: colors.primary.main },
      ]}
    >
      <AppText
        variant="bodyStrong"
        color={isSelected ? colors.primary.contrast : undefined}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
