import { groupBy } from '@/utils/collections';
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  getLaterDate,
  getMonthStartDate,
  getWeekStartDate,
  getYear,
  getYearRange,
  type FirstWeekdayIndex,
  type IsoDate,
} from '@/utils/isoDate';
import {
  calculateHarvestTotals,
  type Harvest,
  type HarvestTotals,
} from './harvest';

export type SeriesInterval = 'week' | 'month' | 'year';

export interface HarvestBucket extends HarvestTotals {
  startDate: IsoDate;
}

export interface HarvestSeries {
  interval: SeriesInterval;
  /** Consecutive, including those without a harvest. */
  buckets: HarvestBucket[];
}

// These keep a chart from 6 to about 27 bars.
const MIN_SPAN_DAYS = 5 * 7;
const MAX_WEEKLY_SPAN_DAYS = 26 * 7;
const MAX_MONTHLY_SPAN_DAYS = 26 * 30;

function chooseInterval(spanDays: number): SeriesInterval {
  if (spanDays <= MAX_WEEKLY_SPAN_DAYS) return 'week';
  return spanDays <= MAX_MONTHLY_SPAN_DAYS ? 'month' : 'year';
}

function getBucketStartDate(
  date: IsoDate,
  interval: SeriesInterval,
  firstWeekdayIndex: FirstWeekdayIndex
): IsoDate {
  if (interval === 'week') return getWeekStartDate(date, firstWeekdayIndex);
  return interval === 'month'
    ? getMonthStartDate(date)
    : getYearRange(getYear(date)).firstDate;
}

function getNextStartDate(
  startDate: IsoDate,
  interval: SeriesInterval
): IsoDate {
  if (interval === 'week') return addDaysToDate(startDate, 7);
  return addMonthsToDate(startDate, interval === 'month' ? 1 : 12);
}

/**
 * Totals `harvests`, which are oldest first, by week, month or year. A short
 * series is padded with empty weeks, none before `periodStartDate`.
 */
export function buildHarvestSeries(
  harvests: readonly Harvest[],
  periodStartDate: IsoDate,
  firstWeekdayIndex: FirstWeekdayIndex
): HarvestSeries | null {
  const firstHarvestDate = harvests[0]?.date;
  const lastHarvestDate = harvests.at(-1)?.date;
  if (firstHarvestDate === undefined || lastHarvestDate === undefined)
    return null;

  const spanDays = Math.max(
    MIN_SPAN_DAYS,
    countDaysBetween(firstHarvestDate, lastHarvestDate)
  );
  const firstDate = getLaterDate(
    periodStartDate,
    addDaysToDate(lastHarvestDate, -spanDays)
  );
  const lastDate = addDaysToDate(firstDate, spanDays);
  const interval = chooseInterval(spanDays);
  const harvestsByBucket = groupBy(harvests, harvest =>
    getBucketStartDate(harvest.date, interval, firstWeekdayIndex)
  );

  const buckets: HarvestBucket[] = [];
  let startDate = getBucketStartDate(firstDate, interval, firstWeekdayIndex);
  while (countDaysBetween(startDate, lastDate) >= 0) {
    buckets.push({
      startDate,
      ...calculateHarvestTotals(harvestsByBucket.get(startDate) ?? []),
    });
    startDate = getNextStartDate(startDate, interval);
  }
  return { interval, buckets };
}
