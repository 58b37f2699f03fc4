import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { ANIMATION_DURATION_MS, MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';
import { Touchable } from '../ui/Touchable';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch with a 44 pt touch target, which the platform switches lack. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactNode {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    track: {
      width: TRACK_WIDTH,
      padding: TRACK_PADDING,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border.strong,
    },
    checkedTrack: { backgroundColor: colors.primary.main },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.onSolid,
    },
  });
