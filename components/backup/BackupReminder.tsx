import type { ReactNode } from 'react';
import type { PlantSummary } from '@/domain/plant';

export function BackupReminder(_props: {
  plants: readonly PlantSummary[];
}): ReactNode {
  return null;
}
