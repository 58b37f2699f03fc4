import type { ReactNode } from 'react';
import type { TabRow } from '@/components/plantDetail/tabRow';
import type { PlantSummary } from '@/domain/plant';

interface PhotoTab {
  rows: TabRow[];
  addPhotos: () => void;
  overlay: ReactNode;
}

export function usePhotoTab(_plant: PlantSummary): PhotoTab {
  return { rows: [], addPhotos() {}, overlay: null };
}
