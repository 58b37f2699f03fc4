import { act, screen } from '@testing-library/react-native';
import {
  createFilledJournal,
  getExpectedState,
  loadBackupDocument,
  readFixture,
  readJournalState,
} from '@/test/support/backups';
import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;

beforeEach(async () => {
  journal = await createFilledJournal({ photoCount: 5 });
});

async function renderWithPickedFixture() {
  journal.adapters.documentPicker.selectedBytes = readFixture('backup-v1.json');
  await renderApp(journal.adapters);
}

async function startRestore() {
  await renderWithPickedFixture();
  await pressControl('Settings', 'tab');
  await pressControl('Restore backup');
}

async function confirmRestore() {
  await pressControl('Replace all');
  await pressControl('Replace');
}

it('compares an older backup with the journal on the phone', async () => {
  await startRestore();

  expect(screen.getByText(/^Made 1[23] Aug 2026/)).toBeVisible();
  expect(
    screen.getByLabelText('Photos: 5 on this phone, 2 in the backup')
  ).toBeVisible();
  expect(screen.getByText(/lose at least 3 photos\./)).toBeVisible();
});

it('changes nothing when the grower backs out of the confirmation', async () => {
  const initialState = await readJournalState(journal);
  await startRestore();

  await pressControl('Replace all');
  await pressControl('Cancel');
  act(journal.adapters.backButton.emitPress);
  await advanceTime();

  expect(await readJournalState(journal)).toEqual(initialState);
});

it('keeps the staged photos while the launch cleanup comes due', async () => {
  await startRestore();

  await advanceTime(5000);
  await confirmRestore();

  expect(await readJournalState(journal)).toEqual(
    getExpectedState(loadBackupDocument())
  );
});

it('deletes the staged photos when the app unmounts during the summary', async () => {
  await startRestore();

  screen.unmount();
  await advanceTime();

  expect((await readJournalState(journal)).strayUris).toEqual([]);
});

it('reads a pipe-backed file through the picker’s copy on the second try', async () => {
  const { fileSystem } = journal.adapters;
  fileSystem.copyFile = async (_, uri) =>
    fileSystem.addFile(uri, new Uint8Array());
  await startRestore();

  await pressControl('Choose file');

  expect(screen.getByText('2 plants, 2 check-ins, 2 photos')).toBeVisible();
});

it('restores from the empty Plants screen', async () => {
  journal = await createTestJournal();
  await renderWithPickedFixture();

  await pressControl('Restore a backup');
  await confirmRestore();

  expect(screen.getByText('Backup restored')).toBeVisible();
  expect(
    screen.getByRole('button', { name: /^Bishop's "Crown"/ })
  ).toBeVisible();
});
