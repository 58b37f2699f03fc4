import { formatNumber } from '@/utils/numberFormat';
import { joinWithCommas, joinWithDots } from '@/utils/text';
import type { Care } from './checkIn';

export function isWateredOrFed(care: Care | null): boolean {
  return care !== null && (care.watered || care.fed);
}

export function formatWatering({ watered, waterMl }: Care): string {
  if (!watered) return 'Not watered';
  return waterMl === null ? 'Watered' : `${formatNumber(waterMl)} ml`;
}

export function formatFeeding({ fed, feedName, feedStrength }: Care): string {
  return fed ? joinWithCommas([feedName || 'Fed', feedStrength]) : 'Not fed';
}

export function formatCare(care: Care): string {
  return joinWithDots([formatWatering(care), formatFeeding(care)]);
}
