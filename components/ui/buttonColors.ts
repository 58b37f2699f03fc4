import type { ThemeColors } from '@/theme/colors';

export type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'accent'
  | 'danger'
  | 'outline'
  | 'text'
  | 'dangerText';

interface ButtonColors {
  contentColor: string;
  backgroundColor?: string;
  borderColor?: string;
  borderWidth?: number;
}

export function getButtonColors(
  colors: ThemeColors,
  variant: ButtonVariant
): ButtonColors {
  switch (variant) {
    case 'primary':
    case 'accent':
    case 'danger':
      return {
        contentColor: colors[variant].contrast,
        backgroundColor: colors[variant].main,
      };
    case 'secondary':
      return {
        contentColor: colors.tone.navy.text,
        backgroundColor: colors.tone.navy.tint,
      };
    case 'outline':
      return {
        contentColor: colors.tone.navy.text,
        backgroundColor: colors.background.card,
        borderColor: colors.border.default,
        borderWidth: 1,
      };
    case 'text':
      return { contentColor: colors.tone.navy.text };
    case 'dangerText':
      return { contentColor: colors.tone.red.text };
  }
}
