import { useState } from 'react';
import type { Plant } from '@/domain/plant';

/**
 * Returns the ids of the latest addition to `plants`, by the form or a restore.
 * `resetState` runs during that render, so it may only set the caller's state.
 */
export function useAddedPlantIds(
  plants: readonly Plant[],
  resetState: () => void
): readonly string[] {
  const [previousPlants, setPreviousPlants] = useState(plants);
  const [addedIds, setAddedIds] = useState<readonly string[]>([]);

  if (plants !== previousPlants) {
    setPreviousPlants(plants);
    const previousIds = new Set(previousPlants.map(plant => plant.id));
    const newIds = plants
      .map(plant => plant.id)
      .filter(id => !previousIds.has(id));
    if (newIds.length > 0) {
      setAddedIds(newIds);
      resetState();
    }
  }
  return addedIds;
}
