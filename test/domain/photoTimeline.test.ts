import {
  formatDaysApart,
  formatPhotoLabel,
  formatPlantDayRange,
  formatWeekRange,
  groupPhotosByWeek,
} from '@/domain/photoTimeline';

describe('groupPhotosByWeek', () => {
  const saturday = { date: '2026-08-08' };
  const sunday = { date: '2026-08-09' };
  const monday = { date: '2026-08-10' };

  it('groups weeks that start on Monday, latest first', () => {
    expect(groupPhotosByWeek([saturday, sunday, monday], 1)).toEqual([
      {
        weekStartDate: '2026-08-10',
        firstPhotoDate: '2026-08-10',
        lastPhotoDate: '2026-08-10',
        photos: [monday],
      },
      {
        weekStartDate: '2026-08-03',
        firstPhotoDate: '2026-08-08',
        lastPhotoDate: '2026-08-09',
        photos: [saturday, sunday],
      },
    ]);
  });

  it('groups weeks that start on Sunday', () => {
    expect(groupPhotosByWeek([saturday, sunday, monday], 0)).toMatchObject([
      { weekStartDate: '2026-08-09', photos: [sunday, monday] },
      { weekStartDate: '2026-08-02', photos: [saturday] },
    ]);
  });
});

it.each([
  ['2026-08-10', '10 Aug – 16 Aug'],
  ['2026-07-27', '27 Jul – 2 Aug'],
  ['2025-12-29', '29 Dec – 4 Jan 2026'],
  ['2025-08-11', '11 Aug – 17 Aug 2025'],
])('formats the week of %s in 2026 as %p', (weekStartDate, expected) => {
  expect(formatWeekRange(weekStartDate, '2026-08-15')).toBe(expected);
});

it.each([
  ['2026-03-04', '2026-03-04', 'Day 0'],
  ['2026-03-09', '2026-03-15', 'Days 5–11'],
  ['2026-03-02', '2026-03-06', 'Days 0–2'],
  ['2026-03-02', '2026-03-03', 'Before start'],
])(
  'formats the age in photos from %s to %s as %p',
  (firstPhotoDate, lastPhotoDate, expected) => {
    expect(
      formatPlantDayRange('2026-03-04', { firstPhotoDate, lastPhotoDate })
    ).toBe(expected);
  }
);

it.each([
  ['2026-03-23', '2026-03-23', 'Same day'],
  ['2026-03-23', '2026-03-24', '1 day apart'],
  ['2026-03-23', '2026-03-30', '7 days apart'],
  ['2026-03-30', '2026-03-23', '7 days apart'],
])(
  'formats the interval from %s to %s in Berlin as %p',
  (first, second, expected) => {
    setTimeZone('Europe/Berlin');

    expect(formatDaysApart(first, second)).toBe(expected);
  }
);

it.each([
  ['2026-07-04', 'First pod', 'Photo taken 4 Jul 2026, First pod'],
  [null, '', 'Photo added 4 Jul 2026'],
])('labels takenAt %p with caption %p as %p', (takenAt, caption, expected) => {
  expect(formatPhotoLabel({ date: '2026-07-04', takenAt, caption })).toBe(
    expected
  );
});
