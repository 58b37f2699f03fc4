import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

const FADE_SCROLL_RANGE = [60, 130];

export type ScrollHandler = (
  event: NativeSyntheticEvent<NativeScrollEvent>
) => void;

/** Returns the `scrollOffset` for `HeroToolbar` and the `onScroll` that updates it. */
export function useScrollOffset(): {
  scrollOffset: SharedValue<number>;
  handleScroll: ScrollHandler;
} {
  const scrollOffset = useSharedValue(0);
  return {
    scrollOffset,
    handleScroll: event => scrollOffset.set(event.nativeEvent.contentOffset.y),
  };
}

interface HeroToolbarProps {
  title: string;
  scrollOffset: SharedValue<number>;
  onBack: () => void;
  /** One `IconButton` at the end of the toolbar. */
  children?: ReactNode;
}

/** Buttons over a `HeroHeader`. A titled bar fades in as the picture scrolls out. */
export function HeroToolbar({
  title,
  scrollOffset,
  onBack,
  children,
}: HeroToolbarProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      FADE_SCROLL_RANGE,
      [0, 1],
      Extrapolation.CLAMP
    ),
  }));

  return (
    <View style={[styles.toolbar, { paddingTop: insets.top + SPACING.sm }]}>
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          styles.bar,
          { paddingTop: insets.top },
          fadeStyle,
        ]}
      >
        <AppText
          variant="listTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      </Animated.View>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    toolbar: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      zIndex: 1,
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingHorizontal: SPACING.gutter,
      paddingBottom: SPACING.sm,
      pointerEvents: 'box-none',
    },
    bar: {
      justifyContent: 'center',
      paddingHorizontal: SPACING.gutter + MIN_TOUCH_SIZE + SPACING.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.border.default,
      backgroundColor: colors.background.page,
      pointerEvents: 'none',
    },
    title: { textAlign: 'center' },
  });
