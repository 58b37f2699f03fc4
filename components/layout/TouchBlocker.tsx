import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasElapsed } from './useHasElapsed';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Blocks touches for a moment after it mounts. Give it a `key` that changes with
 * the content, so that a double tap cannot press a control that just appeared.
 */
export function TouchBlocker(): ReactNode {
  const isBlocking = !useHasElapsed(DOUBLE_TAP_INTERVAL_MS);

  return (
    isBlocking && (
      <View
        testID="touch-blocker"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
