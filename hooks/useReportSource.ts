import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { ReportSource } from '@/domain/seasonReport';

export function useReportSource(): UseQueryResult<ReportSource> {
  const { report } = useServices();
  return useQuery({
    queryKey: ['reportSource'],
    queryFn: () => report.getReportSource(),
  });
}
