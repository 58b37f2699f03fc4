import { describeScovilleRange, formatScovilleRange } from '@/domain/scoville';

describe('formatScovilleRange', () => {
  it.each([
    [0, 0, '0–0 SHU · No heat'],
    [0, 500, '0–500 SHU'],
    [1_100, 1_200, '1,100–1,200 SHU'],
    [855_000, 1_041_427, '855,000–1,041,427 SHU'],
  ])('formats %d to %d as %p', (shuMin, shuMax, expectedText) => {
    expect(formatScovilleRange({ shuMin, shuMax })).toBe(expectedText);
  });
});

describe('describeScovilleRange', () => {
  it.each([
    [0, 0, '0 to 0 Scoville heat units, no heat'],
    [2_500, 8_000, '2,500 to 8,000 Scoville heat units'],
  ])('describes %d to %d as %p', (shuMin, shuMax, expectedText) => {
    expect(describeScovilleRange({ shuMin, shuMax })).toBe(expectedText);
  });
});
