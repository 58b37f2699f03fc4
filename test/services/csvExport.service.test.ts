import { unzipSync } from 'fflate';
import { checkInSchema } from '@/domain/checkIn';
import { harvestSchema } from '@/domain/harvest';
import { photoSchema } from '@/domain/photo';
import { plantSchema } from '@/domain/plant';
import { RecordNotFoundError, StorageFullError } from '@/services/errors';
import { parseCsv } from '@/test/support/csv';
import { createTestJournal } from '@/test/support/testJournal';

const EXPORT_DIRECTORY_URI = 'file:///app/cache/exports/csv/';
const FILE_NAMES = [
  'plants.csv',
  'check-ins.csv',
  'harvests.csv',
  'photos.csv',
];

let journal;
let service;
let fileSystem;

beforeEach(async () => {
  journal = await createTestJournal();
  service = journal.services.csvExport;
  fileSystem = journal.adapters.fileSystem;
});

async function addPlantWithRecords(overrides = {}) {
  const plant = await journal.addPlant(overrides);
  await journal.addCheckIn(plant);
  await journal.addHarvest(plant);
  await journal.addPhoto(plant);
  return plant;
}

function readRows(fileName) {
  return parseCsv(fileSystem.readFile(EXPORT_DIRECTORY_URI + fileName));
}

describe('createExport', () => {
  it.each([
    ['plants.csv', plantSchema],
    ['check-ins.csv', checkInSchema],
    ['harvests.csv', harvestSchema],
    ['photos.csv', photoSchema],
  ])('gives %s a column for each record field', async (fileName, schema) => {
    await addPlantWithRecords();

    await service.createExport();

    expect(Object.keys(readRows(fileName)[0])).toEqual(
      expect.arrayContaining(Object.keys(schema.shape))
    );
  });

  it.each(FILE_NAMES)('names the plant in %s', async fileName => {
    await addPlantWithRecords();

    await service.createExport();

    expect(readRows(fileName)).toMatchObject([
      { nickname: 'Big Red', cultivarName: 'Carolina Reaper' },
    ]);
  });

  it.each(FILE_NAMES)('limits %s to plantId', async fileName => {
    await addPlantWithRecords();
    const plant = await addPlantWithRecords({ nickname: 'Sunny' });

    await service.createExport(plant.id);

    expect(readRows(fileName)).toMatchObject([{ nickname: 'Sunny' }]);
  });

  it('uses cultivarText as the cultivarName of a typed cultivar', async () => {
    await journal.addPlant({
      cultivarId: null,
      cultivarText: 'Market mystery',
    });

    await service.createExport();

    expect(readRows('plants.csv')).toMatchObject([
      { cultivarName: 'Market mystery' },
    ]);
  });

  it('includes archived plants', async () => {
    const plant = await journal.addPlant();
    await journal.services.plants.setArchived([plant.id], true);

    await service.createExport();

    expect(readRows('plants.csv')).toMatchObject([{ archived: 'true' }]);
  });

  it('keeps a calendar date in a time zone west of UTC', async () => {
    setTimeZone('America/Los_Angeles');
    await journal.addPlant({ startDate: '2026-03-01' });

    await service.createExport();

    expect(readRows('plants.csv')).toMatchObject([{ startDate: '2026-03-01' }]);
  });

  it('writes only the header for a table without records', async () => {
    await service.createExport();

    const bytes = fileSystem.readFile(`${EXPORT_DIRECTORY_URI}harvests.csv`);
    expect(Buffer.from(bytes).toString()).toBe(
      '\uFEFFid,plantId,nickname,cultivarName,date,count,weightG,tastingNotes,heatRating\r\n'
    );
  });

  it('archives the bytes of all four files', async () => {
    await addPlantWithRecords();

    const { archive } = await service.createExport();

    const entries = unzipSync(fileSystem.readFile(archive.uri));
    expect(Object.entries(entries)).toEqual(
      FILE_NAMES.map(name => [
        name,
        fileSystem.readFile(EXPORT_DIRECTORY_URI + name),
      ])
    );
  });

  it('deletes the previous export', async () => {
    await service.createExport();
    journal.adapters.clock.now = new Date(2026, 7, 16, 8, 30);

    await service.createExport();

    expect(await fileSystem.listDirectory(EXPORT_DIRECTORY_URI)).toEqual([
      ...FILE_NAMES,
      'ristra-20260816-0830.zip',
    ]);
  });

  it('rejects the plantId of a deleted plant', async () => {
    const plant = await journal.addPlant();
    await journal.services.plants.deletePlant(plant.id);

    await expect(service.createExport(plant.id)).rejects.toThrow(
      RecordNotFoundError
    );
  });

  it.each([
    ['a CSV file', 200],
    ['the archive', 800],
  ])(
    'leaves no file when storage fills during %s',
    async (_step, capacityByteCount) => {
      fileSystem.capacityByteCount = capacityByteCount;

      await expect(service.createExport()).rejects.toThrow(StorageFullError);

      expect(fileSystem.listFileUris(EXPORT_DIRECTORY_URI)).toEqual([]);
    }
  );
});
