import guideData from '@/assets/guides.json';
import type { GuideArticle, GuideCategory } from './guide';

/** The build and the tests validate the JSON, so startup does not. */
export const GUIDE_ARTICLES = guideData as readonly GuideArticle[];

export function findGuideArticle(articleId: string): GuideArticle | undefined {
  return GUIDE_ARTICLES.find(article => article.id === articleId);
}

/** Returns the articles of `category` in reading order. */
export function getCategoryArticles(category: GuideCategory): GuideArticle[] {
  return GUIDE_ARTICLES.filter(article => article.category === category);
}

export function getRelatedArticles(article: GuideArticle): GuideArticle[] {
  return article.relatedIds.flatMap(id => findGuideArticle(id) ?? []);
}
