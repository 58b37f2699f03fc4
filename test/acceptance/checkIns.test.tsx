import { screen } from '@testing-library/react-native';
import { openPlant, pressControl, renderApp } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;

beforeEach(async () => {
  journal = await createTestJournal();
  await journal.addPlant({ startDate: '2026-08-05' });
  await renderApp(journal.adapters);
  await openPlant();
  await pressControl('Check in');
});

it('check 2: lists a check-in 10 days after the start date as Week 2', async () => {
  await pressControl('Save check-in');

  expect(
    screen.getByRole('button', { name: /^Week 2, 15 Aug 2026, / })
  ).toHaveTextContent(/^Week 2/);
});

it('check 3: blocks a check-in dated before the start date with an inline error', async () => {
  await pressControl(/^Date: /);
  await pressControl('4 Aug 2026');
  await pressControl('Save check-in');

  expect(
    screen.getByText(
      'The date can’t be before the plant’s start date, 5 Aug 2026'
    )
  ).toBeOnTheScreen();
  expect((await journal.readRecords()).checkIns).toEqual([]);
});
