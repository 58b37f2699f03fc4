import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroHeader } from '@/components/layout/HeroHeader';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import type { GuideArticle } from '@/domain/guide';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { CATEGORY_DETAILS } from './categoryDetails';
import { GuideImage } from './GuideImage';
import { KeyFactsCard } from './KeyFactsCard';
import { ArticleMarkdown } from './markdown/ArticleMarkdown';
import { RelatedArticlesCard } from './RelatedArticlesCard';

export function ArticleContent({
  article,
}: {
  article: GuideArticle;
}): ReactNode {
  const { colors } = useTheme();
  const { title: categoryTitle, tone } = CATEGORY_DETAILS[article.category];
  const backgroundColor = colors.tone[tone].tint;

  return (
    <HeroHeader
      heightRatio={0.32}
      background={<View style={[styles.background, { backgroundColor }]} />}
      picture={
        <GuideImage
          imageName={article.id}
          description={article.imageDescription}
        />
      }
    >
      <View style={styles.titles}>
        <Badge label={categoryTitle} tone={tone} />
        <AppText role="heading" variant="pageTitle">
          {article.title}
        </AppText>
        <AppText variant="article" color={colors.text.caption}>
          {article.summary}
        </AppText>
      </View>
      <KeyFactsCard facts={article.facts} />
      <ArticleMarkdown markdown={article.bodyMarkdown} />
      <RelatedArticlesCard article={article} />
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  titles: {
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
});
