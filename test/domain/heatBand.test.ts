import { getHeatBand } from '@/domain/heatBand';

describe('getHeatBand', () => {
  it.each([
    [0, 'sweet'],
    [1, 'mild'],
    [2_500, 'mild'],
    [2_501, 'medium'],
    [30_000, 'medium'],
    [30_001, 'hot'],
    [100_000, 'hot'],
    [100_001, 'veryHot'],
    [600_000, 'veryHot'],
    [600_001, 'superhot'],
  ])('classifies a shuMax of %d as %s', (shuMax, expectedBand) => {
    expect(getHeatBand({ shuMin: 0, shuMax })).toBe(expectedBand);
  });
});
