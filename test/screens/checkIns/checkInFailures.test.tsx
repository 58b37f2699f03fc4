import { screen } from '@testing-library/react-native';
import {
  limitDatabaseSize,
  lockDatabase,
  unlockDatabase,
} from '@/test/support/databaseFaults';
import {
  enterText,
  openPlant,
  pressControl,
  renderApp,
} from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

// Longer than a database page, so the insert has to grow the file.
const LONG_NOTES = 'Wilting.'.repeat(2000);

let journal;

beforeEach(async () => {
  journal = await createTestJournal();
  await journal.addPlant();
  await renderApp(journal.adapters);
  await openPlant();
  await pressControl('Check in');
  await enterText('Notes', LONG_NOTES);
  await pressControl(/^Change stage, /);
  await pressControl(/^Flowering/, 'radio');
});

describe.each([
  ['a full disk', limitDatabaseSize, 'Not enough storage'],
  ['a locked database', lockDatabase, 'Your journal is busy'],
])('saving a check-in on %s', (_, applyFault, expectedTitle) => {
  let previousRecords;

  beforeEach(async () => {
    previousRecords = await journal.readRecords();
    await applyFault(journal.adapters.connection);
    await pressControl('Save check-in');
  });

  it('changes no record', async () => {
    expect(await journal.readRecords()).toEqual(previousRecords);
  });

  it('names the cause in a toast', () => {
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('keeps the typed text', () => {
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(LONG_NOTES);
  });
});

it('saves on a retry after the lock is released', async () => {
  await lockDatabase(journal.adapters.connection);
  await pressControl('Save check-in');
  await unlockDatabase(journal.adapters.connection);
  await pressControl('Save check-in');

  expect((await journal.readRecords()).checkIns).toHaveLength(1);
});

it('rolls the check-in back when its stage change fails', async () => {
  await journal.adapters.connection.executeScript(
    `CREATE TRIGGER rejectStageChange BEFORE INSERT ON stageChanges
     BEGIN SELECT RAISE(ABORT, 'insert rejected'); END`
  );
  await pressControl('Save check-in');

  expect(
    screen.getByText('Please try again. The cause was: insert rejected')
  ).toBeOnTheScreen();
  expect((await journal.readRecords()).checkIns).toEqual([]);
});
