import type { ReactNode } from 'react';
import { FactRow } from '@/components/ui/FactRow';
import { SectionCard } from '@/components/ui/SectionCard';
import {
  calculateHarvestTotals,
  formatAverageHeat,
  type Harvest,
} from '@/domain/harvest';
import { formatFruitWeight, formatWeight } from '@/domain/weight';
import { usePreferences } from '@/hooks/usePreferences';
import { formatCount, formatNumber, NO_VALUE } from '@/utils/numberFormat';

export function HarvestTotalsCard({
  harvests,
}: {
  harvests: readonly Harvest[];
}): ReactNode {
  const { weightUnit } = usePreferences();
  const { weightG, fruitCount, weightPerFruitG, averageHeat, ratingCount } =
    calculateHarvestTotals(harvests);

  return (
    <SectionCard
      title="Totals"
      icon="basket-outline"
      note={
        ratingCount > 0 ? formatCount(ratingCount, 'heat rating') : undefined
      }
    >
      <FactRow
        facts={[
          {
            label: 'Weight',
            value: weightG > 0 ? formatWeight(weightG, weightUnit) : NO_VALUE,
          },
          {
            label: 'Fruit',
            value: fruitCount > 0 ? formatNumber(fruitCount) : NO_VALUE,
          },
          {
            label: 'Per fruit',
            value:
              weightPerFruitG === null
                ? NO_VALUE
                : formatFruitWeight(weightPerFruitG, weightUnit),
          },
          { label: 'Avg heat', value: formatAverageHeat(averageHeat) },
        ]}
      />
    </SectionCard>
  );
}
