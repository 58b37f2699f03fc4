import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/tokens';

/** Lays chips out on as many lines as they need. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.wrappingRow}>{children}</View>;
}

interface ScrollingChipRowProps {
  /** The parent's horizontal padding, which the row scrolls under. */
  parentPadding?: number;
  children: ReactNode;
}

export function ScrollingChipRow({
  parentPadding = SPACING.gutter,
  children,
}: ScrollingChipRowProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={[
        styles.scrollContent,
        { paddingHorizontal: parentPadding },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { gap: SPACING.sm },
});
