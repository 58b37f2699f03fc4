import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ThemeColors } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import {
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type TextVariant,
} from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to the theme's color for `variant`. */
  color?: string;
}

const VARIANT_COLORS: Partial<Record<TextVariant, keyof ThemeColors['text']>> =
  {
    article: 'body',
    body: 'body',
    chip: 'body',
    captionStrong: 'body',
    caption: 'caption',
    label: 'caption',
  };

export function AppText({
  variant = 'body',
  color,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const textColor = color ?? colors.text[VARIANT_COLORS[variant] ?? 'title'];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: textColor }, style]}
      {...textProps}
    />
  );
}
