import {
  findPhotoLimitWarning,
  getSelectionLimit,
  getStoredSize,
  parseCaptureDate,
} from '@/domain/photoImport';

it.each([
  [3024, 4032, 1536, 2048],
  [4032, 3024, 2048, 1536],
  [2049, 2049, 2048, 2048],
  [2048, 1000, 2048, 1000],
  [800, 600, 800, 600],
  [20000, 2, 2048, 1],
])(
  'stores %i × %i as %i × %i',
  (width, height, expectedWidth, expectedHeight) => {
    expect(getStoredSize({ width, height })).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  }
);

it.each([
  ['2026:07:04 23:30:00', '2026-07-04'],
  ['2026-07-04T23:30:00', '2026-07-04'],
  ['2026:08:16 00:10:00', '2026-08-16'],
  ['2026:08:17 00:10:00', null],
  ['2026:02:30 12:00:00', null],
  ['0000:00:00 00:00:00', null],
  ['    :  :     :  :  ', null],
  ['', null],
  [null, null],
])('parses the EXIF value %p on 2026-08-15 as %p', (exifDateTime, expected) => {
  expect(parseCaptureDate(exifDateTime, '2026-08-15')).toBe(expected);
});

it.each([
  [0, 50],
  [450, 50],
  [451, 49],
  [499, 1],
  [500, 0],
  [501, 0],
])(
  'limits the selection for a plant with %i photos to %i',
  (photoCount, expected) => {
    expect(getSelectionLimit(photoCount)).toBe(expected);
  }
);

it.each([
  [449, null],
  [450, 'Room for 50 more photos. A plant holds up to 500.'],
  [499, 'Room for 1 more photo. A plant holds up to 500.'],
  [500, 'A plant holds up to 500 photos. Delete some to add more.'],
])('gives %i photos the warning %p', (photoCount, expected) => {
  expect(findPhotoLimitWarning(photoCount)).toBe(expected);
});
