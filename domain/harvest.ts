import { z } from 'zod';
import { calculateMean, sumBy } from '@/utils/collections';
import {
  formatCount,
  formatNumber,
  formatOneDecimal,
  NO_VALUE,
} from '@/utils/numberFormat';
import {
  amountSchema,
  countSchema,
  idSchema,
  isoDateSchema,
  textSchema,
} from './fields';
import type { WeightUnit } from './preferences';
import { formatFruitWeight, formatTotalWeight } from './weight';

const MAX_WEIGHT_G = 100_000;
export const MAX_HEAT_RATING = 10;

/** The fields of a harvest that the grower enters. */
export const harvestFieldsSchema = z.object({
  plantId: idSchema,
  date: isoDateSchema,
  count: countSchema,
  weightG: amountSchema.max(
    MAX_WEIGHT_G,
    `Enter at most ${formatNumber(MAX_WEIGHT_G)} g`
  ),
  tastingNotes: textSchema,
  heatRating: countSchema
    .max(MAX_HEAT_RATING, `Rate the heat from 0 to ${MAX_HEAT_RATING}`)
    .nullable(),
});
export type HarvestInput = z.infer<typeof harvestFieldsSchema>;

export const harvestSchema = harvestFieldsSchema.extend({ id: idSchema });
export type Harvest = z.infer<typeof harvestSchema>;

export interface HarvestTotals {
  fruitCount: number;
  weightG: number;
  /** Null when no harvest has both a count and a weight. */
  weightPerFruitG: number | null;
  /** Null when no harvest is rated. */
  averageHeat: number | null;
  ratingCount: number;
}

export function calculateHarvestTotals(
  harvests: readonly Pick<Harvest, 'count' | 'weightG' | 'heatRating'>[]
): HarvestTotals {
  const completeHarvests = harvests.filter(
    harvest => harvest.count > 0 && harvest.weightG > 0
  );
  const ratings = harvests
    .map(harvest => harvest.heatRating)
    .filter(rating => rating !== null);

  return {
    fruitCount: sumBy(harvests, harvest => harvest.count),
    weightG: sumBy(harvests, harvest => harvest.weightG),
    weightPerFruitG:
      completeHarvests.length === 0
        ? null
        : sumBy(completeHarvests, harvest => harvest.weightG) /
          sumBy(completeHarvests, harvest => harvest.count),
    averageHeat: calculateMean(ratings),
    ratingCount: ratings.length,
  };
}

export function formatAverageHeat(averageHeat: number | null): string {
  return averageHeat === null ? NO_VALUE : formatOneDecimal(averageHeat);
}

export function formatFruitCount(fruitCount: number): string {
  return formatCount(fruitCount, 'fruit', 'fruit');
}

/** A total of 0 was not recorded, so it shows as no value. */
export function formatHarvestTotals(
  { weightG, fruitCount, weightPerFruitG, averageHeat }: HarvestTotals,
  weightUnit: WeightUnit
): Record<'weight' | 'fruitCount' | 'weightPerFruit' | 'averageHeat', string> {
  return {
    weight: weightG > 0 ? formatTotalWeight(weightG, weightUnit) : NO_VALUE,
    fruitCount: fruitCount > 0 ? formatNumber(fruitCount) : NO_VALUE,
    weightPerFruit:
      weightPerFruitG === null
        ? NO_VALUE
        : formatFruitWeight(weightPerFruitG, weightUnit),
    averageHeat: formatAverageHeat(averageHeat),
  };
}
