import type { GrowthPoint } from '@/domain/growth';

const MIN_WEEK_SPAN = 4;
const MAX_WEEK_INTERVAL_COUNT = 6;

interface GrowthAxes {
  firstWeek: number;
  lastWeek: number;
  weekTicks: number[];
  maxCount: number;
  countTicks: number[];
}

/** Rounds up to a whole number below 5, a multiple of 5 below 100, and so on. */
function roundUpCountStep(step: number): number {
  if (step <= 5) return Math.max(1, Math.ceil(step));
  const unit = Math.max(5, 10 ** Math.floor(Math.log10(step)) / 2);
  return Math.ceil(step / unit) * unit;
}

/** Returns axes with whole-number ticks that cover the non-empty `points`. */
export function getGrowthAxes(points: readonly GrowthPoint[]): GrowthAxes {
  const weekNumbers = points.map(point => point.weekNumber);
  const firstWeek = Math.min(...weekNumbers);
  const lastWeek = Math.max(...weekNumbers, firstWeek + MIN_WEEK_SPAN);
  const weekStep = Math.ceil((lastWeek - firstWeek) / MAX_WEEK_INTERVAL_COUNT);
  const countStep = roundUpCountStep(
    Math.max(...points.map(point => point.count)) / 2
  );

  return {
    firstWeek,
    lastWeek,
    // Counted back from `lastWeek`, so that the latest week has a label.
    weekTicks: Array.from(
      { length: Math.floor((lastWeek - firstWeek) / weekStep) + 1 },
      (_, index) => lastWeek - index * weekStep
    ).reverse(),
    maxCount: 2 * countStep,
    countTicks: [0, countStep, 2 * countStep],
  };
}
