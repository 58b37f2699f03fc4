import { isLastCheckInThisWeek } from '@/domain/checkInWeek';

it.each([
  [null, false],
  [{ date: '2026-08-11' }, false],
  [{ date: '2026-08-12' }, true],
])('counts the week of lastCare %j from startDate', (lastCare, expected) => {
  const plant = { startDate: '2026-08-05', lastCare };

  expect(isLastCheckInThisWeek(plant, '2026-08-15')).toBe(expected);
});
