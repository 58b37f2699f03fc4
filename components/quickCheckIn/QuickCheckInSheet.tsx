import type { ReactNode } from 'react';
import type { PlantSummary } from '@/domain/plant';

export function QuickCheckInSheet(_props: {
  plants: readonly PlantSummary[];
  onSaved?: () => void;
  onClose: () => void;
}): ReactNode {
  return null;
}
