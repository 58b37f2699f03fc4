import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchBar } from '@/components/forms/SearchBar';
import { CategoryGrid } from '@/components/guides/CategoryGrid';
import { GuideSearchResults } from '@/components/guides/GuideSearchResults';
import { QuickAnswersCard } from '@/components/guides/QuickAnswersCard';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { GUIDE_ARTICLES } from '@/domain/guideCatalog';
import { SPACING } from '@/theme/tokens';
import { formatCount } from '@/utils/numberFormat';

export function GuidesScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';

  return (
    <Screen>
      <PageHeader
        title="Guides"
        subtitle={`${formatCount(GUIDE_ARTICLES.length, 'guide')}, from seed to harvest`}
      />
      <View style={styles.search}>
        <SearchBar
          label="Search guides"
          query={query}
          onQueryChange={setQuery}
        />
      </View>
      {/* The keys reset the scroll position when a search starts or ends. */}
      {isSearching ? (
        <ScrollContent key="results">
          <GuideSearchResults query={query} onClear={() => setQuery('')} />
        </ScrollContent>
      ) : (
        <ScrollContent key="categories">
          <CategoryGrid />
          <QuickAnswersCard />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
});
