import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '@/theme/ThemeProvider';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';

/** Dims the screen and blocks its touches. Screen readers skip it. */
export function Backdrop({ onPress }: { onPress?: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.background.backdrop },
      ]}
    >
      <Pressable
        accessible={false}
        focusable={false}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
