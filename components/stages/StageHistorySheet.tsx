import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { SheetBody } from '@/components/layout/SheetBody';
import { useToday } from '@/contexts/TodayContext';
import type { Plant } from '@/domain/plant';
import { getStagePeriods } from '@/domain/stage';
import { useStageHistory } from '@/hooks/useStages';
import { StageDurationBar } from './StageDurationBar';
import { StageHistoryRow } from './StageHistoryRow';

interface StageHistorySheetProps {
  plant: Plant;
  onClose: () => void;
}

export function StageHistorySheet({
  plant,
  onClose,
}: StageHistorySheetProps): ReactNode {
  const today = useToday();
  const historyQuery = useStageHistory(plant.id);

  return (
    <BottomSheet
      title="Stage history"
      subtitle={plant.nickname}
      onClose={onClose}
    >
      <QueryView query={historyQuery}>
        {history => {
          const periods = getStagePeriods(history, today);
          return (
            <SheetBody>
              <StageDurationBar periods={periods} />
              {periods.map(period => (
                <StageHistoryRow
                  key={period.change.id}
                  period={period}
                  startDate={plant.startDate}
                />
              ))}
            </SheetBody>
          );
        }}
      </QueryView>
    </BottomSheet>
  );
}
