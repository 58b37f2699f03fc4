import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { StageHistoryEntry } from '@/domain/stage';
import type { StageService } from '@/services/stage.service';
import { useJournalMutation } from './useJournalMutation';

export function useStageHistory(
  plantId: string
): UseQueryResult<StageHistoryEntry[]> {
  const { stages } = useServices();
  return useQuery({
    queryKey: ['stageHistory', plantId],
    queryFn: () => stages.getStageHistory(plantId),
  });
}

export function useChangeStage(): StageService['changeStage'] {
  const { stages } = useServices();
  return useJournalMutation(
    stages.changeStage.bind(stages),
    plantIds => plantIds
  );
}

export function useUpdateStageChangeDate(): StageService['updateStageChangeDate'] {
  const { stages } = useServices();
  return useJournalMutation(stages.updateStageChangeDate.bind(stages));
}

export function useDeleteStageChanges(): StageService['deleteStageChanges'] {
  const { stages } = useServices();
  return useJournalMutation(stages.deleteStageChanges.bind(stages));
}
