import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { useHasElapsed } from '../layout/useHasElapsed';

// Most queries finish sooner, and a spinner that brief reads as a flicker.
const SPINNER_DELAY_MS = 300;

export function LoadingState(): ReactNode {
  const { colors } = useTheme();
  const isSpinnerVisible = useHasElapsed(SPINNER_DELAY_MS);

  return (
    <View style={styles.container}>
      {isSpinnerVisible && (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.primary.main}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
