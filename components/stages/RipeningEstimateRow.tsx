import type { ReactNode } from 'react';
import { CardFooter } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/contexts/TodayContext';
import type { Plant } from '@/domain/plant';
import {
  estimateRipening,
  formatRipeningWindow,
} from '@/domain/ripeningEstimate';
import type { StageChange } from '@/domain/stage';
import { useRecordCounts } from '@/hooks/useRecordCounts';
import { capitalizeText } from '@/utils/text';

interface RipeningEstimateRowProps {
  plant: Plant;
  history: readonly StageChange[];
}

/** Renders nothing after the first harvest, or without a basis for an estimate. */
export function RipeningEstimateRow({
  plant,
  history,
}: RipeningEstimateRowProps): ReactNode {
  const today = useToday();
  const { data: counts } = useRecordCounts(plant.id);
  const estimate = estimateRipening(plant, history);

  if (estimate === null || counts?.harvests !== 0) return null;
  return (
    <CardFooter>
      <ListRow
        icon="hourglass"
        tone="amber"
        title={capitalizeText(formatRipeningWindow(estimate, today))}
        subtitle={
          estimate.latestDate < today
            ? 'This ripening estimate has passed'
            : `Ripening estimate, from the ${estimate.basis} date`
        }
      />
    </CardFooter>
  );
}
