import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { BackupReminder } from '@/components/backup/BackupReminder';
import { QuickCheckInSheet } from '@/components/quickCheckIn/QuickCheckInSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useToday } from '@/contexts/TodayContext';
import { createDueStatusGetter } from '@/domain/dueStatus';
import type { PlantSummary } from '@/domain/plant';
import { AddPlantButton } from './AddPlantButton';
import { DueBanner } from './DueBanner';
import { NoVisiblePlantsState } from './NoVisiblePlantsState';
import { PlantCardList } from './PlantCardList';
import { PlantFilterBar } from './PlantFilterBar';
import { PlantsHeader } from './PlantsHeader';
import { SelectionActions } from './SelectionActions';
import { SelectionHeader } from './SelectionHeader';
import { useAddedPlantIds } from './useAddedPlantIds';
import { usePlantFilters } from './usePlantFilters';
import { usePlantSelection } from './usePlantSelection';

/** The Plants tab of a journal that has at least one plant. */
export function PlantList({
  plants,
}: {
  plants: readonly PlantSummary[];
}): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const getDueStatus = useMemo(() => createDueStatusGetter(today), [today]);
  const filterState = usePlantFilters(plants, getDueStatus);
  const { selectedIds, setSelection, togglePlant, exitSelection } =
    usePlantSelection();
  const [checkInPlants, setCheckInPlants] = useState<
    readonly PlantSummary[] | null
  >(null);
  const addedIds = useAddedPlantIds(plants, () => {
    filterState.clearFilters();
    exitSelection();
  });

  const { filters, plantsInScope, visiblePlants } = filterState;
  const selectedPlants =
    selectedIds && plantsInScope.filter(plant => selectedIds.has(plant.id));

  return (
    <>
      {selectedPlants ? (
        <SelectionHeader
          selectedPlants={selectedPlants}
          visiblePlants={visiblePlants}
          onChange={setSelection}
          onExit={exitSelection}
        />
      ) : (
        <PlantsHeader>
          <IconButton
            icon="checkbox-outline"
            label="Select plants"
            isDisabled={visiblePlants.length === 0}
            onPress={() => setSelection([])}
          />
          <IconButton
            icon="bar-chart-outline"
            label="Season report"
            onPress={() => navigation.navigate('SeasonReport')}
          />
        </PlantsHeader>
      )}
      <PlantCardList
        plants={visiblePlants}
        addedIds={addedIds}
        selectedIds={selectedIds}
        getDueStatus={getDueStatus}
        header={
          <>
            {/* A search needs this space for its results above the keyboard. */}
            {filters.query === '' && (
              <>
                <DueBanner
                  plants={filterState.plantsByGroup.get('all') ?? []}
                  getDueStatus={getDueStatus}
                  onCheckIn={selectedIds ? undefined : setCheckInPlants}
                />
                <BackupReminder plants={plants} />
              </>
            )}
            <PlantFilterBar filterState={filterState} />
          </>
        }
        emptyState={<NoVisiblePlantsState filterState={filterState} />}
        onToggle={togglePlant}
        onCheckIn={setCheckInPlants}
      />
      {selectedPlants ? (
        <SelectionActions
          plants={selectedPlants}
          isArchived={filters.archived}
          onSaved={exitSelection}
        />
      ) : (
        visiblePlants.length > 0 && <AddPlantButton />
      )}
      {checkInPlants && (
        <QuickCheckInSheet
          plants={checkInPlants}
          onClose={() => setCheckInPlants(null)}
        />
      )}
    </>
  );
}
