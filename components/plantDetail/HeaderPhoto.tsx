import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { applyOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

/** A photo with a gradient at the top that keeps the status bar readable. */
export function HeaderPhoto({ uri }: { uri: string }): ReactNode {
  const pageColor = useTheme().colors.background.page;
  const insets = useSafeAreaInsets();
  return (
    <>
      <PhotoImage isFullResolution uri={uri} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[applyOpacity(pageColor, 0.85), applyOpacity(pageColor, 0)]}
        style={{ height: insets.top * 2 }}
      />
    </>
  );
}
