import pestData from '@/assets/pests.json';

export interface Pest {
  /** Journals store this slug, so it never changes. It is also the article id. */
  tag: string;
  label: string;
}

export const PESTS: readonly Pest[] = pestData;

export function findPest(tag: string): Pest | undefined {
  return PESTS.find(pest => pest.tag === tag);
}

/** Falls back to `tag` for a tag that the bundled guides lack. */
export function getPestLabel(tag: string): string {
  return findPest(tag)?.label ?? tag;
}
