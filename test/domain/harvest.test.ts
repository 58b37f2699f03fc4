import { calculateHarvestTotals } from '@/domain/harvest';

const HARVESTS = [
  { count: 10, weightG: 50, heatRating: 0 },
  { count: 0, weightG: 200, heatRating: 9 },
  { count: 30, weightG: 0, heatRating: null },
];

it('calculates weightPerFruitG from harvests that have both values', () => {
  expect(calculateHarvestTotals(HARVESTS).weightPerFruitG).toBe(5);
});

it('averages heat over rated harvests, including a rating of 0', () => {
  expect(calculateHarvestTotals(HARVESTS)).toMatchObject({
    averageHeat: 4.5,
    ratingCount: 2,
  });
});

it('returns null averages for no harvests', () => {
  expect(calculateHarvestTotals([])).toMatchObject({
    averageHeat: null,
    weightPerFruitG: null,
  });
});
