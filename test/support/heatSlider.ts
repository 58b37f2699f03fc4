import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Sends a screen reader's action. The first one moves "Not rated" to 0. */
export async function adjustHeatSlider(actionName, repeatCount) {
  for (let index = 0; index < repeatCount; index += 1) {
    fireEvent(screen.getByLabelText('Heat rating'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await advanceTime();
  }
}
