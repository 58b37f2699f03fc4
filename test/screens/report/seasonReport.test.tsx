import { screen } from '@testing-library/react-native';
import { getTab, pressControl, renderApp } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;
let plant;

beforeEach(async () => {
  journal = await createTestJournal();
  plant = await journal.addPlant({ startDate: '2025-03-01' });
});

async function openReport() {
  await renderApp(journal.adapters);
  await pressControl('Season report');
}

it('shows a prompt without harvests', async () => {
  await openReport();

  expect(screen.getByText('Nothing picked yet')).toBeOnTheScreen();
});

it('follows the weight unit', async () => {
  await journal.addHarvest(plant, { weightG: 283 });
  await journal.services.preferences.updatePreferences({ weightUnit: 'oz' });

  await openReport();

  expect(screen.getByLabelText('Harvested: 10.0 oz')).toBeOnTheScreen();
});

it('gives the chart a text alternative', async () => {
  await journal.addHarvest(plant, { date: '2026-08-01', weightG: 60 });
  await journal.addHarvest(plant, { date: '2026-08-15', weightG: 140 });

  await openReport();

  expect(
    screen.getByLabelText('Harvest by week: 27 Jul, 60 g; 10 Aug, 140 g')
  ).toBeOnTheScreen();
});

it('charts the fruit count when nothing was weighed', async () => {
  await journal.addHarvest(plant, { count: 12, weightG: 0 });

  await openReport();

  expect(
    screen.getByLabelText('Harvest by week: 10 Aug, 12 fruit')
  ).toBeOnTheScreen();
});

it('switches to another period', async () => {
  await journal.addHarvest(plant, { date: '2025-09-01', weightG: 60 });
  await journal.addHarvest(plant, { date: '2026-08-01', weightG: 140 });
  await openReport();

  await pressControl('2026');
  await pressControl('2025', 'radio');

  expect(screen.getByLabelText('Harvested: 60 g')).toBeOnTheScreen();
});

it('shows the rating count beside the average heat', async () => {
  await journal.addHarvest(plant, { heatRating: 9 });
  await journal.addHarvest(plant, { heatRating: 10 });
  await openReport();

  await pressControl('Heat', 'radio');

  expect(
    screen.getByLabelText('Carolina Reaper, 9.5 of 10, 2 ratings')
  ).toBeOnTheScreen();
});

it('opens a plant from its cultivar’s row', async () => {
  await journal.addHarvest(plant);
  await openReport();

  await pressControl('Carolina Reaper, 100 g');
  await pressControl('Big Red, 100 g · 10 fruit');

  expect(getTab('Harvests 1')).toBeSelected();
});
