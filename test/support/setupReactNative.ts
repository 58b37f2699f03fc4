import { format } from 'node:util';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock')
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// Jest reports React Native's version as 1000.0.0. That fails the stack
// navigator's version check, so it imports the deprecated InteractionManager.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: (key, message) => {
    if (key !== 'interaction-manager-deprecated') console.warn(message);
  },
}));

// Jest has no layout: every list is 400 × 900 with rows 100 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

configure({ asyncUtilTimeout: 2000 });
notifyManager.setNotifyFunction(notifyObserver => act(notifyObserver));

let consoleMessages = [];

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  consoleMessages = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) =>
        consoleMessages.push(format(...values))
      );
  }
});

afterEach(() => {
  jest.clearAllTimers();
  if (consoleMessages.length > 0) {
    throw new Error(
      `console.error or console.warn was called:\n${consoleMessages.join('\n')}`
    );
  }
});
