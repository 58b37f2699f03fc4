import {
  addDaysToDate,
  formatDate,
  formatRecentDate,
  getMillisecondsUntilMidnight,
  getWeekStartDate,
  toIsoDate,
} from '@/utils/isoDate';

it('uses the local date in Pacific/Honolulu when UTC is a day ahead', () => {
  setTimeZone('Pacific/Honolulu');

  expect(toIsoDate(new Date('2026-11-22T18:00:00-10:00'))).toBe('2026-11-22');
});

it.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'formats a date without shifting it in %s',
  timeZone => {
    setTimeZone(timeZone);

    expect(formatDate('2026-03-01', 'longWeekdayDayMonth')).toBe(
      'Sunday 1 March'
    );
  }
);

it('adds a day whose midnight is skipped in America/Santiago', () => {
  setTimeZone('America/Santiago');

  expect(addDaysToDate('2026-09-05', 1)).toBe('2026-09-06');
});

it('counts 23 hours until midnight on the day that Europe/Berlin starts summer time', () => {
  setTimeZone('Europe/Berlin');

  expect(
    getMillisecondsUntilMidnight(new Date('2026-03-29T00:00:00+01:00'))
  ).toBe(82_800_000);
});

it.each([
  [1, '2026-08-10'],
  [0, '2026-08-16'],
])(
  'starts the week of Sunday 2026-08-16 on weekday %d at %s',
  (weekdayIndex, expected) => {
    expect(getWeekStartDate('2026-08-16', weekdayIndex)).toBe(expected);
  }
);

it.each([
  ['2026-01-24', '24 Jan'],
  ['2025-12-31', '31 Dec 2025'],
])('formats %s as %j during 2026', (date, expected) => {
  expect(formatRecentDate(date, '2026-08-15')).toBe(expected);
});
