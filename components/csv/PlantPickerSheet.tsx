import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoMatchesState } from '@/components/feedback/NoMatchesState';
import { SearchBar } from '@/components/forms/SearchBar';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { PlantThumbnail } from '@/components/plants/PlantThumbnail';
import { TouchableListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { getCultivarName, type PlantSummary } from '@/domain/plant';
import { searchPlants } from '@/domain/plantFilters';
import { sortPlants } from '@/domain/plantSort';
import { SPACING } from '@/theme/tokens';
import { joinWithDots } from '@/utils/text';

interface PlantPickerProps {
  plants: PlantSummary[];
  selectedPlantId: string | undefined;
  onSelect: (plantId: string) => void;
  onClose: () => void;
}

export function PlantPickerSheet(props: PlantPickerProps): ReactNode {
  return (
    <BottomSheet title="Choose a plant" isFullHeight onClose={props.onClose}>
      <PlantPicker {...props} />
    </BottomSheet>
  );
}

function formatPlantSubtitle(plant: PlantSummary): string {
  return joinWithDots([
    getCultivarName(plant),
    plant.location,
    plant.archived && 'Archived',
  ]);
}

function PlantPicker({
  plants,
  selectedPlantId,
  onSelect,
  onClose,
}: PlantPickerProps): ReactNode {
  const [query, setQuery] = useState('');
  const sortedPlants = useMemo(() => sortPlants(plants, 'name'), [plants]);

  return (
    <>
      <View style={styles.search}>
        <SearchBar
          label="Find a plant"
          query={query}
          onQueryChange={setQuery}
        />
      </View>
      <FlashList
        data={searchPlants(sortedPlants, query)}
        keyExtractor={plant => plant.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <NoMatchesState
            title="No plants match"
            onClear={() => setQuery('')}
          />
        }
        renderItem={({ item: plant }) => (
          <View style={styles.row}>
            <TouchableListRow
              role="radio"
              title={plant.nickname}
              subtitle={formatPlantSubtitle(plant)}
              leading={<PlantThumbnail plant={plant} size={44} />}
              isChecked={plant.id === selectedPlantId}
              trailing={
                plant.id === selectedPlantId && <SelectionMark isSelected />
              }
              onPress={() => {
                onSelect(plant.id);
                onClose();
              }}
            />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  row: { paddingBottom: SPACING.cardGap },
});
