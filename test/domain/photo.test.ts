import { getPhotoDate } from '@/domain/photo';

const importedAt = '2026-08-15T05:00:00.000Z';

it('dates a photo by takenAt', () => {
  expect(getPhotoDate({ takenAt: '2026-07-04', importedAt })).toBe(
    '2026-07-04'
  );
});

it.each([
  ['Pacific/Honolulu', '2026-08-14'],
  ['Europe/Berlin', '2026-08-15'],
])(
  'dates a photo without takenAt by its local import date in %s',
  (timeZone, expected) => {
    setTimeZone(timeZone);

    expect(getPhotoDate({ takenAt: null, importedAt })).toBe(expected);
  }
);
