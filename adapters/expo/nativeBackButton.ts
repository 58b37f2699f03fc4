import { BackHandler } from 'react-native';
import type { BackButton } from '../device';

export const nativeBackButton: BackButton = {
  addListener(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      }
    );
    return () => subscription.remove();
  },
};
