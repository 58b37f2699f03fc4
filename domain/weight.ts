import { formatNumber, formatOneDecimal } from '@/utils/numberFormat';
import type { WeightUnit } from './preferences';

const GRAMS_PER_OUNCE = 28.3495;

/** Formats `weightG` in `unit` to one decimal, without the unit symbol. */
export function formatWeightValue(weightG: number, unit: WeightUnit): string {
  if (unit === 'oz') return formatOneDecimal(weightG / GRAMS_PER_OUNCE);
  // The smallest pods weigh under 1 g, where a second decimal is significant.
  return formatNumber(weightG < 1 ? weightG : Math.round(weightG * 10) / 10);
}

export function formatWeight(weightG: number, unit: WeightUnit): string {
  return `${formatWeightValue(weightG, unit)} ${unit}`;
}

/** Uses grams for a fruit under 0.1 oz, which one decimal cannot show. */
export function formatFruitWeight(weightG: number, unit: WeightUnit): string {
  return formatWeight(weightG, weightG < GRAMS_PER_OUNCE / 10 ? 'g' : unit);
}

/** Drops the decimal from a total of 100 g or more that is shown in grams. */
export function roundTotalWeight(weightG: number, unit: WeightUnit): number {
  return unit === 'g' && weightG >= 100 ? Math.round(weightG) : weightG;
}

export function formatTotalWeight(weightG: number, unit: WeightUnit): string {
  return formatWeight(roundTotalWeight(weightG, unit), unit);
}
