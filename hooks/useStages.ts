import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { StageChange } from '@/domain/stage';
import type { StageService } from '@/services/stage.service';
import { useJournalMutation } from './useJournalMutation';

export function useStageHistory(
  plantId: string
): UseQueryResult<StageChange[]> {
  const { stages } = useServices();
  return useQuery({
    queryKey: ['stageHistory', plantId],
    queryFn: () => stages.getStageHistory(plantId),
  });
}

export function useChangeStage(): StageService['changeStage'] {
  const { stages } = useServices();
  return useJournalMutation(stages.changeStage.bind(stages));
}

export function useUpdateStageChangeDate(): StageService['updateStageChangeDate'] {
  const { stages } = useServices();
  return useJournalMutation(stages.updateStageChangeDate.bind(stages));
}

export function useDeleteStageChange(): StageService['deleteStageChange'] {
  const { stages } = useServices();
  return useJournalMutation(stages.deleteStageChange.bind(stages));
}
