import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { NoMatchesState } from '@/components/feedback/NoMatchesState';
import { Button } from '@/components/ui/Button';
import { DEFAULT_PLANT_FILTERS } from '@/domain/plantFilters';
import type { PlantFilterState } from './usePlantFilters';

const NONE_DUE_PROPS = {
  icon: 'water',
  tone: 'green',
  title: 'None of these plants is due',
  message: 'A plant is due again a week after its last check-in.',
} as const;
const EMPTY_STAGE_PROPS = {
  icon: 'leaf',
  title: 'None at this stage',
  message: 'Choose another stage, or show them all.',
} as const;

/** Says why a journal that has plants shows none. */
export function NoVisiblePlantsState({
  filterState,
}: {
  filterState: PlantFilterState;
}): ReactNode {
  const navigation = useNavigation();
  const { filters, plantsInScope, plantsByGroup, updateFilters, clearFilters } =
    filterState;

  if (plantsByGroup.get('all')?.length) {
    return (
      <EmptyState
        {...(filters.group === 'due' ? NONE_DUE_PROPS : EMPTY_STAGE_PROPS)}
      >
        <Button
          label="Show all"
          variant="secondary"
          onPress={() => updateFilters({ group: 'all' })}
        />
      </EmptyState>
    );
  }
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
        label="Add plant"
        icon="add"
        onPress={() => navigation.navigate('PlantForm', {})}
      />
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
