import { formatCount } from '@/utils/numberFormat';
import { compareNames } from '@/utils/text';
import { formatSpecies, type Cultivar, type Species } from './cultivar';
import { searchCultivars } from './cultivarCatalog';
import { getHeatBand, type HeatBand } from './heatBand';

export const LIBRARY_SORT_ORDERS = [
  'mildest',
  'hottest',
  'name',
  'maturity',
] as const;
export type LibrarySortOrder = (typeof LIBRARY_SORT_ORDERS)[number];

export interface LibraryFilter {
  query: string;
  heatBand: HeatBand | null;
  species: Species | null;
  sortOrder: LibrarySortOrder;
}

export const DEFAULT_LIBRARY_FILTER: LibraryFilter = {
  query: '',
  heatBand: null,
  species: null,
  sortOrder: 'mildest',
};

function compareHeat(first: Cultivar, second: Cultivar): number {
  return first.shuMax - second.shuMax || first.shuMin - second.shuMin;
}

/** Sorts a null `daysToMaturity` last. */
function compareMaturity(first: Cultivar, second: Cultivar): number {
  return (
    (first.daysToMaturity ?? Number.MAX_SAFE_INTEGER) -
    (second.daysToMaturity ?? Number.MAX_SAFE_INTEGER)
  );
}

const COMPARATORS: Record<
  LibrarySortOrder,
  (first: Cultivar, second: Cultivar) => number
> = {
  mildest: compareHeat,
  hottest: (first, second) => compareHeat(second, first),
  name: (first, second) => compareNames(first.name, second.name),
  maturity: compareMaturity,
};

const SORT_DESCRIPTIONS: Record<LibrarySortOrder, string> = {
  mildest: 'mildest first',
  hottest: 'hottest first',
  name: 'by name',
  maturity: 'earliest first',
};

/** Cultivars that compare equal keep their catalog order. */
export function filterCultivars({
  query,
  heatBand,
  species,
  sortOrder,
}: LibraryFilter): Cultivar[] {
  return searchCultivars(query)
    .filter(cultivar => heatBand === null || getHeatBand(cultivar) === heatBand)
    .filter(cultivar => species === null || cultivar.species === species)
    .sort(COMPARATORS[sortOrder]);
}

/** Returns "41 C. chinense cultivars, mildest first". */
export function describeLibraryResults(
  { species, sortOrder }: LibraryFilter,
  resultCount: number
): string {
  const noun =
    species === null ? 'cultivar' : `${formatSpecies(species)} cultivar`;
  const countText = formatCount(resultCount, noun);
  return resultCount > 1
    ? `${countText}, ${SORT_DESCRIPTIONS[sortOrder]}`
    : countText;
}
