import type { ViewStyle } from 'react-native';
import type { ThemeColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

interface InputState {
  isInvalid: boolean;
  isFocused?: boolean;
}

function getBorderColor(
  colors: ThemeColors,
  { isInvalid, isFocused }: InputState
): string {
  if (isInvalid) return colors.danger.main;
  return isFocused ? colors.primary.main : colors.border.default;
}

/** Returns the bordered box that text and select fields share. */
export function getInputFrameStyle(
  colors: ThemeColors,
  state: InputState
): ViewStyle {
  return {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: getBorderColor(colors, state),
    borderRadius: RADIUS.control,
    backgroundColor: colors.background.card,
  };
}
