import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoMatchesState } from '@/components/feedback/NoMatchesState';
import { SearchBar } from '@/components/forms/SearchBar';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { CultivarCard } from '@/components/library/CultivarCard';
import { HeatBandChips } from '@/components/library/HeatBandChips';
import { LibraryFilterSheet } from '@/components/library/LibraryFilterSheet';
import type { Cultivar } from '@/domain/cultivar';
import { findMatchingAlias } from '@/domain/cultivarCatalog';
import {
  DEFAULT_LIBRARY_FILTER,
  describeLibraryResults,
  filterCultivars,
  type LibraryFilter,
} from '@/domain/libraryFilter';
import { SPACING } from '@/theme/tokens';

export function LibraryScreen(): ReactNode {
  const [filter, setFilter] = useState(DEFAULT_LIBRARY_FILTER);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cultivars = useMemo(() => filterCultivars(filter), [filter]);
  const listRef = useRef<FlashListRef<Cultivar>>(null);
  useScrollToTop(listRef);

  function updateFilter(changes: Partial<LibraryFilter>): void {
    setFilter(current => ({ ...current, ...changes }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen>
      <PageHeader
        title="Library"
        subtitle={describeLibraryResults(filter, cultivars.length)}
      />
      <View style={styles.controls}>
        <SearchBar
          label="Search cultivars"
          query={filter.query}
          onQueryChange={query => updateFilter({ query })}
          onOpenFilters={() => setIsSheetOpen(true)}
          hasActiveFilters={filter.species !== null}
        />
        <HeatBandChips
          value={filter.heatBand}
          onChange={heatBand => updateFilter({ heatBand })}
        />
      </View>
      <FlashList
        ref={listRef}
        data={cultivars}
        keyExtractor={cultivar => cultivar.id}
        renderItem={({ item: cultivar }) => (
          <CultivarCard
            cultivar={cultivar}
            matchingAlias={findMatchingAlias(cultivar, filter.query)}
            isMaturityVisible={filter.sortOrder === 'maturity'}
          />
        )}
        ListEmptyComponent={
          <NoMatchesState
            title="No cultivars match"
            onClear={() =>
              updateFilter({ query: '', heatBand: null, species: null })
            }
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.listContent}
      />
      {isSheetOpen && (
        <LibraryFilterSheet
          filter={filter}
          resultCount={cultivars.length}
          onChange={updateFilter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: 6,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.xs,
  },
  listContent: { paddingHorizontal: SPACING.gutter, paddingTop: 2 },
});
