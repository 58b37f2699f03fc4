import type { IsoDate } from '@/utils/isoDate';
import type { CheckIn } from './checkIn';
import { getWeekNumber } from './plant';

export const GROWTH_FIELDS = [
  'flowersOpen',
  'fruitSetCount',
  'ripeningCount',
] as const;
export type GrowthField = (typeof GROWTH_FIELDS)[number];

export interface GrowthPoint {
  weekNumber: number;
  count: number;
}

export interface GrowthSeries {
  field: GrowthField;
  /** In week order. A week without a recorded count has no point. */
  points: GrowthPoint[];
  latestPoint: GrowthPoint;
  peakPoint: GrowthPoint;
}

function getWeeklyPoints(
  checkIns: readonly CheckIn[],
  startDate: IsoDate,
  field: GrowthField
): GrowthPoint[] {
  const pointsByWeek = new Map<number, GrowthPoint>();
  for (const { date, [field]: count } of checkIns) {
    if (count === null) continue;
    const weekNumber = getWeekNumber(startDate, date);
    if (!pointsByWeek.has(weekNumber))
      pointsByWeek.set(weekNumber, { weekNumber, count });
  }
  return [...pointsByWeek.values()].reverse();
}

/**
 * Returns a series for each field that was ever counted. `checkIns` must be
 * sorted latest first. A count is what is on the plant that day, so a week
 * takes its latest count, not the sum.
 */
export function getGrowthSeries(
  checkIns: readonly CheckIn[],
  startDate: IsoDate
): GrowthSeries[] {
  return GROWTH_FIELDS.flatMap(field => {
    const points = getWeeklyPoints(checkIns, startDate, field);
    const latestPoint = points.at(-1);
    if (!latestPoint) return [];
    const peakPoint = points.reduce((peak, point) =>
      point.count >= peak.count ? point : peak
    );
    return [{ field, points, latestPoint, peakPoint }];
  });
}

/** Splits `points` into runs of consecutive weeks. */
export function splitAtGaps(points: readonly GrowthPoint[]): GrowthPoint[][] {
  const segments: GrowthPoint[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    if (segment?.at(-1)?.weekNumber === point.weekNumber - 1)
      segment.push(point);
    else segments.push([point]);
  }
  return segments;
}
