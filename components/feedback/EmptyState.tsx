import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: ToneName;
  /** An illustration in place of `icon`, for a state that fills the screen. */
  picture?: ReactNode;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  picture,
  children,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {icon ? <IconCircle icon={icon} tone={tone} size={72} /> : picture}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={picture ? 'pageTitle' : 'dialogTitle'}
          style={styles.centered}
        >
          {title}
        </AppText>
        <AppText color={colors.text.caption} style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    padding: SPACING.lg,
  },
  text: { maxWidth: 300, gap: 6 },
  centered: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 248, gap: SPACING.cardGap },
});
