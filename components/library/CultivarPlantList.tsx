import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { Harvest } from '@/domain/harvest';
import type { PlantSummary } from '@/domain/plant';
import { groupBy } from '@/utils/collections';
import { formatCount } from '@/utils/numberFormat';
import { CultivarPlantRow } from './CultivarPlantRow';

const COLLAPSED_ROW_COUNT = 5;

interface CultivarPlantListProps {
  plants: readonly PlantSummary[];
  harvests: readonly Harvest[];
}

export function CultivarPlantList({
  plants,
  harvests,
}: CultivarPlantListProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (plants.length === 0) {
    return (
      <AppText>
        You haven’t grown this one yet. Start a plant to follow it from seed to
        harvest.
      </AppText>
    );
  }

  const visiblePlants = isExpanded
    ? plants
    : plants.slice(0, COLLAPSED_ROW_COUNT);
  const harvestsByPlantId = groupBy(harvests, harvest => harvest.plantId);

  return (
    <>
      {visiblePlants.map(plant => (
        <CultivarPlantRow
          key={plant.id}
          plant={plant}
          harvests={harvestsByPlantId.get(plant.id) ?? []}
        />
      ))}
      {visiblePlants.length < plants.length && (
        <Button
          label={`Show all ${formatCount(plants.length, 'plant')}`}
          variant="secondary"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
