import { createDueStatusGetter } from '@/domain/dueStatus';
import { buildPlantInput } from '@/test/support/builders';

function getDueStatus(overrides, today = '2026-08-15') {
  return createDueStatusGetter(today)(
    buildPlantInput({ archived: false, lastCare: null, ...overrides })
  );
}

it.each([
  ['2026-08-08', 'due'],
  ['2026-08-09', 'checkedIn'],
  ['2026-08-15', 'checkedIn'],
  ['2026-08-16', 'checkedIn'],
])('rates a last check-in on %s as %s on 2026-08-15', (date, expected) => {
  expect(getDueStatus({ lastCare: { date } })).toBe(expected);
});

it('rates a plant that starts today without a check-in as due', () => {
  expect(getDueStatus({ startDate: '2026-08-15' })).toBe('due');
});

it.each([
  { archived: true },
  { stage: 'dormant' },
  { startDate: '2026-08-16' },
])('exempts a plant with %j', overrides => {
  expect(getDueStatus(overrides)).toBe('exempt');
});

it('counts calendar days across a daylight saving change', () => {
  setTimeZone('Europe/Berlin');

  expect(getDueStatus({ lastCare: { date: '2026-03-23' } }, '2026-03-30')).toBe(
    'due'
  );
});
