import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { buildQueryRows, type TabRow } from '@/components/plantDetail/tabRow';
import { Button } from '@/components/ui/Button';
import type { Plant } from '@/domain/plant';
import { useHarvests } from '@/hooks/useHarvests';
import { HarvestCard } from './HarvestCard';
import { HarvestTotalsCard } from './HarvestTotalsCard';

export function useHarvestRows(plant: Plant): TabRow[] {
  const navigation = useNavigation();
  const harvestsQuery = useHarvests(plant.id);

  function openForm(harvestId?: string): void {
    navigation.navigate('HarvestForm', { plantId: plant.id, harvestId });
  }

  const emptyRow: TabRow = {
    key: 'noHarvests',
    type: 'noHarvests',
    element: (
      <EmptyState
        icon="basket"
        tone="orange"
        title="No harvests yet"
        message="When you pick, note the count, the weight and how hot they were."
      >
        <Button label="Log a harvest" variant="secondary" onPress={openForm} />
      </EmptyState>
    ),
  };

  return buildQueryRows(harvestsQuery, harvests => {
    if (harvests.length === 0) return [emptyRow];
    return [
      {
        key: 'harvestTotals',
        type: 'harvestTotals',
        element: <HarvestTotalsCard harvests={harvests} />,
      },
      ...harvests.map((harvest, index) => ({
        key: harvest.id,
        type: 'harvest',
        element: (
          <HarvestCard
            harvest={harvest}
            harvestNumber={harvests.length - index}
            onPress={() => openForm(harvest.id)}
          />
        ),
      })),
    ];
  });
}
