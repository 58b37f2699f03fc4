import { CULTIVARS, findCultivar } from '@/domain/cultivarCatalog';
import { getScaleInterval, listSimilarCultivars } from '@/domain/scovilleScale';

describe('getScaleInterval', () => {
  it.each([
    [10_000, 100_000],
    [100_000, 1_000_000],
  ])('gives the tenfold range %d to %d a length of 0.22', (shuMin, shuMax) => {
    const { start, end } = getScaleInterval({ shuMin, shuMax });

    expect(end - start).toBeCloseTo(0.22);
  });

  it('puts 0 SHU at the start of the scale', () => {
    expect(getScaleInterval({ shuMin: 0, shuMax: 0 })).toEqual({
      start: 0,
      end: 0.04,
    });
  });

  it('extends a narrow range to the minimum length', () => {
    const { start, end } = getScaleInterval({ shuMin: 1_100, shuMax: 1_200 });

    expect(end - start).toBeCloseTo(0.04);
  });

  it('fits every cultivar on the scale', () => {
    const overflowingIntervals = CULTIVARS.map(getScaleInterval).filter(
      ({ start, end }) => start < 0 || end > 1
    );

    expect(overflowingIntervals).toEqual([]);
  });
});

describe('listSimilarCultivars', () => {
  function listSimilarIds(cultivarId, count) {
    return listSimilarCultivars(findCultivar(cultivarId), count).map(
      cultivar => cultivar.id
    );
  }

  it('lists the nearest ranges first', () => {
    expect(listSimilarIds('carolina-reaper', 3)).toEqual([
      'trinidad-moruga-scorpion',
      'trinidad-scorpion-chocolate',
      '7-pot-douglah',
    ]);
  });

  it('omits the cultivar itself', () => {
    expect(listSimilarIds('jalapeno', 150)).not.toContain('jalapeno');
  });

  it('pairs a sweet pepper with other sweet peppers', () => {
    expect(listSimilarIds('habanada', 2)).toEqual([
      'california-wonder',
      'golden-california-wonder',
    ]);
  });
});
