import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import type { GuideArticle } from '@/domain/guide';
import { SPACING } from '@/theme/tokens';
import { GuideThumbnail } from './GuideThumbnail';
import { useOpenArticle } from './useOpenArticle';

const THUMBNAIL_SIZE = 80;

export function ArticleCard({ article }: { article: GuideArticle }): ReactNode {
  const openArticle = useOpenArticle();
  const { id, category, title, summary } = article;

  return (
    <TouchableCard
      label={`${title}, ${summary}`}
      onPress={() => openArticle(id)}
      style={styles.card}
    >
      <GuideThumbnail
        imageName={id}
        category={category}
        width={THUMBNAIL_SIZE}
        height={THUMBNAIL_SIZE}
      />
      <View style={styles.text}>
        <AppText variant="listTitle">{title}</AppText>
        <AppText variant="caption">{summary}</AppText>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.cardGap,
  },
  text: { flex: 1, gap: 2 },
});
