import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchBar } from '@/components/forms/SearchBar';
import { AppText } from '@/components/ui/AppText';
import { formatCount, formatNumber } from '@/utils/numberFormat';
import { PlantFilterChips } from './PlantFilterChips';
import { PlantFilterSheet } from './PlantFilterSheet';
import type { PlantFilterState } from './usePlantFilters';

/** The search field, the chips, and a count whenever they hide a plant. */
export function PlantFilterBar({
  filterState,
}: {
  filterState: PlantFilterState;
}): ReactNode {
  const { filters, plantsInScope, visiblePlants, updateFilters } = filterState;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scopeText = formatCount(
    plantsInScope.length,
    filters.archived ? 'archived plant' : 'plant'
  );

  return (
    <View style={styles.bar}>
      <SearchBar
        label="Search plants"
        query={filters.query}
        onQueryChange={query => updateFilters({ query })}
        hasActiveFilters={filters.archived || filters.location !== null}
        onOpenFilters={() => setIsSheetOpen(true)}
      />
      <PlantFilterChips filterState={filterState} />
      {visiblePlants.length < plantsInScope.length && (
        <AppText
          variant="caption"
          accessibilityLiveRegion="polite"
          style={styles.count}
        >
          {`Showing ${formatNumber(visiblePlants.length)} of ${scopeText}`}
        </AppText>
      )}
      {isSheetOpen && (
        <PlantFilterSheet
          filterState={filterState}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6 },
  count: { marginTop: -2, marginBottom: 2 },
});
