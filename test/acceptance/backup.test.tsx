import { screen } from '@testing-library/react-native';
import {
  createFilledJournal,
  readFixture,
  readJournalState,
} from '@/test/support/backups';
import { openPlant, pressControl, renderApp } from '@/test/support/renderApp';

async function deletePlant(nickname) {
  await openPlant(nickname);
  await pressControl('Plant menu');
  await pressControl('Delete');
  await pressControl('Delete');
}

it('check 10: a backup restores every record with its photos unchanged', async () => {
  const journal = await createFilledJournal({ photoCount: 4 });
  await journal.addPhoto(await journal.addPlant({ nickname: 'Sunny' }));
  const { records, photoContents } = await readJournalState(journal);
  const { documentPicker } = journal.adapters;
  await renderApp(journal.adapters);

  await pressControl('Settings', 'tab');
  await pressControl('Create backup');
  await pressControl('Save to a folder');

  await pressControl('Plants', 'tab');
  await deletePlant('Big Red');
  await deletePlant('Sunny');
  expect((await journal.readRecords()).plants).toEqual([]);

  documentPicker.selectedBytes = documentPicker.savedFiles[0].bytes;
  await pressControl('Settings', 'tab');
  await pressControl('Restore backup');
  expect(screen.getByText('2 plants, 1 check-in, 5 photos')).toBeVisible();
  await pressControl('Replace all');
  await pressControl('Replace');

  expect(screen.getByRole('button', { name: /^Sunny, / })).toBeVisible();
  expect(await readJournalState(journal)).toMatchObject({
    records,
    photoContents,
  });
});

it('check 11: a truncated backup is refused with the journal intact', async () => {
  const journal = await createFilledJournal();
  const initialState = await readJournalState(journal);
  journal.adapters.documentPicker.selectedBytes = readFixture(
    'backup-v1.json'
  ).subarray(0, -100);
  await renderApp(journal.adapters);

  await pressControl('Settings', 'tab');
  await pressControl('Restore backup');

  expect(screen.getByText('Backup is damaged')).toBeVisible();
  expect(await readJournalState(journal)).toEqual(initialState);
});
