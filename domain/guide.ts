export const GUIDE_CATEGORIES = [
  'germination',
  'feeding',
  'pests',
  'scoville',
] as const;
export type GuideCategory = (typeof GUIDE_CATEGORIES)[number];
