import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

interface CardSegmentProps {
  position: 'top' | 'middle' | 'bottom';
  children?: ReactNode;
}

/** One part of a card whose rows belong to a virtualized list. */
export function CardSegment({
  position,
  children,
}: CardSegmentProps): ReactNode {
  const styles = useStyles(createStyles);
  return <View style={[styles.segment, styles[position]]}>{children}</View>;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    segment: {
      paddingHorizontal: SPACING.cardPadding,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border.default,
      backgroundColor: colors.background.card,
    },
    top: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    middle: { paddingTop: SPACING.cardGap },
    bottom: {
      height: RADIUS.card,
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
  });
