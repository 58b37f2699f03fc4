export const GUIDE_CATEGORIES = [
  'germination',
  'feeding',
  'pests',
  'scoville',
] as const;
export type GuideCategory = (typeof GUIDE_CATEGORIES)[number];

export interface GuideFact {
  label: string;
  value: string;
}

export interface GuideArticle {
  id: string;
  category: GuideCategory;
  title: string;
  summary: string;
  /** Describes the drawing to screen readers. */
  imageDescription: string;
  /** Search terms that the title and summary lack. */
  keywords: string[];
  facts: GuideFact[];
  relatedIds: string[];
  bodyMarkdown: string;
  /** Equals `id` in the pests category, and is null in the others. */
  pestTag: string | null;
}
