import { calculateMean, groupBy } from '@/utils/collections';
import {
  countDaysBetween,
  type DateRange,
  type IsoDate,
} from '@/utils/isoDate';
import { foldText } from '@/utils/text';
import {
  calculateHarvestTotals,
  type Harvest,
  type HarvestTotals,
} from './harvest';
import { getCultivarName, type PlantSummary } from './plant';
import { isSowingStage, type StageChange } from './stage';

export interface ReportSource {
  plants: PlantSummary[];
  /** Oldest first. */
  harvests: Harvest[];
  firstStageChanges: StageChange[];
}

export interface PlantResult {
  plant: PlantSummary;
  /** The plant's harvests in the period. */
  harvests: Harvest[];
  totals: HarvestTotals;
  /** Null unless the plant was sown and its first harvest is in the period. */
  daysToFirstHarvest: number | null;
}

export const REPORT_METRICS = [
  'yieldPerPlant',
  'totalYield',
  'fruitCount',
  'averageHeat',
  'daysToFirstHarvest',
] as const;
export type ReportMetric = (typeof REPORT_METRICS)[number];

export interface CultivarResult {
  name: string;
  cultivarId: string | null;
  plants: PlantResult[];
  ratingCount: number;
  /** A figure without a basis is null. Yields are in grams. */
  metrics: Record<ReportMetric, number | null>;
}

export interface SeasonReport {
  /** The harvests in the period, oldest first. */
  harvests: Harvest[];
  totals: HarvestTotals;
  plantCount: number;
  cultivars: CultivarResult[];
}

function isInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.firstDate && date <= range.lastDate;
}

/** An archived plant counts as growing until its last check-in or harvest. */
function wasGrownInRange(
  plant: PlantSummary,
  lastHarvestDate: IsoDate | undefined,
  range: DateRange
): boolean {
  if (plant.startDate > range.lastDate) return false;
  const recordDates = [plant.startDate, plant.lastCare?.date, lastHarvestDate];
  return (
    !plant.archived ||
    recordDates.some(date => date !== undefined && date >= range.firstDate)
  );
}

function buildPlantResults(
  source: ReportSource,
  range: DateRange
): PlantResult[] {
  const harvestsByPlant = groupBy(source.harvests, harvest => harvest.plantId);
  const firstStageByPlant = new Map(
    source.firstStageChanges.map(change => [change.plantId, change.to])
  );

  return source.plants
    .filter(plant =>
      wasGrownInRange(plant, harvestsByPlant.get(plant.id)?.at(-1)?.date, range)
    )
    .map(plant => {
      const allHarvests = harvestsByPlant.get(plant.id) ?? [];
      const harvests = allHarvests.filter(harvest =>
        isInRange(harvest.date, range)
      );
      const firstDate = allHarvests[0]?.date;
      const hasDaysToFirstHarvest =
        firstDate !== undefined &&
        isInRange(firstDate, range) &&
        isSowingStage(firstStageByPlant.get(plant.id));
      return {
        plant,
        harvests,
        totals: calculateHarvestTotals(harvests),
        daysToFirstHarvest: hasDaysToFirstHarvest
          ? countDaysBetween(plant.startDate, firstDate)
          : null,
      };
    });
}

function buildCultivarResult(plants: PlantResult[]): CultivarResult {
  const totals = calculateHarvestTotals(
    plants.flatMap(result => result.harvests)
  );
  // A library cultivar names the group when typed text folds to the same name.
  const namingPlant = (
    plants.find(({ plant }) => plant.cultivarId !== null) ?? plants[0]
  )?.plant;

  return {
    name: namingPlant ? getCultivarName(namingPlant) : '',
    cultivarId: namingPlant?.cultivarId ?? null,
    plants,
    ratingCount: totals.ratingCount,
    metrics: {
      yieldPerPlant: calculateMean(
        plants
          .map(result => result.totals.weightG)
          .filter(weightG => weightG > 0)
      ),
      totalYield: totals.weightG > 0 ? totals.weightG : null,
      fruitCount: totals.fruitCount > 0 ? totals.fruitCount : null,
      averageHeat: totals.averageHeat,
      daysToFirstHarvest: calculateMean(
        plants
          .map(result => result.daysToFirstHarvest)
          .filter(dayCount => dayCount !== null)
      ),
    },
  };
}

export function buildSeasonReport(
  source: ReportSource,
  range: DateRange
): SeasonReport {
  const harvests = source.harvests.filter(harvest =>
    isInRange(harvest.date, range)
  );
  const plantResults = buildPlantResults(source, range);
  const resultsByCultivar = groupBy(plantResults, result =>
    foldText(getCultivarName(result.plant))
  );

  return {
    harvests,
    totals: calculateHarvestTotals(harvests),
    plantCount: plantResults.length,
    cultivars: [...resultsByCultivar.values()].map(buildCultivarResult),
  };
}
