import { screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

let adapters;

async function openSettings() {
  await renderApp(adapters);
  await pressControl('Settings', 'tab');
}

async function chooseDarkAppearance() {
  await pressControl('Appearance, Same as phone');
  await pressControl('Dark', 'radio');
}

beforeEach(async () => {
  ({ adapters } = await createTestJournal({ appVersion: '2.3.4' }));
  await openSettings();
});

describe('preferences', () => {
  it.each(['oz', 'Sun'])('keeps %s selected after a restart', async name => {
    await pressControl(name, 'radio');

    screen.unmount();
    await openSettings();

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('applies the dark appearance to the open screen', async () => {
    await chooseDarkAppearance();

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: '#f1f5f9',
    });
  });

  it('applies the dark appearance to the native root view', async () => {
    await chooseDarkAppearance();

    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#0b121e');
  });
});

describe('a preference that fails to save', () => {
  beforeEach(async () => {
    jest
      .spyOn(adapters.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));
    await pressControl('oz', 'radio');
  });

  it('shows the cause', () => {
    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  });

  it('keeps the previous value selected', () => {
    expect(screen.getByRole('radio', { name: 'g' })).toBeChecked();
  });
});

describe('About', () => {
  it.each([
    ['version', 'Version 2.3.4'],
    ['hobby disclaimer', /meant for hobby growing and personal records/],
    ['variability disclaimer', /vary with source, genetics, ripeness/],
    ['heat rating disclaimer', /not health or food-safety advice/],
    ['privacy promise', /stay on this phone unless you choose/],
    ['data credit', /Wind River Greens Plant Database .* CC BY 4\.0/],
  ])('shows the %s', async (_description, expectedText) => {
    await pressControl(/^About Ristra/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
