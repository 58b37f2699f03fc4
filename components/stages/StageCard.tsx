import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { LinkButton } from '@/components/ui/LinkButton';
import { SectionCard } from '@/components/ui/SectionCard';
import { useToday } from '@/contexts/TodayContext';
import type { Plant } from '@/domain/plant';
import {
  getStageLabel,
  getStagePeriods,
  type Stage,
  type StagePeriod,
} from '@/domain/stage';
import { useAction } from '@/hooks/useAction';
import { useShowUndoToast } from '@/hooks/useShowUndoToast';
import {
  useChangeStage,
  useDeleteStageChanges,
  useStageHistory,
} from '@/hooks/useStages';
import { formatRecentDate, type IsoDate } from '@/utils/isoDate';
import { formatCount } from '@/utils/numberFormat';
import { RipeningEstimateRow } from './RipeningEstimateRow';
import { StageHistorySheet } from './StageHistorySheet';
import { StageSheet } from './StageSheet';
import { StageStepBar } from './StageStepBar';

function formatCurrentPeriod(
  { change, dayCount }: StagePeriod,
  today: IsoDate
): string {
  const label = getStageLabel(change.to);
  const dateText = formatRecentDate(change.date, today);
  if (change.date > today) return `${label} from ${dateText}`;
  if (change.date === today) return `${label} since today`;
  return `${label} since ${dateText} · ${formatCount(dayCount, 'day')}`;
}

export function StageCard({ plant }: { plant: Plant }): ReactNode {
  const today = useToday();
  const showUndoToast = useShowUndoToast();
  const changeStage = useChangeStage();
  const deleteStageChanges = useDeleteStageChanges();
  const { data: history = [] } = useStageHistory(plant.id);
  const [openSheet, setOpenSheet] = useState<'stage' | 'history' | null>(null);
  const currentPeriod = getStagePeriods(history, today).at(-1);

  const [saveStage] = useAction(async (stage: Stage) => {
    const [change] = await changeStage([plant.id], stage);
    if (!change) return;
    showUndoToast(`Moved to ${getStageLabel(stage)}`, () =>
      deleteStageChanges([change.id])
    );
  });

  return (
    <SectionCard
      title="Stage"
      icon="git-commit-outline"
      action={
        <LinkButton
          label="History"
          hasChevron
          onPress={() => setOpenSheet('history')}
        />
      }
    >
      <StageStepBar
        stage={plant.stage}
        onAdvance={saveStage}
        onChooseStage={() => setOpenSheet('stage')}
      />
      <AppText variant="caption">
        {currentPeriod
          ? formatCurrentPeriod(currentPeriod, today)
          : getStageLabel(plant.stage)}
      </AppText>
      <RipeningEstimateRow plant={plant} history={history} />
      {openSheet === 'stage' && (
        <StageSheet
          subtitle={plant.nickname}
          value={plant.stage}
          onSelect={saveStage}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'history' && (
        <StageHistorySheet plant={plant} onClose={() => setOpenSheet(null)} />
      )}
    </SectionCard>
  );
}
