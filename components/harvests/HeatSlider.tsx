import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAdapters } from '@/contexts/ServicesContext';
import { MAX_HEAT_RATING } from '@/domain/harvest';
import { HEAT_GRADIENT } from '@/theme/colors';
import { useStyles, useTheme, type Theme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SHADOW } from '@/theme/tokens';
import { FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';
import { getHeatTone } from './heatTone';

const THUMB_SIZE = 34;
const STEP_DURATION_MS = 90;
// A vertical drag that starts on the slider scrolls the form instead.
const DRAG_ACTIVATION_DISTANCE = 6;
const RATINGS = Array.from(
  { length: MAX_HEAT_RATING + 1 },
  (_, rating) => rating
);

interface HeatSliderProps {
  value: number | null;
  onChange: (rating: number) => void;
}

export function HeatSlider({ value, onChange }: HeatSliderProps): ReactNode {
  const { haptics } = useAdapters();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [sliderWidth, setSliderWidth] = useState(THUMB_SIZE);
  const stepWidth = (sliderWidth - THUMB_SIZE) / MAX_HEAT_RATING;

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming((value ?? 0) * stepWidth, {
          duration: STEP_DURATION_MS,
        }),
      },
    ],
  }));

  function selectRating(requestedRating: number): void {
    const rating = Math.min(MAX_HEAT_RATING, Math.max(0, requestedRating));
    if (rating === value) return;
    haptics.playSelection();
    onChange(rating);
  }

  function handleTouch({ x }: { x: number }): void {
    selectRating(Math.round((x - THUMB_SIZE / 2) / stepWidth));
  }

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const offset = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectRating(value === null ? 0 : value + offset);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .onUpdate(handleTouch),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_ACTIVATION_DISTANCE)
      .onEnd(handleTouch)
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS maps `role="slider"` to no accessibility trait.
        accessibilityRole="adjustable"
        aria-label="Heat rating"
        aria-valuetext={
          value === null ? 'Not rated' : `${value} of ${MAX_HEAT_RATING}`
        }
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => setSliderWidth(event.nativeEvent.layout.width)}
      >
        <View style={styles.trackArea}>
          <LinearGradient
            colors={HEAT_GRADIENT}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.track}
          />
          {value !== null && (
            <Animated.View style={[styles.thumb, thumbStyle]}>
              <Icon
                name="flame"
                size={18}
                color={colors.tone[getHeatTone(value)].solid}
              />
            </Animated.View>
          )}
        </View>
        <View style={styles.scale}>
          {RATINGS.map(rating => (
            <View key={rating} style={styles.scaleMark}>
              <AppText
                variant={rating === value ? 'captionStrong' : 'caption'}
                maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
                style={styles.scaleLabel}
              >
                {rating}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    trackArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
    track: { height: 10, borderRadius: RADIUS.pill },
    thumb: {
      position: 'absolute',
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.onSolid,
      boxShadow: SHADOW.thumb,
    },
    scale: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingHorizontal: THUMB_SIZE / 2,
    },
    scaleMark: { width: 0, alignItems: 'center' },
    scaleLabel: { width: 24, textAlign: 'center' },
  });
