import type { ToneName } from '@/theme/colors';

/** Returns the tone nearest to `heatRating`'s position on the heat gradient. */
export function getHeatTone(heatRating: number): ToneName {
  if (heatRating < 2) return 'green';
  if (heatRating < 4) return 'amber';
  return heatRating < 7 ? 'orange' : 'red';
}
