import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '@/theme/tokens';
import { Touchable } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function TouchableCard({
  style,
  ...touchableProps
}: ComponentProps<typeof Touchable>): ReactNode {
  const styles = useStyles(createStyles);
  return <Touchable style={[styles.card, style]} {...touchableProps} />;
}

/** A row under a divider, which screen readers announce as one element. */
export function CardFooter(viewProps: ViewProps): ReactNode {
  const styles = useStyles(createStyles);
  return <View accessible style={styles.footer} {...viewProps} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      padding: SPACING.cardPadding,
      borderWidth: 1,
      borderColor: colors.border.default,
      borderRadius: RADIUS.card,
      backgroundColor: colors.background.card,
      boxShadow: SHADOW.card,
    },
    footer: {
      marginTop: SPACING.xs,
      paddingTop: SPACING.cardGap,
      borderTopWidth: 1,
      borderTopColor: colors.border.default,
    },
  });
