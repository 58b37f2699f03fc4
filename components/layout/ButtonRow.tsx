import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/theme/tokens';

const MIN_BUTTON_WIDTH = 122;

/** Gives buttons equal widths, and stacks them when their labels would not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? <View style={cellStyle}>{child}</View> : null
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
