import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity } from '@/theme/colors';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { ANIMATION_DURATION_MS, SPACING } from '@/theme/tokens';

interface ViewerBarProps {
  edge: 'top' | 'bottom';
  children: ReactNode;
}

/** A translucent bar over the viewer's photo, with its content in the safe area. */
export function ViewerBar({ edge, children }: ViewerBarProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const edgeStyle =
    edge === 'top'
      ? { top: 0, paddingTop: insets.top + SPACING.sm }
      : { bottom: 0, paddingBottom: insets.bottom + SPACING.xs };

  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      style={[styles.bar, edgeStyle]}
    >
      {children}
    </Animated.View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      left: 0,
      right: 0,
      zIndex: 1,
      gap: SPACING.sm,
      paddingTop: SPACING.md,
      paddingBottom: SPACING.sm,
      backgroundColor: applyOpacity(colors.background.page, 0.82),
    },
  });
