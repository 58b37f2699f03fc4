import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let adapters;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  ({ adapters } = await createTestJournal());
  adapters.clock.now = new Date(2026, 7, 15, 23, 59);
  await renderApp(adapters);
  adapters.clock.now = new Date(2026, 7, 16);
});

it('reads the date again at midnight', async () => {
  await advanceTime(60_000);

  expect(screen.getByText('Sunday 16 August')).toBeOnTheScreen();
});

it('reads the date again when the app returns to the foreground', async () => {
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls)
      listener('active');
  });

  expect(screen.getByText('Sunday 16 August')).toBeOnTheScreen();
});
