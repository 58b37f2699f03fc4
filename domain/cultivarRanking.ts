import { formatCount, NO_VALUE } from '@/utils/numberFormat';
import { compareNames } from '@/utils/text';
import {
  formatAverageHeat,
  formatFruitCount,
  MAX_HEAT_RATING,
} from './harvest';
import type { WeightUnit } from './preferences';
import type { CultivarResult, ReportMetric } from './seasonReport';
import { formatTotalWeight } from './weight';

export interface RankedCultivar extends CultivarResult {
  /** The length of the cultivar's bar, from 0 to 1. */
  barFraction: number;
}

function compareByMetric(
  first: CultivarResult,
  second: CultivarResult,
  metric: ReportMetric
): number {
  const firstValue = first.metrics[metric];
  const secondValue = second.metrics[metric];
  if (firstValue === secondValue) return compareNames(first.name, second.name);
  if (firstValue === null) return 1;
  if (secondValue === null) return -1;
  return metric === 'daysToFirstHarvest'
    ? firstValue - secondValue
    : secondValue - firstValue;
}

/** Sorts best first: the highest figure, or the fewest days. No figure sorts last. */
export function rankCultivars(
  cultivars: readonly CultivarResult[],
  metric: ReportMetric
): RankedCultivar[] {
  const fullBarValue =
    metric === 'averageHeat'
      ? MAX_HEAT_RATING
      : Math.max(...cultivars.map(cultivar => cultivar.metrics[metric] ?? 0));
  return cultivars
    .map(cultivar => ({
      ...cultivar,
      barFraction:
        fullBarValue > 0 ? (cultivar.metrics[metric] ?? 0) / fullBarValue : 0,
    }))
    .sort((first, second) => compareByMetric(first, second, metric));
}

export function formatMetric(
  value: number | null,
  metric: ReportMetric,
  weightUnit: WeightUnit
): string {
  if (value === null) return NO_VALUE;
  switch (metric) {
    case 'yieldPerPlant':
    case 'totalYield':
      return formatTotalWeight(value, weightUnit);
    case 'fruitCount':
      return formatFruitCount(value);
    case 'averageHeat':
      return `${formatAverageHeat(value)} of ${MAX_HEAT_RATING}`;
    case 'daysToFirstHarvest':
      return formatCount(Math.round(value), 'day');
  }
}
