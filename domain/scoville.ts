import { formatNumber } from '@/utils/numberFormat';
import { joinWithDots } from '@/utils/text';
import type { Cultivar } from './cultivar';

export type ScovilleRange = Pick<Cultivar, 'shuMin' | 'shuMax'>;

/** Always gives both bounds, because no single value describes a cultivar. */
export function formatScovilleRange({ shuMin, shuMax }: ScovilleRange): string {
  return joinWithDots([
    `${formatNumber(shuMin)}–${formatNumber(shuMax)} SHU`,
    shuMax === 0 && 'No heat',
  ]);
}
