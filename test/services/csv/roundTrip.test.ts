import fc from 'fast-check';
import { parseCsv, readArchiveEntry } from '@/test/support/csv';
import { createTestJournal } from '@/test/support/testJournal';

const text = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...`",;'=+-@ \t\r\n🌶Ñ`),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })
  ),
  maxLength: 12,
});
const count = fc.nat(9999);
const amount = fc.nat(10_000_000).map(hundredths => hundredths / 100);

const plantWithRecords = fc.record({
  plant: fc.record({
    nickname: text.map(prefix => `${prefix}1`),
    location: text,
    notes: text,
  }),
  checkIns: fc.array(
    fc.record({
      waterMl: fc.option(amount),
      fed: fc.boolean(),
      feedName: fc.option(text),
      flowersOpen: fc.option(count),
      pestTags: fc.subarray(['aphids', 'spider-mites', 'thrips']),
      pestNotes: text,
      notes: text,
    }),
    { maxLength: 3 }
  ),
  harvests: fc.array(
    fc.record({
      count,
      weightG: amount,
      tastingNotes: text,
      heatRating: fc.option(fc.nat(10)),
    }),
    { maxLength: 3 }
  ),
  photos: fc.array(fc.record({ caption: text }), { maxLength: 3 }),
});

async function createJournal(entries) {
  const journal = await createTestJournal();
  for (const entry of entries) {
    const plant = await journal.addPlant(entry.plant);
    for (const input of entry.checkIns) await journal.addCheckIn(plant, input);
    for (const input of entry.harvests) await journal.addHarvest(plant, input);
    for (const input of entry.photos) await journal.addPhoto(plant, input);
  }
  return journal;
}

function getExpectedCell(value) {
  const cell = Array.isArray(value) ? value.join(';') : String(value ?? '');
  return ['=', '+', '-', '@', '\t', '\r'].includes(cell[0]) ? `'${cell}` : cell;
}

function getExpectedRow(record) {
  return Object.fromEntries(
    Object.entries(record).map(([field, value]) => [
      field,
      getExpectedCell(value),
    ])
  );
}

it.each([
  ['plants.csv', 'plants'],
  ['check-ins.csv', 'checkIns'],
  ['harvests.csv', 'harvests'],
  ['photos.csv', 'photos'],
])('csv-parse reads %s back to the stored %s', (fileName, recordKind) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(plantWithRecords, { maxLength: 3 }),
      async entries => {
        const { adapters, services, readRecords } =
          await createJournal(entries);

        const { archive } = await services.csvExport.createExport();

        const archiveBytes = adapters.fileSystem.readFile(archive.uri);
        const records = (await readRecords())[recordKind];
        expect(
          parseCsv(readArchiveEntry(archiveBytes, fileName))
        ).toMatchObject(records.map(getExpectedRow));
      }
    ),
    { seed: 20260815, numRuns: 50 }
  )
);
