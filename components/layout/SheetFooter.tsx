import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

/** The bar that holds a sheet's buttons, below its scrolling content. */
export function SheetFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(createStyles);
  return <View style={styles.footer}>{children}</View>;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border.default,
    },
  });
