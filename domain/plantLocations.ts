import { compareNames, foldText } from '@/utils/text';
import type { Plant, PlantSummary } from './plant';

function listSpellings(plants: readonly Plant[]): string[] {
  return [...new Set(plants.map(plant => plant.location))].filter(Boolean);
}

/** Returns one spelling of each location, ignoring case and accents, by name. */
export function listLocations(plants: readonly Plant[]): string[] {
  const locationsByKey = new Map<string, string>();
  for (const location of listSpellings(plants)) {
    const key = foldText(location);
    if (!locationsByKey.has(key)) locationsByKey.set(key, location);
  }
  return [...locationsByKey.values()].sort(compareNames);
}

/** Ignores case and accents. A null `location` matches every plant. */
export function filterByLocation(
  plants: readonly PlantSummary[],
  location: string | null
): readonly PlantSummary[] {
  if (location === null) return plants;
  const key = foldText(location);
  const spellings = listSpellings(plants).filter(
    spelling => foldText(spelling) === key
  );
  return plants.filter(plant => spellings.includes(plant.location));
}
