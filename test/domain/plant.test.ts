import { formatPlantDay, getCultivarName, getWeekNumber } from '@/domain/plant';

describe('across the start of summer time in Europe/Berlin', () => {
  beforeEach(() => setTimeZone('Europe/Berlin'));

  it('counts day 7', () => {
    expect(formatPlantDay('2026-03-23', '2026-03-30')).toBe('Day 7');
  });

  it('counts week 2', () => {
    expect(getWeekNumber('2026-03-23', '2026-03-30')).toBe(2);
  });
});

it.each([
  ['2026-03-01', 1],
  ['2026-03-07', 1],
  ['2026-03-08', 2],
  ['2027-03-01', 53],
])('counts %s as week %d from 2026-03-01', (date, expected) => {
  expect(getWeekNumber('2026-03-01', date)).toBe(expected);
});

it('formats a date before startDate without a negative day', () => {
  expect(formatPlantDay('2026-03-02', '2026-03-01')).toBe('1 day before start');
});

it.each([
  [{ cultivarId: 'jalapeno', cultivarText: null }, 'Jalapeño'],
  [{ cultivarId: null, cultivarText: 'Ñora' }, 'Ñora'],
  [{ cultivarId: 'pepper-y', cultivarText: null }, 'pepper-y'],
])('names the cultivar of %j as %j', (plant, expected) => {
  expect(getCultivarName(plant)).toBe(expected);
});
