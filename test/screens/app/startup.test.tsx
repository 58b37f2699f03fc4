import { screen } from '@testing-library/react-native';
import {
  enterText,
  getTab,
  pressControl,
  renderApp,
} from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

it('opens on the Plants tab', async () => {
  const { adapters } = await createTestJournal();

  await renderApp(adapters);

  expect(getTab('Plants')).toBeSelected();
});

it.each(['Library', 'Guides', 'Settings'])(
  'opens the %s tab',
  async tabName => {
    const { adapters } = await createTestJournal();
    await renderApp(adapters);

    await pressControl(tabName, 'tab');

    expect(screen.getByRole('heading', { name: tabName })).toBeOnTheScreen();
  }
);

describe('with a database from a newer version', () => {
  let journal;

  beforeEach(async () => {
    journal = await createTestJournal();
    await journal.addPlant();
    await journal.adapters.connection.executeScript(
      'PRAGMA user_version = 999'
    );
    await renderApp(journal.adapters);
  });

  it('shows the startup error screen', () => {
    expect(
      screen.getByText(
        'Journal saved by a newer version. Update Ristra to open it.'
      )
    ).toBeOnTheScreen();
  });

  it('keeps the stored records', async () => {
    expect((await journal.readRecords()).plants).toHaveLength(1);
  });
});

it('opens the journal on Retry after the database failed to open', async () => {
  const { adapters } = await createTestJournal();
  jest
    .spyOn(adapters, 'openSqlConnection')
    .mockRejectedValueOnce(new Error('unable to open database file'));
  await renderApp(adapters);

  await pressControl('Retry');

  expect(getTab('Plants')).toBeSelected();
});

it('lists a saved plant after the app is mounted again', async () => {
  const { adapters } = await createTestJournal();
  await renderApp(adapters);
  await pressControl('Add plant');
  await enterText('Cultivar', 'jalapeno');
  await pressControl('Save plant');
  screen.unmount();

  await renderApp(adapters);

  expect(screen.getByRole('button', { name: /^Jalapeño, / })).toBeOnTheScreen();
});

it('passes the stored appearance to system views', async () => {
  const { adapters, services } = await createTestJournal();
  await services.preferences.updatePreferences({ appearance: 'dark' });

  await renderApp(adapters);

  expect(adapters.setNativeAppearance).toHaveBeenLastCalledWith('dark');
});
