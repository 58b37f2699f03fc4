import { groupBy } from '@/utils/collections';
import { createSearchMatcher, foldText } from '@/utils/text';
import type { GetDueStatus } from './dueStatus';
import { getCultivarName, type PlantSummary } from './plant';
import { STAGES, type Stage } from './stage';

export type PlantGroup = 'all' | 'due' | Stage;
export type PlantsByGroup = ReadonlyMap<PlantGroup, readonly PlantSummary[]>;

export interface PlantFilters {
  archived: boolean;
  /** Null matches every location. */
  location: string | null;
  query: string;
  group: PlantGroup;
}

export const DEFAULT_PLANT_FILTERS: PlantFilters = {
  archived: false,
  location: null,
  query: '',
  group: 'all',
};

// Filled by the first search, so neither launch nor a later keystroke folds text.
const searchTextCache = new WeakMap<PlantSummary, string>();

function getSearchText(plant: PlantSummary): string {
  let searchText = searchTextCache.get(plant);
  if (searchText === undefined) {
    searchText = foldText(
      `${plant.nickname} ${getCultivarName(plant)} ${plant.location}`
    );
    searchTextCache.set(plant, searchText);
  }
  return searchText;
}

/** Matches nickname, cultivar and location, ignoring case and accents. */
export function searchPlants(
  plants: readonly PlantSummary[],
  query: string
): readonly PlantSummary[] {
  if (query === '') return plants;
  const isMatch = createSearchMatcher(query);
  return plants.filter(plant => isMatch(getSearchText(plant)));
}

/** Returns every group in display order, empty ones included. */
export function groupPlants(
  plants: readonly PlantSummary[],
  getDueStatus: GetDueStatus
): PlantsByGroup {
  const plantsByStage = groupBy(plants, plant => plant.stage);
  return new Map<PlantGroup, readonly PlantSummary[]>([
    ['all', plants],
    ['due', plants.filter(plant => getDueStatus(plant) === 'due')],
    ...STAGES.map(stage => [stage, plantsByStage.get(stage) ?? []] as const),
  ]);
}
