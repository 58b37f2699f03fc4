import type { PropsWithChildren, ReactNode } from 'react';
import { PageHeader } from '@/components/layout/PageHeader';
import { useToday } from '@/contexts/TodayContext';
import { formatDate } from '@/utils/isoDate';

export function PlantsHeader({ children }: PropsWithChildren): ReactNode {
  const today = useToday();
  return (
    <PageHeader
      title="Plants"
      subtitle={formatDate(today, 'longWeekdayDayMonth')}
    >
      {children}
    </PageHeader>
  );
}
