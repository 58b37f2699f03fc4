import { compareNames } from '@/utils/text';
import type { PlantSummary } from './plant';

/** Returns the plants of `cultivarId` by nickname, with archived plants last. */
export function listCultivarPlants(
  plants: readonly PlantSummary[],
  cultivarId: string
): PlantSummary[] {
  return plants
    .filter(plant => plant.cultivarId === cultivarId)
    .sort(
      (first, second) =>
        Number(first.archived) - Number(second.archived) ||
        compareNames(first.nickname, second.nickname)
    );
}
