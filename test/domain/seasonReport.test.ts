import { rankCultivars } from '@/domain/cultivarRanking';
import {
  getDefaultPeriod,
  getPeriodRange,
  listPeriods,
} from '@/domain/reportPeriod';
import { buildSeasonReport } from '@/domain/seasonReport';
import { createTestJournal } from '../support/testJournal';

const TODAY = '2026-08-15';

// Each harvest is [date, count, weightG, heatRating].
const PLANTS = [
  {
    cultivarId: 'jalapeno',
    stage: 'seed',
    startDate: '2026-03-01',
    harvests: [
      ['2026-07-09', 10, 200, 3],
      ['2026-08-01', 0, 100, null],
    ],
  },
  {
    cultivarId: 'jalapeno',
    stage: 'seedling',
    startDate: '2026-05-01',
    harvests: [['2026-07-01', 5, 100, 4]],
  },
  {
    cultivarId: 'jalapeno',
    stage: 'germinating',
    startDate: '2026-03-01',
    harvests: [['2026-07-19', 7, 0, null]],
  },
  {
    cultivarId: 'red-rocoto',
    stage: 'seed',
    startDate: '2025-01-01',
    harvests: [
      ['2025-08-15', 2, 80, 6],
      ['2025-08-16', 1, 40, null],
      ['2026-06-01', 9, 360, 8],
    ],
  },
  {
    cultivarId: null,
    cultivarText: 'Ñora',
    startDate: '2026-03-01',
    harvests: [['2026-08-02', 4, 0, null]],
  },
  {
    cultivarId: null,
    cultivarText: 'nora',
    startDate: '2026-03-01',
    archived: true,
    harvests: [['2026-08-03', 30, 0, null]],
  },
  {
    cultivarId: 'cayenne',
    startDate: '2024-03-01',
    archived: true,
    harvests: [],
  },
];

let source;

beforeAll(async () => {
  const journal = await createTestJournal();
  for (const { harvests, archived = false, ...fields } of PLANTS) {
    const plant = await journal.addPlant(fields);
    await journal.services.plants.setArchived([plant.id], archived);
    for (const [date, count, weightG, heatRating] of harvests) {
      await journal.addHarvest(plant, { date, count, weightG, heatRating });
    }
  }
  source = await journal.services.report.getReportSource();
});

function buildReport(period) {
  return buildSeasonReport(source, getPeriodRange(period, TODAY));
}

function getMetrics(period, name) {
  return buildReport(period).cultivars.find(cultivar => cultivar.name === name)
    .metrics;
}

it.each([
  [2026, { weightG: 760, fruitCount: 65, averageHeat: 5 }],
  [2025, { weightG: 120, fruitCount: 3, averageHeat: 6 }],
  ['last12Months', { weightG: 800, fruitCount: 66, averageHeat: 5 }],
  ['allTime', { weightG: 880, fruitCount: 68, averageHeat: 5.25 }],
])('totals the period %s', (period, expected) => {
  expect(buildReport(period).totals).toMatchObject(expected);
});

it.each([
  [2024, 1],
  [2025, 1],
  [2026, 6],
  ['allTime', 7],
])('counts the plants grown in %s', (period, expected) => {
  expect(buildReport(period).plantCount).toBe(expected);
});

it('divides the yield by the plants that have a weighed harvest', () => {
  expect(getMetrics(2026, 'Jalapeño').yieldPerPlant).toBe(200);
});

it('excludes unrated harvests from averageHeat', () => {
  expect(getMetrics(2026, 'Jalapeño').averageHeat).toBe(3.5);
});

it('averages daysToFirstHarvest over sown plants only', () => {
  expect(getMetrics(2026, 'Jalapeño').daysToFirstHarvest).toBe(135);
});

it.each([
  [2025, { totalYield: 120, daysToFirstHarvest: 226 }],
  [2026, { totalYield: 360, daysToFirstHarvest: null }],
])('reports only the %d season of an overwintered plant', (year, expected) => {
  expect(getMetrics(year, 'Red Rocoto')).toMatchObject(expected);
});

it('groups free-text cultivars by folded name', () => {
  expect(getMetrics(2026, 'Ñora').fruitCount).toBe(34);
});

it('returns null for a figure without a basis', () => {
  expect(getMetrics(2026, 'Ñora')).toMatchObject({
    yieldPerPlant: null,
    totalYield: null,
    averageHeat: null,
    daysToFirstHarvest: null,
  });
});

it.each([
  ['yieldPerPlant', ['Red Rocoto', 'Jalapeño', 'Cayenne', 'Ñora']],
  ['fruitCount', ['Ñora', 'Jalapeño', 'Red Rocoto', 'Cayenne']],
  ['daysToFirstHarvest', ['Jalapeño', 'Red Rocoto', 'Cayenne', 'Ñora']],
])('ranks cultivars by %s', (metric, expected) => {
  expect(
    rankCultivars(buildReport('allTime').cultivars, metric).map(
      cultivar => cultivar.name
    )
  ).toEqual(expected);
});

it('offers the current year beside the years that have harvests', () => {
  expect(listPeriods(source.harvests, '2028-01-09')).toEqual([
    2028,
    2026,
    2025,
    'last12Months',
    'allTime',
  ]);
});

it('defaults to the latest year that has a harvest', () => {
  expect(getDefaultPeriod(source.harvests, '2027-01-09')).toBe(2026);
});
