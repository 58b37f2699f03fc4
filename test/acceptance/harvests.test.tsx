import { adjustHeatSlider } from '../support/heatSlider';
import { openPlant, pressControl, renderApp } from '../support/renderApp';
import { createTestJournal } from '../support/testJournal';

it('check 4: stops the heat rating at 10', async () => {
  const journal = await createTestJournal();
  await journal.addPlant();
  await renderApp(journal.adapters);
  await openPlant();
  await pressControl('Harvest');

  await adjustHeatSlider('increment', 12);
  await pressControl('Save harvest');

  expect((await journal.readRecords()).harvests).toMatchObject([
    { heatRating: 10 },
  ]);
});
