import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';
import { FONT_FAMILY } from '@/theme/typography';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

interface NoticeProps {
  message: string;
  tone?: ToneName;
  icon?: IconName;
}

/** An inline note that does not block the task. */
export function Notice({
  message,
  tone = 'amber',
  icon = 'information-circle',
}: NoticeProps): ReactNode {
  const { text, tint } = useTheme().colors.tone[tone];
  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon name={icon} size={18} color={text} />
      <AppText variant="chip" color={text} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, fontFamily: FONT_FAMILY.medium },
});
