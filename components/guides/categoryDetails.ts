import type { GuideCategory } from '@/domain/guide';
import type { ToneName } from '@/theme/colors';

interface CategoryDetails {
  title: string;
  summary: string;
  tone: ToneName;
}

export const CATEGORY_DETAILS: Record<GuideCategory, CategoryDetails> = {
  germination: {
    title: 'Germination',
    summary: 'From seed to planting out',
    tone: 'green',
  },
  feeding: {
    title: 'Feeding',
    summary: 'Food, water and care',
    tone: 'amber',
  },
  pests: { title: 'Pests', summary: 'Find the problem by eye', tone: 'navy' },
  scoville: { title: 'Scoville', summary: 'Making sense of heat', tone: 'red' },
};
