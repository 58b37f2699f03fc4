import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../device';

/** Below this API level, `AndroidHaptics.Confirm` rejects. */
const CONFIRM_MIN_API_LEVEL = 30;

const iosHaptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};

/**
 * Uses the system's touch feedback. On Android, `selectionAsync` instead runs
 * the vibrator for 50 ms, which is too long for consecutive slider steps.
 */
function createAndroidHaptics(apiLevel: number): Haptics {
  const successType =
    apiLevel >= CONFIRM_MIN_API_LEVEL
      ? AndroidHaptics.Confirm
      : AndroidHaptics.Virtual_Key;
  return {
    playSelection: () =>
      void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
    playSuccess: () => void performAndroidHapticsAsync(successType),
  };
}

export function createExpoHaptics(): Haptics {
  return Platform.OS === 'android'
    ? createAndroidHaptics(Platform.Version)
    : iosHaptics;
}
