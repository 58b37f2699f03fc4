import { getGrowthAxes } from '@/components/checkIns/growthAxes';

it.each([
  [0, [0, 1, 2]],
  [7, [0, 4, 8]],
  [38, [0, 20, 40]],
  [1520, [0, 800, 1600]],
])('covers a count of %i with the ticks %j', (count, expectedTicks) => {
  expect(getGrowthAxes([{ weekNumber: 1, count }]).countTicks).toEqual(
    expectedTicks
  );
});

it.each([
  [[12], [12, 13, 14, 15, 16]],
  [
    [18, 29],
    [19, 21, 23, 25, 27, 29],
  ],
  [
    [10, 130],
    [10, 30, 50, 70, 90, 110, 130],
  ],
])('covers the weeks %j with the ticks %j', (weekNumbers, expectedTicks) => {
  const points = weekNumbers.map(weekNumber => ({ weekNumber, count: 1 }));

  expect(getGrowthAxes(points).weekTicks).toEqual(expectedTicks);
});
