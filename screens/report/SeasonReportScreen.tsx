import { useState, type ReactNode } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { PeriodButton } from '@/components/report/PeriodButton';
import { ReportList } from '@/components/report/ReportList';
import { useToday } from '@/contexts/TodayContext';
import {
  getDefaultPeriod,
  listPeriods,
  type ReportPeriod,
} from '@/domain/reportPeriod';
import { useReportSource } from '@/hooks/useReportSource';
import type { ScreenProps } from '@/navigation/routes';

export function SeasonReportScreen({
  navigation,
}: ScreenProps<'SeasonReport'>): ReactNode {
  const today = useToday();
  const sourceQuery = useReportSource();
  const [chosenPeriod, setChosenPeriod] = useState<ReportPeriod | null>(null);
  const harvests = sourceQuery.data?.harvests ?? [];
  const period = chosenPeriod ?? getDefaultPeriod(harvests, today);

  return (
    <Screen>
      <PageHeader title="Season report" onBack={navigation.goBack}>
        {sourceQuery.data && (
          <PeriodButton
            periods={listPeriods(harvests, today)}
            value={period}
            onChange={setChosenPeriod}
          />
        )}
      </PageHeader>
      <QueryView query={sourceQuery}>
        {source => <ReportList source={source} period={period} />}
      </QueryView>
    </Screen>
  );
}
