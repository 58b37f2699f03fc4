import type { ReactNode } from 'react';
import { TouchableListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { useOpenArticle } from './useOpenArticle';

const QUESTIONS = [
  {
    articleId: 'germination-temperature',
    title: 'Why won’t my seeds sprout?',
    icon: 'thermometer',
    tone: 'green',
  },
  {
    articleId: 'nutrient-deficiencies',
    title: 'Why are the leaves yellow?',
    icon: 'leaf',
    tone: 'amber',
  },
  {
    articleId: 'flower-drop',
    title: 'Why are flowers falling?',
    icon: 'flower',
    tone: 'orange',
  },
  {
    articleId: 'ripening',
    title: 'When will the pods ripen?',
    icon: 'time',
    tone: 'red',
  },
] as const;

export function QuickAnswersCard(): ReactNode {
  const openArticle = useOpenArticle();
  return (
    <SectionCard title="Quick answers" icon="help-circle-outline">
      {QUESTIONS.map(({ articleId, ...rowProps }) => (
        <TouchableListRow
          key={articleId}
          {...rowProps}
          onPress={() => openArticle(articleId)}
        />
      ))}
    </SectionCard>
  );
}
