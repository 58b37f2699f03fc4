import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { NoMatchesState } from '@/components/feedback/NoMatchesState';
import { Button } from '@/components/ui/Button';
import { DEFAULT_PLANT_FILTERS } from '@/domain/plantFilters';
import type { PlantFilterState } from './usePlantFilters';

/** Says why a journal that has plants shows none. */
export function NoVisiblePlantsState({
  filterState,
}: {
  filterState: PlantFilterState;
}): ReactNode {
  const { filters, plantsInScope, updateFilters, clearFilters } = filterState;

  if (plantsInScope.length > 0)
    return <NoMatchesState title="No plants match" onClear={clearFilters} />;
  if (filters.archived) {
    return (
      <EmptyState
        icon="archive"
        title="No archived plants"
        message="Archive a plant when its season ends. Its records stay."
      >
        <Button
          label="Show active plants"
          variant="secondary"
          onPress={clearFilters}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="archive"
      title="All your plants are archived"
      message="Add a plant to start a new season, or look back at the last one."
    >
      <Button
        label="Show archived plants"
        variant="secondary"
        onPress={() =>
          updateFilters({ ...DEFAULT_PLANT_FILTERS, archived: true })
        }
      />
    </EmptyState>
  );
}
