import { getGrowthSeries, splitAtGaps } from '@/domain/growth';
import { buildCheckInInput } from '@/test/support/builders';

/** `entries` are pairs of a date and a flower count, latest first. */
function getFlowerSeries(entries) {
  return getGrowthSeries(
    entries.map(([date, flowersOpen]) =>
      buildCheckInInput({ date, flowersOpen })
    ),
    '2026-07-01'
  );
}

describe('getGrowthSeries', () => {
  it('omits a field that was never counted', () => {
    expect(getFlowerSeries([['2026-07-01', 0]])).toMatchObject([
      { field: 'flowersOpen' },
    ]);
  });

  it('omits a week without a count', () => {
    const [series] = getFlowerSeries([
      ['2026-07-15', 0],
      ['2026-07-08', null],
      ['2026-07-01', 5],
    ]);

    expect(series.points).toEqual([
      { weekNumber: 1, count: 5 },
      { weekNumber: 3, count: 0 },
    ]);
  });

  it('takes the latest recorded count of a week', () => {
    const [series] = getFlowerSeries([
      ['2026-07-07', null],
      ['2026-07-04', 3],
      ['2026-07-01', 8],
    ]);

    expect(series.points).toEqual([{ weekNumber: 1, count: 3 }]);
  });
});

describe('splitAtGaps', () => {
  it('starts a segment after each missing week', () => {
    const points = [1, 2, 4, 7, 8].map(weekNumber => ({
      weekNumber,
      count: 1,
    }));

    const segments = splitAtGaps(points);

    expect(
      segments.map(segment => segment.map(point => point.weekNumber))
    ).toEqual([[1, 2], [4], [7, 8]]);
  });
});
