import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { searchGuideArticles } from '@/domain/guideSearch';
import { formatCount } from '@/utils/numberFormat';
import { ArticleCard } from './ArticleCard';

interface GuideSearchResultsProps {
  query: string;
  onClear: () => void;
}

export function GuideSearchResults({
  query,
  onClear,
}: GuideSearchResultsProps): ReactNode {
  const articles = searchGuideArticles(query);

  if (articles.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No guides match"
        message="Try fewer words, or describe what you see, such as “yellow leaves”."
      >
        <Button label="Show all guides" variant="secondary" onPress={onClear} />
      </EmptyState>
    );
  }

  return (
    <>
      <AppText variant="label" accessibilityLiveRegion="polite">
        {formatCount(articles.length, 'match', 'matches')}
      </AppText>
      {articles.map(article => (
        <ArticleCard key={article.id} article={article} />
      ))}
    </>
  );
}
