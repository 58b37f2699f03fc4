import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }): ReactNode {
  const errorColor = useTheme().colors.tone.red.text;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color={errorColor} />
      <AppText
        variant="captionStrong"
        color={errorColor}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  message: { flex: 1 },
});
