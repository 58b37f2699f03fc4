import {
  addDaysToDate,
  formatDate,
  getDayOfMonth,
  getYear,
  type IsoDate,
} from '@/utils/isoDate';
import type { Species } from './cultivar';
import { findCultivar } from './cultivarCatalog';
import type { Plant } from './plant';
import { isSowingStage, type Stage, type StageChange } from './stage';

/** From sowing to transplant, including germination. */
const TRANSPLANT_LEAD_DAYS: Record<Species, number> = {
  annuum: 56,
  baccatum: 63,
  chinense: 70,
  frutescens: 70,
  pubescens: 84,
};

const FLOWER_TO_RIPE_DAYS: Record<Species, { min: number; max: number }> = {
  annuum: { min: 50, max: 75 },
  baccatum: { min: 55, max: 85 },
  chinense: { min: 50, max: 90 },
  frutescens: { min: 50, max: 80 },
  pubescens: { min: 75, max: 110 },
};

// Catalog days often mean green fruit, so the window extends further after them.
const DAYS_BEFORE_EXPECTED = 14;
const DAYS_AFTER_EXPECTED = 35;

const STAGES_BEFORE_FLOWERING: readonly (Stage | null)[] = [
  'seed',
  'germinating',
  'seedling',
  'vegetative',
  'dormant',
];

export interface RipeningEstimate {
  basis: 'sowing' | 'flowering';
  earliestDate: IsoDate;
  latestDate: IsoDate;
}

/** Returns null when the plant's records give no basis. `history` is oldest first. */
export function estimateRipening(
  plant: Plant,
  history: readonly StageChange[]
): RipeningEstimate | null {
  const cultivar = findCultivar(plant.cultivarId);
  if (
    !cultivar ||
    plant.archived ||
    plant.stage === 'dormant' ||
    plant.stage === 'harvested'
  )
    return null;

  // Dates from before a dormancy say nothing about the next crop.
  const dormancyIndex = history.findLastIndex(
    change => change.to === 'dormant'
  );
  const floweringChange = history
    .slice(dormancyIndex + 1)
    .findLast(
      change =>
        change.to === 'flowering' &&
        STAGES_BEFORE_FLOWERING.includes(change.from)
    );

  if (floweringChange) {
    const { min, max } = FLOWER_TO_RIPE_DAYS[cultivar.species];
    return {
      basis: 'flowering',
      earliestDate: addDaysToDate(floweringChange.date, min),
      latestDate: addDaysToDate(floweringChange.date, max),
    };
  }

  if (
    dormancyIndex >= 0 ||
    !isSowingStage(history[0]?.to) ||
    cultivar.daysToMaturity === null
  )
    return null;
  const expectedDays =
    TRANSPLANT_LEAD_DAYS[cultivar.species] + cultivar.daysToMaturity;
  return {
    basis: 'sowing',
    earliestDate: addDaysToDate(
      plant.startDate,
      expectedDays - DAYS_BEFORE_EXPECTED
    ),
    latestDate: addDaysToDate(
      plant.startDate,
      expectedDays + DAYS_AFTER_EXPECTED
    ),
  };
}

function formatHalfMonth(date: IsoDate, today: IsoDate): string {
  const monthText = formatDate(
    date,
    getYear(date) === getYear(today) ? 'longMonth' : 'longMonthYear'
  );
  return `${getDayOfMonth(date) <= 15 ? 'early' : 'late'} ${monthText}`;
}

/** Returns text such as "late July to early September". */
export function formatRipeningWindow(
  { earliestDate, latestDate }: RipeningEstimate,
  today: IsoDate
): string {
  return `${formatHalfMonth(earliestDate, today)} to ${formatHalfMonth(latestDate, today)}`;
}
