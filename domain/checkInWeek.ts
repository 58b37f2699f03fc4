import type { IsoDate } from '@/utils/isoDate';
import { getWeekNumber, type PlantSummary } from './plant';

/** Weeks are counted from `startDate`, not by the calendar. */
export function isSamePlantWeek(
  startDate: IsoDate,
  firstDate: IsoDate,
  secondDate: IsoDate
): boolean {
  return (
    getWeekNumber(startDate, firstDate) === getWeekNumber(startDate, secondDate)
  );
}

export function isLastCheckInThisWeek(
  { startDate, lastCare }: PlantSummary,
  today: IsoDate
): boolean {
  return lastCare !== null && isSamePlantWeek(startDate, lastCare.date, today);
}
