import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { SheetFooter } from './SheetFooter';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';

interface SheetBodyProps {
  /** Buttons that stay visible below the scrolling `children`. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetBody({ footer, children }: SheetBodyProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { contentProps, handleViewportLayout } = useFocusedFieldScroll(offset =>
    scrollViewRef.current?.scrollTo({ y: offset, animated: false })
  );

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        ref={scrollViewRef}
        onLayout={handleViewportLayout}
      >
        <View {...contentProps} style={styles.content}>
          {children}
        </View>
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
