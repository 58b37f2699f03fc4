import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

/** The bar that holds a screen's main actions, above the bottom inset. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: insets.bottom + SPACING.cardGap },
      ]}
    >
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    footer: {
      gap: SPACING.sm,
      paddingTop: SPACING.cardGap,
      paddingHorizontal: SPACING.gutter,
      borderTopWidth: 1,
      borderTopColor: colors.border.default,
      backgroundColor: colors.background.card,
    },
  });
