import { groupBy } from '@/utils/collections';
import {
  addDaysToDate,
  countDaysBetween,
  formatDate,
  getWeekStartDate,
  getYear,
  type FirstWeekdayIndex,
  type IsoDate,
} from '@/utils/isoDate';
import { formatCount, formatNumber } from '@/utils/numberFormat';
import { joinWithCommas } from '@/utils/text';
import type { Photo } from './photo';
import { formatPlantDay } from './plant';

/** A photo with the derived values that its screens show. */
export interface TimelinePhoto extends Photo {
  date: IsoDate;
  uri: string;
}

export interface PhotoWeek {
  weekStartDate: IsoDate;
  firstPhotoDate: IsoDate;
  lastPhotoDate: IsoDate;
  photos: TimelinePhoto[];
}

/** Groups `photos`, which are in date order, and returns the latest week first. */
export function groupPhotosByWeek(
  photos: readonly TimelinePhoto[],
  firstWeekdayIndex: FirstWeekdayIndex
): PhotoWeek[] {
  const photosByWeek = groupBy(photos, photo =>
    getWeekStartDate(photo.date, firstWeekdayIndex)
  );
  return Array.from(photosByWeek, ([weekStartDate, weekPhotos]) => ({
    weekStartDate,
    firstPhotoDate: weekPhotos[0]?.date ?? weekStartDate,
    lastPhotoDate: weekPhotos.at(-1)?.date ?? weekStartDate,
    photos: weekPhotos,
  })).reverse();
}

/** Returns "10 Aug – 16 Aug", with the year unless the week is in `today`'s. */
export function formatWeekRange(
  weekStartDate: IsoDate,
  today: IsoDate
): string {
  const weekEndDate = addDaysToDate(weekStartDate, 6);
  const isCurrentYear = [weekStartDate, weekEndDate].every(
    date => getYear(date) === getYear(today)
  );
  return `${formatDate(weekStartDate, 'dayMonth')} – ${formatDate(weekEndDate, isCurrentYear ? 'dayMonth' : 'dayMonthYear')}`;
}

/** Returns the plant's age in a week's photos: "Day 12" or "Days 12–15". */
export function formatPlantDayRange(
  startDate: IsoDate,
  { firstPhotoDate, lastPhotoDate }: PhotoWeek
): string {
  const firstDay = Math.max(0, countDaysBetween(startDate, firstPhotoDate));
  const lastDay = countDaysBetween(startDate, lastPhotoDate);
  if (lastDay < 0) return 'Before start';
  return firstDay === lastDay
    ? formatPlantDay(startDate, lastPhotoDate)
    : `Days ${formatNumber(firstDay)}–${formatNumber(lastDay)}`;
}

export function formatDaysApart(first: IsoDate, second: IsoDate): string {
  const dayCount = Math.abs(countDaysBetween(first, second));
  return dayCount === 0 ? 'Same day' : `${formatCount(dayCount, 'day')} apart`;
}

/** Returns the text that screen readers announce for a photo. */
export function formatPhotoLabel({
  takenAt,
  date,
  caption,
}: TimelinePhoto): string {
  return joinWithCommas([
    `Photo ${takenAt === null ? 'added' : 'taken'} ${formatDate(date)}`,
    caption,
  ]);
}
