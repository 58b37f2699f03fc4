import type { ReactNode } from 'react';
import { useTheme } from '@/theme/ThemeProvider';
import { Icon } from './Icon';

/** The visible state of a radio or checkbox row. */
export function SelectionMark({
  isSelected,
}: {
  isSelected: boolean;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isSelected ? colors.primary.main : colors.text.caption}
    />
  );
}
