import {
  addDaysToDate,
  addMonthsToDate,
  getYear,
  getYearRange,
  type DateRange,
  type IsoDate,
} from '@/utils/isoDate';
import { getLatestAllowedDate } from './fields';
import type { Harvest } from './harvest';

/** A number is a calendar year. */
export type ReportPeriod = number | 'last12Months' | 'allTime';

export function getPeriodLabel(period: ReportPeriod): string {
  if (period === 'last12Months') return 'Last 12 months';
  return period === 'allTime' ? 'All time' : String(period);
}

export function getPeriodRange(
  period: ReportPeriod,
  today: IsoDate
): DateRange {
  if (period === 'allTime')
    return { firstDate: '0001-01-01', lastDate: '9999-12-31' };
  if (period === 'last12Months') {
    return {
      firstDate: addDaysToDate(addMonthsToDate(today, -12), 1),
      lastDate: getLatestAllowedDate(today),
    };
  }
  return getYearRange(period);
}

function listHarvestYears(harvests: readonly Harvest[]): number[] {
  return [...new Set(harvests.map(harvest => getYear(harvest.date)))];
}

/** Returns this year and each year with a harvest, latest first, then the other periods. */
export function listPeriods(
  harvests: readonly Harvest[],
  today: IsoDate
): ReportPeriod[] {
  const years = [...new Set([getYear(today), ...listHarvestYears(harvests)])];
  return [
    ...years.sort((first, second) => second - first),
    'last12Months',
    'allTime',
  ];
}

/** Returns the latest year with a harvest, so the report is not empty in January. */
export function getDefaultPeriod(
  harvests: readonly Harvest[],
  today: IsoDate
): ReportPeriod {
  return harvests.length === 0
    ? getYear(today)
    : Math.max(...listHarvestYears(harvests));
}
