import { formatNumber } from '@/utils/numberFormat';
import { joinWithAnd } from '@/utils/text';
import type { Plant } from './plant';

/** Returns "A, B and 3 more", with at most `maxCount` nicknames. */
export function formatNicknames(
  plants: readonly Plant[],
  maxCount: number
): string {
  const parts = plants.slice(0, maxCount).map(plant => plant.nickname);
  const omittedCount = plants.length - parts.length;
  if (omittedCount > 0) parts.push(`${formatNumber(omittedCount)} more`);
  return joinWithAnd(parts);
}
