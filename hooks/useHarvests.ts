import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { Harvest } from '@/domain/harvest';
import type { HarvestService } from '@/services/harvest.service';
import { useJournalMutation } from './useJournalMutation';

export function useHarvests(plantId: string): UseQueryResult<Harvest[]> {
  const { harvests } = useServices();
  return useQuery({
    queryKey: ['harvests', plantId],
    queryFn: () => harvests.listHarvests(plantId),
  });
}

export function useCultivarHarvests(
  cultivarId: string
): UseQueryResult<Harvest[]> {
  const { harvests } = useServices();
  return useQuery({
    queryKey: ['cultivarHarvests', cultivarId],
    queryFn: () => harvests.listCultivarHarvests(cultivarId),
  });
}

export function useCreateHarvest(): HarvestService['createHarvest'] {
  const { harvests } = useServices();
  return useJournalMutation(harvests.createHarvest.bind(harvests), input => [
    input.plantId,
  ]);
}

export function useUpdateHarvest(): HarvestService['updateHarvest'] {
  const { harvests } = useServices();
  return useJournalMutation(harvests.updateHarvest.bind(harvests));
}

export function useDeleteHarvest(): HarvestService['deleteHarvest'] {
  const { harvests } = useServices();
  return useJournalMutation(harvests.deleteHarvest.bind(harvests));
}
