import { useState, type ReactNode } from 'react';
import { QuickCheckInSheet } from '@/components/quickCheckIn/QuickCheckInSheet';
import { StageSheet } from '@/components/stages/StageSheet';
import type { PlantSummary } from '@/domain/plant';
import type { Stage } from '@/domain/stage';
import { useAction } from '@/hooks/useAction';
import { useArchiveWithUndo } from '@/hooks/useArchiveWithUndo';
import { formatCount } from '@/utils/numberFormat';
import { LocationSheet } from './LocationSheet';
import { SelectionToolbar } from './SelectionToolbar';
import { useBulkStageChange } from './useBulkStageChange';

type SheetName = 'checkIn' | 'stage' | 'location';

function findCommonStage(plants: readonly PlantSummary[]): Stage | null {
  const stage = plants[0]?.stage ?? null;
  return plants.every(plant => plant.stage === stage) ? stage : null;
}

interface SelectionActionsProps {
  plants: readonly PlantSummary[];
  /** The `archived` value that all of `plants` share. */
  isArchived: boolean;
  onSaved: () => void;
}

export function SelectionActions({
  plants,
  isArchived,
  onSaved,
}: SelectionActionsProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const setArchived = useArchiveWithUndo();
  const saveStage = useBulkStageChange(plants, onSaved);
  const plantIds = plants.map(plant => plant.id);

  const [toggleArchived] = useAction(async () => {
    await setArchived(plantIds, !isArchived);
    onSaved();
  });

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <SelectionToolbar
        isDisabled={plants.length === 0}
        actions={[
          {
            label: 'Check in',
            icon: 'water-outline',
            onPress: () => setOpenSheet('checkIn'),
          },
          {
            label: 'Stage',
            icon: 'leaf-outline',
            onPress: () => setOpenSheet('stage'),
          },
          {
            label: 'Location',
            icon: 'location-outline',
            onPress: () => setOpenSheet('location'),
          },
          {
            label: isArchived ? 'Unarchive' : 'Archive',
            icon: 'archive-outline',
            onPress: toggleArchived,
          },
        ]}
      />
      {openSheet === 'checkIn' && (
        <QuickCheckInSheet
          plants={plants}
          onSaved={onSaved}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'stage' && (
        <StageSheet
          subtitle={formatCount(plants.length, 'plant')}
          value={findCommonStage(plants)}
          onSelect={saveStage}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'location' && (
        <LocationSheet
          plantIds={plantIds}
          onSaved={onSaved}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
