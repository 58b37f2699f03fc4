import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

/** `fraction` is from 0 to 1. Nearby text gives the value to screen readers. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      alignSelf: 'stretch',
      height: 6,
      overflow: 'hidden',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border.default,
    },
    fill: {
      height: '100%',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primary.main,
    },
  });
