import { compareDates } from '@/utils/isoDate';
import type { JournalRecords } from './journal';
import type { Stage, StageChange } from './stage';

/**
 * Recomputes the values that derive from stage history: each change's `from`
 * and each plant's `stage`. A plant without history gets a first change.
 * Records that the services wrote are returned equal.
 */
export function normalizeStageHistories(
  records: JournalRecords,
  createUuid: () => string
): JournalRecords {
  const latestStageByPlantId = new Map<string, Stage>();
  const previousStageByChangeId = new Map<string, Stage | undefined>();
  // The sort is stable, so changes of one date stay in entry order.
  const changesByDate = [...records.stageChanges].sort((first, second) =>
    compareDates(first.date, second.date)
  );
  for (const { id, plantId, to } of changesByDate) {
    previousStageByChangeId.set(id, latestStageByPlantId.get(plantId));
    latestStageByPlantId.set(plantId, to);
  }

  const linkedChanges = records.stageChanges.map(change => ({
    ...change,
    from: previousStageByChangeId.get(change.id) ?? null,
  }));
  const missingFirstChanges = records.plants
    .filter(plant => !latestStageByPlantId.has(plant.id))
    .map((plant): StageChange => ({
      id: createUuid(),
      plantId: plant.id,
      from: null,
      to: plant.stage,
      date: plant.startDate,
    }));

  return {
    ...records,
    plants: records.plants.map(plant => ({
      ...plant,
      stage: latestStageByPlantId.get(plant.id) ?? plant.stage,
    })),
    stageChanges: [...linkedChanges, ...missingFirstChanges],
  };
}
