import type { ReactNode } from 'react';
import { getHeatTone } from '@/components/harvests/heatTone';
import { AppText } from '@/components/ui/AppText';
import { CardFooter } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import {
  calculateHarvestTotals,
  formatAverageHeat,
  MAX_HEAT_RATING,
  type Harvest,
} from '@/domain/harvest';
import { formatCount } from '@/utils/numberFormat';

export function AverageHeatRow({
  harvests,
}: {
  harvests: readonly Harvest[];
}): ReactNode {
  const { averageHeat, ratingCount } = calculateHarvestTotals(harvests);
  const averageText = formatAverageHeat(averageHeat);
  const basisText =
    averageHeat === null
      ? 'No ratings yet'
      : `Out of ${MAX_HEAT_RATING}, from ${formatCount(ratingCount, 'rating')}`;

  return (
    <CardFooter aria-label={`Your average heat: ${averageText}. ${basisText}`}>
      <ListRow
        icon="flame"
        tone={averageHeat === null ? 'gray' : getHeatTone(averageHeat)}
        title="Your average heat"
        subtitle={basisText}
        trailing={<AppText variant="metric">{averageText}</AppText>}
      />
    </CardFooter>
  );
}
