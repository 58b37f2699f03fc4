import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/theme/tokens';
import { IconButton } from '../ui/IconButton';
import { TextField } from './TextField';

interface SearchBarProps {
  /** Also the placeholder. */
  label: string;
  query: string;
  onQueryChange: (query: string) => void;
  /** Adds the "Filter and sort" button. */
  onOpenFilters?: () => void;
  hasActiveFilters?: boolean;
}

export function SearchBar({
  label,
  query,
  onQueryChange,
  onOpenFilters,
  hasActiveFilters = false,
}: SearchBarProps): ReactNode {
  return (
    <View style={styles.row}>
      <TextField
        role="searchbox"
        label={label}
        isLabelHidden
        placeholder={label}
        icon="search-outline"
        value={query}
        onChangeText={onQueryChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        containerStyle={styles.field}
        trailing={
          query !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear search"
              variant="text"
              onPress={() => onQueryChange('')}
            />
          )
        }
      />
      {onOpenFilters && (
        <IconButton
          icon="options-outline"
          label="Filter and sort"
          variant={hasActiveFilters ? 'primary' : 'outline'}
          onPress={onOpenFilters}
          style={styles.filterButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1 },
  filterButton: { width: 46, height: 46, borderRadius: RADIUS.control },
});
