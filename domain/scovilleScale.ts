import type { Cultivar } from './cultivar';
import { CULTIVARS } from './cultivarCatalog';
import type { ScovilleRange } from './scoville';

const SCALE_MAX_SHU = 3_000_000;
// The scale is near linear below this value, which gives 0 SHU a position.
const LINEAR_THRESHOLD_SHU = 100;
const MIN_INTERVAL_LENGTH = 0.04;

/** Positions on the logarithmic scale, from 0 to 1. */
export interface ScaleInterval {
  start: number;
  end: number;
}

function getScalePosition(shu: number): number {
  return (
    Math.log1p(shu / LINEAR_THRESHOLD_SHU) /
    Math.log1p(SCALE_MAX_SHU / LINEAR_THRESHOLD_SHU)
  );
}

/** Extends a narrow range to `MIN_INTERVAL_LENGTH`, so that it stays visible. */
export function getScaleInterval({
  shuMin,
  shuMax,
}: ScovilleRange): ScaleInterval {
  const end = Math.max(getScalePosition(shuMax), MIN_INTERVAL_LENGTH);
  const start = Math.min(getScalePosition(shuMin), end - MIN_INTERVAL_LENGTH);
  return { start, end };
}

function getScaleDistance(first: ScovilleRange, second: ScovilleRange): number {
  return (
    Math.abs(getScalePosition(first.shuMin) - getScalePosition(second.shuMin)) +
    Math.abs(getScalePosition(first.shuMax) - getScalePosition(second.shuMax))
  );
}

/** Returns the `count` other cultivars nearest on the scale, nearest first. */
export function listSimilarCultivars(
  cultivar: Cultivar,
  count: number
): Cultivar[] {
  return CULTIVARS.filter(other => other.id !== cultivar.id)
    .sort(
      (first, second) =>
        getScaleDistance(cultivar, first) - getScaleDistance(cultivar, second)
    )
    .slice(0, count);
}
