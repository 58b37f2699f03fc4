import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useTheme } from '@/theme/ThemeProvider';

/** Applies the theme to the system bars and the native root view. */
export function SystemAppearance(): ReactNode {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background.page);
  }, [colors]);

  const contentStyle = isDark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
