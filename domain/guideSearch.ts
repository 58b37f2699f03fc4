import { foldText } from '@/utils/text';
import type { GuideArticle } from './guide';
import { GUIDE_ARTICLES } from './guideCatalog';

interface IndexEntry {
  article: GuideArticle;
  /** From the narrowest to the widest. Each scope contains the previous one. */
  scopes: string[];
}

const LINK_TARGET_PATTERN = /\]\([^)]*\)/g;
const PUNCTUATION_PATTERN = /[.,:;?!"“”()[\]*_|#>–]/g;
const CHILE_SPELLING_PATTERN = /\bchill?ie?/g;

let searchIndex: IndexEntry[] | undefined;

function foldWords(text: string): string {
  return foldText(text.replace(PUNCTUATION_PATTERN, ' ')).replace(
    CHILE_SPELLING_PATTERN,
    'chile'
  );
}

function createIndexEntry(article: GuideArticle): IndexEntry {
  const { title, summary, keywords, category, facts, bodyMarkdown } = article;
  const overview = [title, summary, ...keywords].join(' ');
  const fullText = [
    overview,
    category,
    ...facts.map(fact => `${fact.label} ${fact.value}`),
    bodyMarkdown.replace(LINK_TARGET_PATTERN, ''),
  ].join(' ');
  return {
    article,
    scopes: [title, overview, fullText].map(text => ` ${foldWords(text)}`),
  };
}

/**
 * Returns the articles that have every word of `query`: title matches first,
 * then summary and keyword matches, then body matches. A term matches only the
 * start of a word, so "ants" does not match "plants".
 */
export function searchGuideArticles(query: string): GuideArticle[] {
  // Built on the first search, because this module is imported at launch.
  searchIndex ??= GUIDE_ARTICLES.map(createIndexEntry);
  const terms = foldWords(query).split(' ');

  return searchIndex
    .map(({ article, scopes }) => ({
      article,
      rank: scopes.findIndex(scope =>
        terms.every(term => scope.includes(` ${term}`))
      ),
    }))
    .filter(match => match.rank !== -1)
    .sort((first, second) => first.rank - second.rank)
    .map(match => match.article);
}
