import type { ReactNode } from 'react';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';

export function GuideArticleScreen(): ReactNode {
  return (
    <Screen>
      <PageHeader title="GuideArticle" />
    </Screen>
  );
}
