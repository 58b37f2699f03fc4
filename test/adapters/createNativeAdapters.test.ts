import { Linking } from 'react-native';
import { createNativeAdapters } from '@/adapters/expo/createNativeAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock'
  )
);
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-sqlite', () => ({}));

it('takes appVersion from the Expo configuration', () => {
  expect(createNativeAdapters().appVersion).toBe('2.3.4');
});

it('reads the system time at each getNow call', () => {
  const { clock } = createNativeAdapters();

  jest.setSystemTime(new Date('2026-08-15T12:00Z'));

  expect(clock.getNow().toISOString()).toBe('2026-08-15T12:00:00.000Z');
});

it('opens the system settings of the app', async () => {
  await createNativeAdapters().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
