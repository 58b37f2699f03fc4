import type { ReactNode } from 'react';
import { FactRow } from '@/components/ui/FactRow';
import { SectionCard } from '@/components/ui/SectionCard';
import {
  calculateHarvestTotals,
  formatHarvestTotals,
  type Harvest,
} from '@/domain/harvest';
import { usePreferences } from '@/hooks/usePreferences';
import { formatCount } from '@/utils/numberFormat';

export function HarvestTotalsCard({
  harvests,
}: {
  harvests: readonly Harvest[];
}): ReactNode {
  const { weightUnit } = usePreferences();
  const totals = calculateHarvestTotals(harvests);
  const texts = formatHarvestTotals(totals, weightUnit);

  return (
    <SectionCard
      title="Totals"
      icon="basket-outline"
      note={
        totals.ratingCount > 0
          ? formatCount(totals.ratingCount, 'heat rating')
          : undefined
      }
    >
      <FactRow
        facts={[
          { label: 'Weight', value: texts.weight },
          { label: 'Fruit', value: texts.fruitCount },
          { label: 'Per fruit', value: texts.weightPerFruit },
          { label: 'Avg heat', value: texts.averageHeat },
        ]}
      />
    </SectionCard>
  );
}
