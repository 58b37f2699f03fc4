import { foldText } from '@/utils/text';
import type { Cultivar } from './cultivar';
import { searchCultivars } from './cultivarCatalog';

/** Matches the whole name, ignoring case and accents, and never an alias. */
export function findCultivarByName(name: string): Cultivar | undefined {
  const foldedName = foldText(name);
  if (foldedName === '') return undefined;
  return searchCultivars(name).find(
    cultivar => foldText(cultivar.name) === foldedName
  );
}

/** A lower rank is a closer match. */
function rankMatch(cultivar: Cultivar, foldedQuery: string): number {
  const foldedName = foldText(cultivar.name);
  if (foldedName === foldedQuery) return 0;
  if (cultivar.aliases.some(alias => foldText(alias) === foldedQuery)) return 1;
  if (foldedName.startsWith(foldedQuery)) return 2;
  return foldedName.includes(` ${foldedQuery}`) ? 3 : 4;
}

/** Returns the cultivars that match `query`, closest first. */
export function suggestCultivars(query: string): Cultivar[] {
  const foldedQuery = foldText(query);
  return searchCultivars(query)
    .map(cultivar => ({ cultivar, rank: rankMatch(cultivar, foldedQuery) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ cultivar }) => cultivar);
}
