import type { ReactNode } from 'react';
import { ArticleCard } from '@/components/guides/ArticleCard';
import { CATEGORY_DETAILS } from '@/components/guides/categoryDetails';
import { PictureGrid } from '@/components/guides/PictureGrid';
import { useOpenArticle } from '@/components/guides/useOpenArticle';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { getCategoryArticles } from '@/domain/guideCatalog';
import type { ScreenProps } from '@/navigation/routes';

export function GuideCategoryScreen({
  route,
  navigation,
}: ScreenProps<'GuideCategory'>): ReactNode {
  const openArticle = useOpenArticle();
  const { category } = route.params;
  const { title, summary } = CATEGORY_DETAILS[category];
  const articles = getCategoryArticles(category);

  return (
    <Screen>
      <PageHeader title={title} subtitle={summary} onBack={navigation.goBack} />
      <ScrollContent>
        {category === 'pests' ? (
          <PictureGrid
            items={articles}
            onItemPress={({ id }) => openArticle(id)}
          />
        ) : (
          articles.map(article => (
            <ArticleCard key={article.id} article={article} />
          ))
        )}
      </ScrollContent>
    </Screen>
  );
}
