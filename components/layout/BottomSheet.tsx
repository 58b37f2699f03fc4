import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';

const DRAG_ACTIVATION_DISTANCE = 10;
const DRAG_CLOSE_DISTANCE = 80;

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Takes all the available height, which a virtualized list needs. */
  isFullHeight?: boolean;
  /** Usually a `SheetBody`. */
  children: ReactNode;
}

/** Open while it is mounted. The constraints of `Overlay` apply to `children`. */
export function BottomSheet(props: BottomSheetProps): ReactNode {
  return (
    <Overlay onRequestClose={props.onClose}>
      <Backdrop onPress={props.onClose} />
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  isFullHeight = false,
  children,
}: BottomSheetProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));
  const heightStyle = isFullHeight ? styles.fullHeight : styles.contentHeight;

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(event => {
      dragOffset.set(Math.max(0, event.translationY));
    })
    .onEnd(event => {
      if (event.translationY > DRAG_CLOSE_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + SPACING.gutter }]}
    >
      <Animated.View
        entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
        style={heightStyle}
      >
        <Animated.View
          role="dialog"
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            heightStyle,
            { paddingBottom: insets.bottom },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <View style={styles.titles}>
                  <AppText
                    role="heading"
                    variant="dialogTitle"
                    numberOfLines={2}
                  >
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText variant="caption" numberOfLines={2}>
                      {subtitle}
                    </AppText>
                  ) : null}
                </View>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      flex: 1,
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    contentHeight: { flexShrink: 1 },
    fullHeight: { flex: 1 },
    panel: {
      borderTopLeftRadius: RADIUS.dialog,
      borderTopRightRadius: RADIUS.dialog,
      backgroundColor: colors.background.card,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: SPACING.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border.strong,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.gutter,
      paddingTop: SPACING.xs,
      paddingBottom: SPACING.sm,
    },
    titles: { flex: 1 },
  });
