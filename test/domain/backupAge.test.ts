import { formatLastBackup, isBackupReminderDue } from '@/domain/backupAge';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';

const TODAY = '2026-08-15';

beforeEach(() => setTimeZone('Pacific/Honolulu'));

describe('formatLastBackup', () => {
  it.each([
    [null, 'No backup yet'],
    ['2026-08-15T10:00:00Z', 'Last backup today'],
    ['2026-08-15T09:59:00Z', 'Last backup yesterday'],
    ['2026-08-12T20:00:00Z', 'Last backup 3 days ago'],
    ['2026-08-20T20:00:00Z', 'Last backup today'],
  ])('formats %s as "%s"', (lastBackupAt, expected) => {
    expect(formatLastBackup(lastBackupAt, TODAY)).toBe(expected);
  });
});

describe('isBackupReminderDue', () => {
  it.each([
    ['is empty', [], false],
    ['is 29 days old', ['2026-07-17T20:00:00Z'], false],
    ['is 30 days old', ['2026-08-14T20:00:00Z', '2026-07-16T20:00:00Z'], true],
  ])(
    'decides for a journal without a backup that %s',
    (_, instants, expected) => {
      const plants = instants.map(createdAt => ({ createdAt }));

      expect(isBackupReminderDue(plants, DEFAULT_PREFERENCES, TODAY)).toBe(
        expected
      );
    }
  );

  it.each([
    [false, { lastBackupAt: '2026-07-17T20:00:00Z' }],
    [true, { lastBackupAt: '2026-07-16T20:00:00Z' }],
    [false, { backupReminderDismissedOn: '2026-07-17' }],
    [true, { backupReminderDismissedOn: '2026-07-16' }],
  ])('is %s for an old journal with %j', (expected, changes) => {
    const plants = [{ createdAt: '2026-01-01T20:00:00Z' }];

    expect(
      isBackupReminderDue(plants, { ...DEFAULT_PREFERENCES, ...changes }, TODAY)
    ).toBe(expected);
  });
});
