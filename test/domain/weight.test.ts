import { formatFruitWeight, formatWeight } from '@/domain/weight';

it.each([
  [283, 'oz', '10.0 oz'],
  [283, 'g', '283 g'],
  [93.5, 'g', '93.5 g'],
  [100_000, 'oz', '3,527.4 oz'],
  [0.25, 'g', '0.25 g'],
])('formats %d grams in %s as %j', (weightG, unit, expected) => {
  expect(formatWeight(weightG, unit)).toBe(expected);
});

it('formats a fruit under 0.1 oz in grams', () => {
  expect(formatFruitWeight(0.4, 'oz')).toBe('0.4 g');
});
