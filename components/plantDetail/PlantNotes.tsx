import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

const COLLAPSED_LINE_COUNT = 3;
const COLLAPSED_CHARACTER_COUNT = 180;

export function PlantNotes({ notes }: { notes: string }): ReactNode {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    notes.length > COLLAPSED_CHARACTER_COUNT ||
    notes.split('\n').length > COLLAPSED_LINE_COUNT;

  if (!isLong) return <AppText>{notes}</AppText>;
  return (
    <Touchable
      label={notes}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.button}
    >
      <AppText numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {notes}
      </AppText>
      <AppText variant="chip" color={colors.tone.navy.text}>
        {isExpanded ? 'Show less' : 'Show more'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, gap: 2 },
});
