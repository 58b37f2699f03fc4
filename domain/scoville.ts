import { formatNumber } from '@/utils/numberFormat';
import { joinWithCommas, joinWithDots } from '@/utils/text';
import type { Cultivar } from './cultivar';

export type ScovilleRange = Pick<Cultivar, 'shuMin' | 'shuMax'>;

/** Returns the two parts of `formatScovilleRange`, for separate styling. */
export function formatScovilleParts({ shuMin, shuMax }: ScovilleRange): {
  bounds: string;
  suffix: string;
} {
  return {
    bounds: `${formatNumber(shuMin)}–${formatNumber(shuMax)}`,
    suffix: joinWithDots(['SHU', shuMax === 0 && 'No heat']),
  };
}

/** Always gives both bounds, because no single value describes a cultivar. */
export function formatScovilleRange(range: ScovilleRange): string {
  const { bounds, suffix } = formatScovilleParts(range);
  return `${bounds} ${suffix}`;
}

/** Spells the range out for screen readers, which may skip an en dash. */
export function describeScovilleRange({
  shuMin,
  shuMax,
}: ScovilleRange): string {
  return joinWithCommas([
    `${formatNumber(shuMin)} to ${formatNumber(shuMax)} Scoville heat units`,
    shuMax === 0 && 'no heat',
  ]);
}
