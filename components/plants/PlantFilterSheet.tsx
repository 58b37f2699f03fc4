import type { ReactNode } from 'react';
import { ChoiceChips } from '@/components/forms/ChoiceChips';
import { Field } from '@/components/forms/Field';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { SheetBody } from '@/components/layout/SheetBody';
import { Button } from '@/components/ui/Button';
import { listLocations } from '@/domain/plantLocations';
import { PLANT_SORT_KEYS, type PlantSortKey } from '@/domain/plantSort';
import { formatCount } from '@/utils/numberFormat';
import type { PlantFilterState } from './usePlantFilters';

const SORT_LABELS: Record<PlantSortKey, string> = {
  startDate: 'Start date',
  name: 'Name',
  lastCheckIn: 'Last check-in',
};

interface PlantFilterSheetProps {
  filterState: PlantFilterState;
  onClose: () => void;
}

export function PlantFilterSheet({
  filterState,
  onClose,
}: PlantFilterSheetProps): ReactNode {
  const { filters, plantsInScope, visiblePlants, updateFilters } = filterState;
  // The selected location stays an option when no plant has it any more.
  const locationOptions = [
    ...new Set([null, ...listLocations(plantsInScope), filters.location]),
  ];

  return (
    <BottomSheet title="Filter and sort" onClose={onClose}>
      <SheetBody
        footer={
          <ButtonRow>
            <Button
              label="Clear filters"
              variant="secondary"
              onPress={filterState.clearFilters}
            />
            <Button
              label={`Show ${formatCount(visiblePlants.length, 'plant')}`}
              onPress={onClose}
            />
          </ButtonRow>
        }
      >
        <Field label="Show">
          <ChoiceChips
            options={['Active', 'Archived']}
            value={filters.archived ? 'Archived' : 'Active'}
            getLabel={option => option}
            onChange={option =>
              updateFilters({ archived: option === 'Archived' })
            }
          />
        </Field>
        <Field label="Sort by">
          <ChoiceChips
            options={PLANT_SORT_KEYS}
            value={filterState.sortKey}
            getLabel={sortKey => SORT_LABELS[sortKey]}
            onChange={filterState.setSortKey}
          />
        </Field>
        {locationOptions.length > 1 && (
          <Field label="Location">
            <ChoiceChips
              options={locationOptions}
              value={filters.location}
              getLabel={location => location ?? 'Anywhere'}
              onChange={location => updateFilters({ location })}
            />
          </Field>
        )}
      </SheetBody>
    </BottomSheet>
  );
}
