import { compareDates } from '@/utils/isoDate';
import { compareNames } from '@/utils/text';
import type { PlantSummary } from './plant';

export const PLANT_SORT_KEYS = ['startDate', 'name', 'lastCheckIn'] as const;
export type PlantSortKey = (typeof PLANT_SORT_KEYS)[number];

// On Hermes each `compareNames` is a native call, so it breaks no date ties.
const COMPARATORS: Record<
  PlantSortKey,
  (first: PlantSummary, second: PlantSummary) => number
> = {
  startDate: (first, second) => compareDates(first.startDate, second.startDate),
  name: (first, second) => compareNames(first.nickname, second.nickname),
  lastCheckIn: (first, second) =>
    compareDates(first.lastCare?.date ?? '', second.lastCare?.date ?? ''),
};

/** Sorts ascending, with a missing date first. Ties keep their order. */
export function sortPlants(
  plants: readonly PlantSummary[],
  sortKey: PlantSortKey
): PlantSummary[] {
  return [...plants].sort(COMPARATORS[sortKey]);
}
