import { addDaysToDate, type IsoDate } from '@/utils/isoDate';
import type { PlantSummary } from './plant';

/** Today counts as one of these days. */
const CHECK_IN_INTERVAL_DAYS = 7;

/** An `exempt` plant is archived, dormant or not started yet. */
export type DueStatus = 'due' | 'checkedIn' | 'exempt';
export type GetDueStatus = (plant: PlantSummary) => DueStatus;

/** Parses `today` once, so the returned function only compares strings. */
export function createDueStatusGetter(today: IsoDate): GetDueStatus {
  const latestDueDate = addDaysToDate(today, -CHECK_IN_INTERVAL_DAYS);
  return ({ archived, stage, startDate, lastCare }) => {
    if (archived || stage === 'dormant' || startDate > today) return 'exempt';
    return lastCare && lastCare.date > latestDueDate ? 'checkedIn' : 'due';
  };
}
