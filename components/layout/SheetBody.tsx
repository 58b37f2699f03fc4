import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { SheetFooter } from './SheetFooter';

interface SheetBodyProps {
  /** Buttons that stay visible below the scrolling `children`. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetBody({ footer, children }: SheetBodyProps): ReactNode {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <SheetFooter>{footer}</SheetFooter> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.cardGap,
    padding: SPACING.gutter,
    paddingTop: SPACING.xs,
  },
});
