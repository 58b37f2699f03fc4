import type { JournalRecords, RecordCounts } from '@/domain/journal';
import { getCultivarName, type Plant } from '@/domain/plant';
import { RecordNotFoundError } from '../errors';
import type { CsvValue } from './formatCsv';

export interface CsvTable {
  recordKind: keyof RecordCounts;
  fileName: string;
  header: string[];
  rows: CsvValue[][];
}

/** Every file has these columns, so that it is readable without plants.csv. */
const PLANT_NAME_COLUMNS = ['nickname', 'cultivarName'];

const PLANT_FIELDS = [
  'cultivarId',
  'cultivarText',
  'medium',
  'mediumOther',
  'location',
  'stage',
  'startDate',
  'notes',
  'archived',
  'createdAt',
  'updatedAt',
] as const;

const CHECK_IN_FIELDS = [
  'date',
  'watered',
  'waterMl',
  'fed',
  'feedName',
  'feedStrength',
  'flowersOpen',
  'fruitSetCount',
  'ripeningCount',
  'pestTags',
  'pestNotes',
  'notes',
  'createdAt',
] as const;

const HARVEST_FIELDS = [
  'date',
  'count',
  'weightG',
  'tastingNotes',
  'heatRating',
] as const;

const PHOTO_FIELDS = [
  'fileName',
  'width',
  'height',
  'takenAt',
  'importedAt',
  'caption',
] as const;

function getPlantNames(plant: Plant): string[] {
  return [plant.nickname, getCultivarName(plant)];
}

function tabulatePlants(plants: Plant[]): Pick<CsvTable, 'header' | 'rows'> {
  return {
    header: ['id', ...PLANT_NAME_COLUMNS, ...PLANT_FIELDS],
    rows: plants.map(plant => [
      plant.id,
      ...getPlantNames(plant),
      ...PLANT_FIELDS.map(field => plant[field]),
    ]),
  };
}

function tabulateChildRecords<Field extends string>(
  records: ({ id: string; plantId: string } & Record<
    NoInfer<Field>,
    CsvValue
  >)[],
  fields: readonly Field[],
  plantsById: ReadonlyMap<string, Plant>
): Pick<CsvTable, 'header' | 'rows'> {
  return {
    header: ['id', 'plantId', ...PLANT_NAME_COLUMNS, ...fields],
    rows: records.map(record => {
      const plant = plantsById.get(record.plantId);
      if (!plant) throw new RecordNotFoundError('plants', record.plantId);
      return [
        record.id,
        record.plantId,
        ...getPlantNames(plant),
        ...fields.map(field => record[field]),
      ];
    }),
  };
}

export function buildCsvTables({
  plants,
  checkIns,
  harvests,
  photos,
}: JournalRecords): CsvTable[] {
  const plantsById = new Map(plants.map(plant => [plant.id, plant]));
  return [
    { recordKind: 'plants', fileName: 'plants.csv', ...tabulatePlants(plants) },
    {
      recordKind: 'checkIns',
      fileName: 'check-ins.csv',
      ...tabulateChildRecords(checkIns, CHECK_IN_FIELDS, plantsById),
    },
    {
      recordKind: 'harvests',
      fileName: 'harvests.csv',
      ...tabulateChildRecords(harvests, HARVEST_FIELDS, plantsById),
    },
    {
      recordKind: 'photos',
      fileName: 'photos.csv',
      ...tabulateChildRecords(photos, PHOTO_FIELDS, plantsById),
    },
  ];
}
