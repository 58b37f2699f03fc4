import * as fc from 'fast-check';
import { buildHarvestSeries } from '@/domain/harvestSeries';
import { addDaysToDate } from '@/utils/isoDate';
import { buildHarvestInput } from '../support/builders';

function buildSeries(
  dates,
  { periodStartDate = '2000-01-01', firstWeekdayIndex = 1 } = {}
) {
  return buildHarvestSeries(
    dates.map(date => buildHarvestInput({ date, weightG: 100 })),
    periodStartDate,
    firstWeekdayIndex
  );
}

function listWeights(series) {
  return series.buckets.map(bucket => bucket.weightG);
}

it('returns null for no harvests', () => {
  expect(buildSeries([])).toBeNull();
});

it('pads one harvest with five earlier weeks', () => {
  expect(listWeights(buildSeries(['2026-08-15']))).toEqual([
    0, 0, 0, 0, 0, 100,
  ]);
});

it('pads with later weeks at the start of the period', () => {
  expect(
    listWeights(buildSeries(['2026-01-02'], { periodStartDate: '2026-01-01' }))
  ).toEqual([100, 0, 0, 0, 0, 0]);
});

it.each([
  [1, [0, 200]],
  [0, [100, 100]],
])(
  'groups a weekend by firstWeekdayIndex %d',
  (firstWeekdayIndex, expected) => {
    expect(
      listWeights(
        buildSeries(['2026-08-15', '2026-08-16'], { firstWeekdayIndex })
      ).slice(-2)
    ).toEqual(expected);
  }
);

it.each([
  ['2026-05-01', 'week'],
  ['2025-08-01', 'month'],
  ['2020-08-01', 'year'],
])('groups harvests from %s to 2026-08-15 by %s', (firstDate, expected) => {
  expect(buildSeries([firstDate, '2026-08-15']).interval).toBe(expected);
});

it('puts every harvest in exactly one bucket', () => {
  const dayOffsets = fc
    .constantFrom(20, 300, 3000)
    .chain(max => fc.array(fc.nat(max), { minLength: 1 }));
  fc.assert(
    fc.property(dayOffsets, offsets => {
      const dates = offsets
        .map(offset => addDaysToDate('2020-01-01', offset))
        .sort();
      const weights = listWeights(
        buildSeries(dates, { periodStartDate: '2020-01-01' })
      );
      expect(weights.reduce((sum, weightG) => sum + weightG)).toBe(
        100 * dates.length
      );
    }),
    { seed: 1 }
  );
});
