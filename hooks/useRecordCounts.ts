import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { RecordCounts } from '@/domain/journal';

export function useRecordCounts(
  plantId?: string
): UseQueryResult<RecordCounts> {
  const { journal } = useServices();
  return useQuery({
    queryKey: ['recordCounts', plantId],
    queryFn: () => journal.countRecords(plantId),
  });
}
