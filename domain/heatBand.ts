import type { ScovilleRange } from './scoville';

export const HEAT_BANDS = [
  'sweet',
  'mild',
  'medium',
  'hot',
  'veryHot',
  'superhot',
] as const;
export type HeatBand = (typeof HEAT_BANDS)[number];

export const HEAT_BAND_LABELS: Record<HeatBand, string> = {
  sweet: 'Sweet',
  mild: 'Mild',
  medium: 'Medium',
  hot: 'Hot',
  veryHot: 'Very hot',
  superhot: 'Superhot',
};

/** The limits are Ristra's own, because no standard defines heat bands. */
export function getHeatBand({ shuMax }: ScovilleRange): HeatBand {
  if (shuMax === 0) return 'sweet';
  if (shuMax <= 2_500) return 'mild';
  if (shuMax <= 30_000) return 'medium';
  if (shuMax <= 100_000) return 'hot';
  if (shuMax <= 600_000) return 'veryHot';
  return 'superhot';
}
