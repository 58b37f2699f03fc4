import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { Card } from './Card';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

export function SectionCard({
  children,
  ...headerProps
}: PropsWithChildren<SectionHeaderProps>): ReactNode {
  return (
    <Card style={styles.card}>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  content: { gap: SPACING.sm },
});
