import type { ReactNode } from 'react';
import { TouchableListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import type { GuideArticle } from '@/domain/guide';
import { getRelatedArticles } from '@/domain/guideCatalog';
import { CATEGORY_DETAILS } from './categoryDetails';
import { GuideThumbnail } from './GuideThumbnail';
import { useOpenArticle } from './useOpenArticle';

const THUMBNAIL_SIZE = 56;

export function RelatedArticlesCard({
  article,
}: {
  article: GuideArticle;
}): ReactNode {
  const openArticle = useOpenArticle();
  return (
    <SectionCard title="Related guides" icon="book-outline">
      {getRelatedArticles(article).map(({ id, category, title }) => (
        <TouchableListRow
          key={id}
          title={title}
          subtitle={CATEGORY_DETAILS[category].title}
          leading={
            <GuideThumbnail
              imageName={id}
              category={category}
              width={THUMBNAIL_SIZE}
              height={THUMBNAIL_SIZE}
            />
          }
          onPress={() => openArticle(id)}
        />
      ))}
    </SectionCard>
  );
}
