import { BackHandler, DeviceEventEmitter } from 'react-native';
import { nativeBackButton } from '@/adapters/expo/nativeBackButton';

// BackHandler does nothing on iOS, so both presets load Android's.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android.js')
);

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
const firstListener = jest.fn();
const latestListener = jest.fn();
let removeFirstListener;
let removeLatestListener;

beforeEach(() => {
  jest.clearAllMocks();
  removeFirstListener = nativeBackButton.addListener(firstListener);
  removeLatestListener = nativeBackButton.addListener(latestListener);
});

afterEach(() => {
  removeFirstListener();
  removeLatestListener();
});

it('calls only the latest listener', () => {
  DeviceEventEmitter.emit('hardwareBackPress');

  expect(latestListener).toHaveBeenCalledTimes(1);
  expect(firstListener).not.toHaveBeenCalled();
});

it('calls the previous listener after the latest is removed', () => {
  removeLatestListener();

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(firstListener).toHaveBeenCalledTimes(1);
});

it('leaves the press to the system after all listeners are removed', () => {
  removeFirstListener();
  removeLatestListener();

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(exitApp).toHaveBeenCalledTimes(1);
});
