import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  /** Marks an action that opens another screen or a sheet. */
  hasChevron?: boolean;
}

/** A text action at the end of a section header. */
export function LinkButton({
  label,
  onPress,
  hasChevron = false,
}: LinkButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <AppText variant="chip" color={colors.tone.navy.text}>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-forward" size={13} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
});
