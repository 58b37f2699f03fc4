import { formatArchiveName } from '@/services/csv/archiveName';

it.each([
  [undefined, 'ristra-20260815-0905.zip'],
  ['Big Red', 'ristra-big-red-20260815-0905.zip'],
  [`Bishop's "Crown", #2`, 'ristra-bishops-crown-2-20260815-0905.zip'],
  ['Πιπεριά Ñora 🌶', 'ristra-nora-20260815-0905.zip'],
  ['../50%', 'ristra-50-20260815-0905.zip'],
  ['🌶', 'ristra-20260815-0905.zip'],
])('names the archive for nickname %j', (nickname, expectedName) => {
  expect(formatArchiveName(new Date(2026, 7, 15, 9, 5), nickname)).toBe(
    expectedName
  );
});

it('formats createdAt in the local time zone', () => {
  setTimeZone('Pacific/Honolulu');

  expect(formatArchiveName(new Date('2026-11-23T04:00Z'))).toBe(
    'ristra-20261122-1800.zip'
  );
});
