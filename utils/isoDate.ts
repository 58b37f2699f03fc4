import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A calendar date as `YYYY-MM-DD`. String order equals date order. */
export type IsoDate = string;

/** Both dates are inclusive. */
export interface DateRange {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

/** 0 is Sunday and 1 is Monday. */
export type FirstWeekdayIndex = 0 | 1;

const DATE_PATTERNS = {
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  weekdayDayMonth: 'EEE d MMM',
  longWeekdayDayMonth: 'EEEE d MMMM',
  month: 'MMM',
  longMonth: 'MMMM',
  monthYear: 'MMM yyyy',
  longMonthYear: 'MMMM yyyy',
  year: 'yyyy',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

export function getMillisecondsUntilMidnight(instant: Date): number {
  const midnight = parseISO(addDaysToDate(toIsoDate(instant), 1));
  return midnight.getTime() - instant.getTime();
}

export function addMonthsToDate(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(parseISO(date), monthCount));
}

export function getMonthStartDate(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

export function listMonthStartDates(year: number): IsoDate[] {
  return Array.from({ length: 12 }, (_, monthIndex) =>
    toIsoDate(new Date(year, monthIndex))
  );
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function getYearRange(year: number): DateRange {
  return { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` };
}

export function getWeekStartDate(
  date: IsoDate,
  firstWeekdayIndex: FirstWeekdayIndex
): IsoDate {
  return toIsoDate(
    startOfWeek(parseISO(date), { weekStartsOn: firstWeekdayIndex })
  );
}

export function compareDates(first: IsoDate, second: IsoDate): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function formatDate(
  date: IsoDate,
  style: DateStyle = 'dayMonthYear'
): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

/** Formats `date` in `style`, or with its year when it is not `today`'s year. */
export function formatRecentDate(
  date: IsoDate,
  today: IsoDate,
  style: DateStyle = 'dayMonth'
): string {
  return formatDate(
    date,
    getYear(date) === getYear(today) ? style : 'dayMonthYear'
  );
}

/** Returns `YYYYMMDD-HHmm` in the device's time zone, for a file name. */
export function formatFileTimestamp(instant: Date): string {
  return format(instant, 'yyyyMMdd-HHmm');
}
