import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Card } from '@/components/ui/Card';
import { useToday } from '@/contexts/TodayContext';
import { rankCultivars } from '@/domain/cultivarRanking';
import { buildHarvestSeries } from '@/domain/harvestSeries';
import { getFirstWeekdayIndex } from '@/domain/preferences';
import {
  getPeriodLabel,
  getPeriodRange,
  type ReportPeriod,
} from '@/domain/reportPeriod';
import {
  buildSeasonReport,
  type CultivarResult,
  type ReportMetric,
  type ReportSource,
} from '@/domain/seasonReport';
import { usePreferences } from '@/hooks/usePreferences';
import { SPACING } from '@/theme/tokens';
import { CardSegment } from './CardSegment';
import { CultivarPlantsSheet } from './CultivarPlantsSheet';
import { HarvestChartCard } from './HarvestChartCard';
import { RankingHeader } from './RankingHeader';
import { RankingRow } from './RankingRow';
import { ReportTotals } from './ReportTotals';

interface ReportListProps {
  source: ReportSource;
  period: ReportPeriod;
}

export function ReportList({ source, period }: ReportListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const today = useToday();
  const { weekStart } = usePreferences();
  const [chosenMetric, setChosenMetric] = useState<ReportMetric | null>(null);
  const [openResult, setOpenResult] = useState<CultivarResult | null>(null);

  const range = useMemo(() => getPeriodRange(period, today), [period, today]);
  const report = useMemo(
    () => buildSeasonReport(source, range),
    [source, range]
  );
  const series = useMemo(
    () =>
      buildHarvestSeries(
        report.harvests,
        range.firstDate,
        getFirstWeekdayIndex(weekStart)
      ),
    [report, range, weekStart]
  );

  const { weightG, fruitCount } = report.totals;
  const metric =
    chosenMetric ??
    (weightG === 0 && fruitCount > 0 ? 'fruitCount' : 'yieldPerPlant');
  const ranking = useMemo(
    () => rankCultivars(report.cultivars, metric),
    [report, metric]
  );

  const header = (
    <View style={styles.header}>
      <ReportTotals report={report} />
      {series && (weightG > 0 || fruitCount > 0) ? (
        <HarvestChartCard series={series} />
      ) : (
        <Card>
          <EmptyState
            icon="bar-chart"
            tone="amber"
            title="Nothing picked yet"
            message="Log a harvest from any plant’s page to chart this period and rank your cultivars."
          />
        </Card>
      )}
      {ranking.length > 0 && (
        <CardSegment position="top">
          <RankingHeader metric={metric} onChange={setChosenMetric} />
        </CardSegment>
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={ranking}
        keyExtractor={result => result.name}
        renderItem={({ item }) => (
          <CardSegment position="middle">
            <RankingRow
              result={item}
              metric={metric}
              onPress={() => setOpenResult(item)}
            />
          </CardSegment>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SPACING.gutter,
          paddingBottom: insets.bottom + SPACING.gutter,
        }}
        ListHeaderComponent={header}
        ListFooterComponent={
          ranking.length > 0 ? <CardSegment position="bottom" /> : null
        }
      />
      {openResult && (
        <CultivarPlantsSheet
          result={openResult}
          periodLabel={getPeriodLabel(period)}
          onClose={() => setOpenResult(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.cardGap, paddingTop: 2 },
});
