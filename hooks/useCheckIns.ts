import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { CheckIn } from '@/domain/checkIn';
import type { CheckInService } from '@/services/checkIn.service';
import { useJournalMutation } from './useJournalMutation';

export function useCheckIns(plantId: string): UseQueryResult<CheckIn[]> {
  const { checkIns } = useServices();
  return useQuery({
    queryKey: ['checkIns', plantId],
    queryFn: () => checkIns.listCheckIns(plantId),
  });
}

export function useFeedNames(): UseQueryResult<string[]> {
  const { checkIns } = useServices();
  return useQuery({
    queryKey: ['feedNames'],
    queryFn: () => checkIns.listFeedNames(),
  });
}

export function useCreateCheckIns(): CheckInService['createCheckIns'] {
  const { checkIns } = useServices();
  return useJournalMutation(checkIns.createCheckIns.bind(checkIns), inputs =>
    inputs.map(input => input.plantId)
  );
}

export function useUpdateCheckIn(): CheckInService['updateCheckIn'] {
  const { checkIns } = useServices();
  return useJournalMutation(checkIns.updateCheckIn.bind(checkIns));
}

export function useDeleteCheckIns(): CheckInService['deleteCheckIns'] {
  const { checkIns } = useServices();
  return useJournalMutation(checkIns.deleteCheckIns.bind(checkIns));
}
