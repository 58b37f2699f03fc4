import { useMemo, useState } from 'react';
import type { GetDueStatus } from '@/domain/dueStatus';
import type { PlantSummary } from '@/domain/plant';
import {
  DEFAULT_PLANT_FILTERS,
  groupPlants,
  searchPlants,
  type PlantFilters,
  type PlantsByGroup,
} from '@/domain/plantFilters';
import { filterByLocation } from '@/domain/plantLocations';
import { sortPlants, type PlantSortKey } from '@/domain/plantSort';

export interface PlantFilterState {
  filters: PlantFilters;
  sortKey: PlantSortKey;
  /** The active or the archived plants, before the other filters. */
  plantsInScope: readonly PlantSummary[];
  /** The plants that pass every filter except `group`. */
  plantsByGroup: PlantsByGroup;
  visiblePlants: readonly PlantSummary[];
  updateFilters: (changes: Partial<PlantFilters>) => void;
  clearFilters: () => void;
  setSortKey: (sortKey: PlantSortKey) => void;
}

/** Each step has its own memo, so a keystroke repeats only the search. */
export function usePlantFilters(
  plants: readonly PlantSummary[],
  getDueStatus: GetDueStatus
): PlantFilterState {
  const [filters, setFilters] = useState(DEFAULT_PLANT_FILTERS);
  const [sortKey, setSortKey] = useState<PlantSortKey>('startDate');
  const { archived, location, query, group } = filters;

  const plantsInScope = useMemo(
    () =>
      sortPlants(
        plants.filter(plant => plant.archived === archived),
        sortKey
      ),
    [plants, archived, sortKey]
  );
  const plantsAtLocation = useMemo(
    () => filterByLocation(plantsInScope, location),
    [plantsInScope, location]
  );
  const plantsByGroup = useMemo(
    () => groupPlants(searchPlants(plantsAtLocation, query), getDueStatus),
    [plantsAtLocation, query, getDueStatus]
  );

  return {
    filters,
    sortKey,
    plantsInScope,
    plantsByGroup,
    visiblePlants: plantsByGroup.get(group) ?? [],
    updateFilters: changes =>
      setFilters(current => ({ ...current, ...changes })),
    clearFilters: () => setFilters(DEFAULT_PLANT_FILTERS),
    setSortKey,
  };
}
