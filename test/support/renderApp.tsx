import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/App';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function getTab(name) {
  return screen.getByRole(TAB_ROLE, { name });
}

/** Advances the fake timers and runs the promises and renders that follow. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Each render can mount another query, so one advance is not always enough. */
async function flushUpdates() {
  for (let passCount = 0; passCount < 4; passCount += 1) await advanceTime(20);
}

/** Mounts the whole app on `adapters`, usually those of `createTestJournal`. */
export async function renderApp(adapters) {
  render(<App adapters={adapters} />);
  await flushUpdates();
}

export async function pressElement(element) {
  await userEvent.press(element);
  await flushUpdates();
}

/** Presses the visible control that has the accessible `name` and `role`. */
export async function pressControl(name, role = 'button') {
  await pressElement(
    await screen.findByRole(role === 'tab' ? TAB_ROLE : role, { name })
  );
}

/** Replaces the text of the field that has `label`. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Opens Plant detail from the Plants list. */
export function openPlant(nickname = 'Big Red') {
  return pressControl(new RegExp(`^${nickname}, `));
}
