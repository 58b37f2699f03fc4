import { STAGE_ICONS } from '@/components/stages/stageIcons';
import { useRequestConfirmation } from '@/contexts/ConfirmationContext';
import { useShowToast } from '@/contexts/ToastContext';
import { formatNicknames } from '@/domain/nicknameList';
import type { Plant } from '@/domain/plant';
import { getStageLabel, type Stage } from '@/domain/stage';
import { useAction } from '@/hooks/useAction';
import { useShowUndoToast } from '@/hooks/useShowUndoToast';
import { useChangeStage, useDeleteStageChanges } from '@/hooks/useStages';
import { formatCount } from '@/utils/numberFormat';

const MAX_NAMED_PLANT_COUNT = 8;

function formatSkippedPlants(plants: readonly Plant[], stage: Stage): string {
  return `${formatNicknames(plants, MAX_NAMED_PLANT_COUNT)} ${plants.length === 1 ? 'is' : 'are'} already at ${getStageLabel(stage)}.`;
}

/** Returns a handler that moves `plants` to a stage, after naming those that it skips. */
export function useBulkStageChange(
  plants: readonly Plant[],
  onSaved: () => void
): (stage: Stage) => void {
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  const requestConfirmation = useRequestConfirmation();
  const changeStage = useChangeStage();
  const deleteStageChanges = useDeleteStageChanges();

  const [saveStage] = useAction(async (stage: Stage) => {
    const skippedPlants = plants.filter(plant => plant.stage === stage);
    const plantIds = plants
      .filter(plant => plant.stage !== stage)
      .map(plant => plant.id);
    const countText = formatCount(plantIds.length, 'plant');

    if (plantIds.length === 0) {
      showToast({
        status: 'warning',
        title: 'Nothing to change',
        detail: formatSkippedPlants(skippedPlants, stage),
      });
      return;
    }
    if (skippedPlants.length > 0) {
      const isConfirmed = await requestConfirmation({
        icon: STAGE_ICONS[stage],
        title: `Move ${countText} to ${getStageLabel(stage)}?`,
        message: formatSkippedPlants(skippedPlants, stage),
        confirmLabel: 'Move',
      });
      if (!isConfirmed) return;
    }

    const changes = await changeStage(plantIds, stage);
    showUndoToast(`${countText} moved to ${getStageLabel(stage)}`, () =>
      deleteStageChanges(changes.map(change => change.id))
    );
    onSaved();
  });
  return saveStage;
}
