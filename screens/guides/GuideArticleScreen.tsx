import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ArticleContent } from '@/components/guides/ArticleContent';
import { HeroToolbar, useScrollOffset } from '@/components/layout/HeroToolbar';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { findGuideArticle } from '@/domain/guideCatalog';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';

export function GuideArticleScreen({
  route,
  navigation,
}: ScreenProps<'GuideArticle'>): ReactNode {
  const insets = useSafeAreaInsets();
  const { scrollOffset, handleScroll } = useScrollOffset();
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
    <Screen isEdgeToEdge>
      <HeroToolbar
        title={article.title}
        scrollOffset={scrollOffset}
        onBack={navigation.goBack}
      />
      <ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{
          paddingBottom: insets.bottom + SPACING.gutter,
        }}
      >
        <ArticleContent article={article} />
      </ScrollView>
    </Screen>
  );
}
