import { countDaysBetween, toIsoDate, type IsoDate } from '@/utils/isoDate';
import { formatCount } from '@/utils/numberFormat';
import type { Plant } from './plant';
import type { Preferences } from './preferences';

const REMINDER_INTERVAL_DAYS = 30;

function countDaysSince(instant: string, today: IsoDate): number {
  return countDaysBetween(toIsoDate(new Date(instant)), today);
}

/** Returns "today", "yesterday" or "3 days ago". */
export function formatBackupAge(createdAt: string, today: IsoDate): string {
  const dayCount = countDaysSince(createdAt, today);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${formatCount(dayCount, 'day')} ago`;
}

export function formatLastBackup(
  lastBackupAt: string | null,
  today: IsoDate
): string {
  return lastBackupAt === null
    ? 'No backup yet'
    : `Last backup ${formatBackupAge(lastBackupAt, today)}`;
}

export function hasRecentBackup(
  lastBackupAt: string | null,
  today: IsoDate
): boolean {
  return (
    lastBackupAt !== null &&
    countDaysSince(lastBackupAt, today) < REMINDER_INTERVAL_DAYS
  );
}

/** The journal is as old as its first plant record. A dismissal lasts one interval. */
export function isBackupReminderDue(
  plants: readonly Pick<Plant, 'createdAt'>[],
  { lastBackupAt, backupReminderDismissedOn }: Preferences,
  today: IsoDate
): boolean {
  const isDismissed =
    backupReminderDismissedOn !== null &&
    countDaysBetween(backupReminderDismissedOn, today) < REMINDER_INTERVAL_DAYS;
  if (isDismissed || hasRecentBackup(lastBackupAt, today)) return false;
  return plants.some(
    plant => countDaysSince(plant.createdAt, today) >= REMINDER_INTERVAL_DAYS
  );
}
