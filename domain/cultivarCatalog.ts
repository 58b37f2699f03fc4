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

function findMatches(query: string): Cultivar[] {
  const isMatch = createSearchMatcher(query);
  return searchIndex
    .filter(entry => isMatch(entry.foldedText))
    .map(entry => entry.cultivar);
}

/** Drops words such as "pepper" and plural endings, and splits "7pot". */
function simplifyQuery(query: string): string {
  return foldText(query)
    .replace(/\b(chile|chill?i|pepper)(e?s)?\b/g, '')
    .replace(/s\b/g, '')
    .replace(/(\d)([a-z])/g, '$1 $2');
}

/** Matches names and aliases, ignoring case and accents. Keeps catalog order. */
export function searchCultivars(query: string): Cultivar[] {
  const matches = findMatches(query);
  return matches.length > 0 ? matches : findMatches(simplifyQuery(query));
}

/** Returns the alias that best explains why `query` matches, unless the name does. */
export function findMatchingAlias(
  { name, aliases }: Cultivar,
  query: string
): string | undefined {
  const termsOutsideName = foldText(query)
    .split(' ')
    .filter(term => !foldText(name).includes(term));
  const partialMatches = aliases.filter(alias =>
    termsOutsideName.some(term => foldText(alias).includes(term))
  );
  const isMatch = createSearchMatcher(query);
  return (
    partialMatches.find(alias => isMatch(foldText(alias))) ?? partialMatches[0]
  );
}
