import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function TagRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
