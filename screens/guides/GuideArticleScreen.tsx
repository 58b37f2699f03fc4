import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ArticleContent } from '@/components/guides/ArticleContent';
import { HeroScreen } from '@/components/layout/HeroScreen';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { findGuideArticle } from '@/domain/guideCatalog';
import type { ScreenProps } from '@/navigation/routes';

export function GuideArticleScreen({
  route,
  navigation,
}: ScreenProps<'GuideArticle'>): ReactNode {
  const article = findGuideArticle(route.params.articleId);

  if (!article) {
    return (
      <Screen>
        <PageHeader title="Guides" onBack={navigation.goBack} />
        <ScrollContent>
          <EmptyState
            icon="book-outline"
            title="No guide for this one"
            message="This version of Ristra doesn’t cover it. The pest pictures may show something like it."
          >
            <Button
              label="Browse pests"
              onPress={() =>
                navigation.replace('GuideCategory', { category: 'pests' })
              }
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <HeroScreen title={article.title} onBack={navigation.goBack}>
      <ArticleContent article={article} />
    </HeroScreen>
  );
}
