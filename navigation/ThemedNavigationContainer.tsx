import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTheme } from '@/theme/ThemeProvider';

export function ThemedNavigationContainer({
  children,
}: PropsWithChildren): ReactNode {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary.main,
        background: colors.background.page,
        card: colors.background.card,
        text: colors.text.title,
        border: colors.border.default,
        notification: colors.danger.main,
      },
    }),
    [colors, isDark]
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      {children}
    </NavigationContainer>
  );
}
