import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ScrollingChipRow } from '@/components/ui/ChipRow';
import { formatNumber } from '@/utils/numberFormat';
import { capitalizeText } from '@/utils/text';
import type { PlantFilterState } from './usePlantFilters';

/** The sheet's filters as removable chips, then one chip per group. */
export function PlantFilterChips({
  filterState,
}: {
  filterState: PlantFilterState;
}): ReactNode {
  const { filters, plantsByGroup, updateFilters } = filterState;
  const shownGroups = [...plantsByGroup].filter(
    ([group, plants]) =>
      plants.length > 0 || group === 'all' || group === filters.group
  );

  return (
    <ScrollingChipRow>
      {filters.archived && (
        <Chip
          role="checkbox"
          isSelected
          label="Archived"
          trailingIcon="close"
          onPress={() => updateFilters({ archived: false })}
        />
      )}
      {filters.location !== null && (
        <View style={styles.locationChip}>
          <Chip
            role="checkbox"
            isSelected
            label={filters.location}
            trailingIcon="close"
            onPress={() => updateFilters({ location: null })}
          />
        </View>
      )}
      {shownGroups.map(([group, plants]) => (
        <Chip
          key={group}
          role="radio"
          label={`${capitalizeText(group)} ${formatNumber(plants.length)}`}
          isSelected={group === filters.group}
          onPress={() => updateFilters({ group })}
        />
      ))}
    </ScrollingChipRow>
  );
}

const styles = StyleSheet.create({ locationChip: { maxWidth: 180 } });
