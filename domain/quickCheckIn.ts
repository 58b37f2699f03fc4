import type { IsoDate } from '@/utils/isoDate';
import { isWateredOrFed } from './care';
import type { Care, CheckInInput } from './checkIn';
import type { PlantSummary } from './plant';

/** Each plant's own last care, or one entry for all of them. */
export const CARE_SOURCES = ['lastCare', 'shared'] as const;
export type CareSource = (typeof CARE_SOURCES)[number];

export type ExclusionReason = 'notStarted' | 'nothingToRepeat';

export type PlantPartition = Record<
  'eligible' | ExclusionReason,
  PlantSummary[]
>;

export function isStarted(plant: PlantSummary, today: IsoDate): boolean {
  return plant.startDate <= today;
}

/** Returns why `plant` cannot get a check-in from `careSource`, else null. */
export function findExclusionReason(
  plant: PlantSummary,
  careSource: CareSource,
  today: IsoDate
): ExclusionReason | null {
  if (!isStarted(plant, today)) return 'notStarted';
  if (careSource === 'lastCare' && !isWateredOrFed(plant.lastCare))
    return 'nothingToRepeat';
  return null;
}

export function partitionPlants(
  plants: readonly PlantSummary[],
  careSource: CareSource,
  today: IsoDate
): PlantPartition {
  const partition: PlantPartition = {
    eligible: [],
    notStarted: [],
    nothingToRepeat: [],
  };
  for (const plant of plants) {
    const reason = findExclusionReason(plant, careSource, today);
    partition[reason ?? 'eligible'].push(plant);
  }
  return partition;
}

export function getDefaultCareSource(
  plants: readonly PlantSummary[]
): CareSource {
  return plants.some(plant => isWateredOrFed(plant.lastCare))
    ? 'lastCare'
    : 'shared';
}

/** Returns a check-in that records `care` and nothing else. */
export function buildCareCheckIn(
  plantId: string,
  care: Care,
  date: IsoDate
): CheckInInput {
  return {
    ...care,
    plantId,
    date,
    flowersOpen: null,
    fruitSetCount: null,
    ripeningCount: null,
    pestTags: [],
    pestNotes: '',
    notes: '',
  };
}

/** With a null `sharedCare`, each plant repeats its own last care. */
export function buildBulkCheckIns(
  plants: readonly PlantSummary[],
  sharedCare: Care | null,
  date: IsoDate
): CheckInInput[] {
  return plants.flatMap(plant => {
    const care = sharedCare ?? plant.lastCare;
    return care ? [buildCareCheckIn(plant.id, care, date)] : [];
  });
}
