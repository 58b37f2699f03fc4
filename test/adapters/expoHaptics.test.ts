import {
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import { createExpoHaptics } from '@/adapters/expo/expoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

function createHapticsOn(platform, version) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createExpoHaptics();
}

it('plays selection feedback on iOS', () => {
  createHapticsOn('ios', '26.0').playSelection();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('plays the success notification on iOS', () => {
  createHapticsOn('ios', '26.0').playSuccess();

  expect(notificationAsync).toHaveBeenLastCalledWith('success');
});

it.each([
  ['playSelection', 24, 'clock-tick'],
  ['playSuccess', 29, 'virtual-key'],
  ['playSuccess', 30, 'confirm'],
])(
  '%s on Android API level %d performs %s',
  (method, apiLevel, expectedType) => {
    createHapticsOn('android', apiLevel)[method]();

    expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith(expectedType);
  }
);
