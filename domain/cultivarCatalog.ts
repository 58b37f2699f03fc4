import cultivarData from '@/assets/cultivars.json';
import { createSearchMatcher, foldText } from '@/utils/text';
import type { Cultivar } from './cultivar';

/** Tests validate the JSON against `cultivarSchema`, so startup does not. */
export const CULTIVARS = cultivarData as readonly Cultivar[];

const cultivarsById = new Map(
  CULTIVARS.map(cultivar => [cultivar.id, cultivar])
);

const searchIndex = CULTIVARS.map(cultivar => ({
  cultivar,
  foldedText: foldText([cultivar.name, ...cultivar.aliases].join(' ')),
}));

export function findCultivar(cultivarId: string | null): Cultivar | undefined {
  return cultivarId === null ? undefined : cultivarsById.get(cultivarId);
}

/** Matches names and aliases, ignoring case and accents. Keeps catalog order. */
export function searchCultivars(query: string): Cultivar[] {
  const isMatch = createSearchMatcher(query);
  return searchIndex
    .filter(entry => isMatch(entry.foldedText))
    .map(entry => entry.cultivar);
}
