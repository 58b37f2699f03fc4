import { createTestJournal } from '../support/testJournal';

it.each([
  ['count', -1],
  ['count', 1.5],
  ['weightG', -0.1],
  ['weightG', 100_000.1],
  ['heatRating', 11],
  ['heatRating', 4.5],
  ['date', '2026-02-28'],
  ['date', '2026-08-17'],
])('rejects %s %j', async (field, value) => {
  const journal = await createTestJournal();
  const plant = await journal.addPlant({ startDate: '2026-03-01' });

  await expect(
    journal.addHarvest(plant, { [field]: value })
  ).rejects.toMatchObject({ issues: [{ field }] });
});

it.each([
  ['count', 0],
  ['weightG', 100_000],
  ['heatRating', 10],
  ['date', '2026-03-01'],
  ['date', '2026-08-16'],
])('stores %s %j', async (field, value) => {
  const journal = await createTestJournal();
  const plant = await journal.addPlant({ startDate: '2026-03-01' });

  await journal.addHarvest(plant, { [field]: value });

  expect((await journal.readRecords()).harvests).toMatchObject([
    { [field]: value },
  ]);
});
