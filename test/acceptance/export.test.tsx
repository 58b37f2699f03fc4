import { screen } from '@testing-library/react-native';
import { parseCsv, readArchiveEntry } from '@/test/support/csv';
import {
  enterText,
  openPlant,
  pressControl,
  renderApp,
} from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;
let plant;

beforeEach(async () => {
  journal = await createTestJournal();
  plant = await journal.addPlant();
});

/** Exports all records from Settings, and returns `fileName` from the shared ZIP. */
async function exportCsvFile(fileName) {
  await pressControl('Settings', 'tab');
  await pressControl(/^Export CSV/);
  await pressControl('Export');
  const [archive] = journal.adapters.sharing.sharedFiles;
  return readArchiveEntry(archive.bytes, fileName);
}

it('check 5: a 283 g harvest displayed as 10.0 oz is exported as 283', async () => {
  await renderApp(journal.adapters);
  await pressControl('Settings', 'tab');
  await pressControl('oz', 'radio');
  await pressControl('Plants', 'tab');
  await openPlant();
  await pressControl('Harvest');
  await enterText('Total weight', '283');
  await pressControl('Save harvest');

  expect(
    screen.getByRole('button', { name: /^Harvest 1, / })
  ).toHaveTextContent(/10\.0 oz/);

  await pressControl('Back');
  const csvBytes = await exportCsvFile('harvests.csv');

  expect(parseCsv(csvBytes)).toMatchObject([{ weightG: '283' }]);
});

it('check 9: a note with CSV punctuation is exported as one quoted field', async () => {
  await journal.addCheckIn(plant, { notes: 'Topped, now 12" tall' });
  await renderApp(journal.adapters);

  const csvBytes = await exportCsvFile('check-ins.csv');

  expect(csvBytes.toString()).toContain(',"Topped, now 12"" tall",');
  expect(parseCsv(csvBytes)).toMatchObject([{ notes: 'Topped, now 12" tall' }]);
});
