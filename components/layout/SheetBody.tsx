import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

interface SheetBodyProps {
  /** Buttons that stay visible below the scrolling `children`. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetBody({ footer, children }: SheetBodyProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: {
      gap: SPACING.cardGap,
      padding: SPACING.gutter,
      paddingTop: SPACING.xs,
    },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border.default,
    },
  });
