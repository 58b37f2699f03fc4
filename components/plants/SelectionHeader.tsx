import type { ReactNode } from 'react';
import { PageHeader } from '@/components/layout/PageHeader';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import type { Plant } from '@/domain/plant';
import { formatCount, formatNumber } from '@/utils/numberFormat';

interface SelectionHeaderProps {
  /** Can include plants that a later search or filter has hidden. */
  selectedPlants: readonly Plant[];
  visiblePlants: readonly Plant[];
  onChange: (plantIds: readonly string[]) => void;
  onExit: () => void;
}

export function SelectionHeader({
  selectedPlants,
  visiblePlants,
  onChange,
  onExit,
}: SelectionHeaderProps): ReactNode {
  const combinedIds = new Set(
    [...selectedPlants, ...visiblePlants].map(plant => plant.id)
  );
  const hiddenCount = combinedIds.size - visiblePlants.length;
  const isAllSelected =
    selectedPlants.length > 0 && selectedPlants.length === combinedIds.size;

  return (
    <PageHeader
      title={`${formatNumber(selectedPlants.length)} selected`}
      subtitle={
        hiddenCount > 0
          ? `${formatNumber(hiddenCount)} not shown`
          : `of ${formatCount(visiblePlants.length, 'plant')}`
      }
    >
      {isAllSelected ? (
        <Chip label="Deselect" onPress={() => onChange([])} />
      ) : (
        <Chip label="Select all" onPress={() => onChange([...combinedIds])} />
      )}
      <IconButton icon="close" label="Cancel selection" onPress={onExit} />
    </PageHeader>
  );
}
