import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToneName } from '@/theme/colors';
import { useStyles, useTheme, type Theme } from '@/theme/ThemeProvider';
import { ANIMATION_DURATION_MS, RADIUS, SHADOW, SPACING } from '@/theme/tokens';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

// The toast clears the header, so that Back stays within reach.
const HEADER_HEIGHT = 66;

export interface ToastMessage {
  status: 'success' | 'warning' | 'error';
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

const STATUS_ICONS: Record<
  ToastMessage['status'],
  { icon: IconName; tone: ToneName }
> = {
  success: { icon: 'checkmark', tone: 'green' },
  warning: { icon: 'warning', tone: 'amber' },
  error: { icon: 'alert', tone: 'red' },
};

interface ToastProps {
  message: ToastMessage;
  onDismiss: () => void;
}

export function Toast({ message, onDismiss }: ToastProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { status, title, detail, action } = message;
  const borderColor = useTheme().colors.tone[STATUS_ICONS[status].tone].solid;

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
      style={[styles.toast, { top: insets.top + HEADER_HEIGHT, borderColor }]}
    >
      <View accessible role="alert" style={styles.message}>
        <ListRow {...STATUS_ICONS[status]} title={title} subtitle={detail} />
      </View>
      {action && (
        <Button
          isCompact
          variant="secondary"
          label={action.label}
          onPress={handleActionPress}
        />
      )}
      <IconButton
        icon="close"
        label="Dismiss message"
        variant="text"
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: SPACING.md,
      right: SPACING.md,
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: SPACING.cardPadding,
      paddingLeft: SPACING.md,
      borderWidth: 1,
      borderRadius: RADIUS.card,
      backgroundColor: colors.background.card,
      boxShadow: SHADOW.floating,
    },
    message: { flex: 1, marginRight: SPACING.xs },
  });
