import { useState, type ReactNode } from 'react';
import type { CheckInInput } from '@/domain/checkIn';
import type { PlantSummary } from '@/domain/plant';
import { useCheckInWithUndo } from '@/hooks/useCheckInWithUndo';
import { BulkCheckInSheet } from './BulkCheckInSheet';
import { SingleCheckInSheet } from './SingleCheckInSheet';

interface QuickCheckInSheetProps {
  /** Read once, so the refetch after a save does not redraw the closing sheet. */
  plants: readonly PlantSummary[];
  /** Called after a successful save, before `onClose`. */
  onSaved?: () => void;
  onClose: () => void;
}

/** Records today's watering and feeding of one plant or of many. */
export function QuickCheckInSheet({
  plants,
  onSaved,
  onClose,
}: QuickCheckInSheetProps): ReactNode {
  const checkInWithUndo = useCheckInWithUndo();
  const [initialPlants] = useState(plants);
  const onlyPlant = initialPlants.length === 1 ? initialPlants[0] : undefined;

  async function saveCheckIns(inputs: CheckInInput[]): Promise<void> {
    await checkInWithUndo(inputs);
    onSaved?.();
    onClose();
  }

  return onlyPlant ? (
    <SingleCheckInSheet
      plant={onlyPlant}
      onSave={saveCheckIns}
      onClose={onClose}
    />
  ) : (
    <BulkCheckInSheet
      plants={initialPlants}
      onSave={saveCheckIns}
      onClose={onClose}
    />
  );
}
