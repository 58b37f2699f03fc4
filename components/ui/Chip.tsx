import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme, type Theme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  isSelected?: boolean;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  trailingIcon,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const contentColor = isSelected ? colors.primary.contrast : colors.text.body;
  const isCheckable = role === 'radio' || role === 'checkbox';

  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          variant="chip"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && (
          <Icon name={trailingIcon} size={14} color={contentColor} />
        )}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    touchTarget: { maxWidth: '100%', paddingVertical: SPACING.xs },
    chip: {
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      paddingHorizontal: 13,
      borderWidth: 1,
      borderColor: colors.border.default,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.background.card,
    },
    selectedChip: {
      borderColor: colors.primary.main,
      backgroundColor: colors.primary.main,
    },
    label: { flexShrink: 1 },
  });
