import type { TabRow } from '@/components/plantDetail/tabRow';
import type { PlantSummary } from '@/domain/plant';

export function useCheckInRows(_plant: PlantSummary): TabRow[] {
  return [];
}
