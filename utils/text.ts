const nameCollator = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'base',
});

/** Compares in natural order, ignoring case and accents. */
export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

/** Returns a comparison key without case, accents, apostrophes or extra spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .replace(/[\s-]+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Returns a predicate that is true for folded text with every word of `query`. */
export function createSearchMatcher(
  query: string
): (foldedText: string) => boolean {
  const terms = foldText(query).split(' ');
  return foldedText => terms.every(term => foldedText.includes(term));
}

/** Joins `items` as "a, b and c". */
export function joinWithAnd(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

type OptionalText = string | null | undefined | false;

/** Joins the non-empty `parts` as "a · b". */
export function joinWithDots(parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` as "a, b". */
export function joinWithCommas(parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
