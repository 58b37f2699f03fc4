import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseYaml } from 'yaml';
import {
  GUIDE_CATEGORIES,
  type GuideArticle,
  type GuideCategory,
} from '@/domain/guide';
import type { Pest } from '@/domain/pest';
import { articleSchema, frontMatterSchema } from './articleSchema';

const CONTENT_DIRECTORY = 'content/guides';
const FILE_NAME_PATTERN = /^\d\d-(.+)\.md$/;
const SOURCE_PATTERN = /^---\n(.*?)\n---\n(.*)$/s;
const UNIT_SPACE_PATTERN = /([\d¼½⅛]) (°C|°F|mm|cm|in|ml|L|ppm|SHU)\b/g;

interface ArticleSource {
  category: GuideCategory;
  fileName: string;
  text: string;
}

/** Inserts a no-break space, so that a line never wraps between a number and its unit. */
function bindUnits(text: string): string {
  return text.replace(UNIT_SPACE_PATTERN, '$1\u00a0$2');
}

export function compileArticle({
  category,
  fileName,
  text,
}: ArticleSource): GuideArticle {
  const [, id] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (!id) throw new Error(`fileName "${fileName}" is not <NN>-<id>.md`);

  const [, frontMatter, body] =
    SOURCE_PATTERN.exec(bindUnits(text.replaceAll('\r\n', '\n'))) ?? [];
  if (!frontMatter || !body) {
    throw new Error('text must have YAML front matter and a body');
  }

  const { facts, related, ...description } = frontMatterSchema.parse(
    parseYaml(frontMatter)
  );
  return articleSchema.parse({
    id,
    category,
    ...description,
    facts: Object.entries(facts).map(([label, value]) => ({ label, value })),
    relatedIds: related,
    bodyMarkdown: body.trim(),
    pestTag: category === 'pests' ? id : null,
  });
}

function compileFile(category: GuideCategory, fileName: string): GuideArticle {
  const filePath = path.join(CONTENT_DIRECTORY, category, fileName);
  const text = readFileSync(filePath, 'utf8');
  try {
    return compileArticle({ category, fileName, text });
  } catch (cause) {
    throw new Error(`${filePath} is not a valid article`, { cause });
  }
}

/** Compiles every source, ordered by category and then by file name. */
export function compileArticles(): GuideArticle[] {
  return GUIDE_CATEGORIES.flatMap(category =>
    readdirSync(path.join(CONTENT_DIRECTORY, category))
      .filter(fileName => fileName.endsWith('.md'))
      .sort()
      .map(fileName => compileFile(category, fileName))
  );
}

export function extractPests(articles: readonly GuideArticle[]): Pest[] {
  return articles.flatMap(({ pestTag, title }) =>
    pestTag === null ? [] : { tag: pestTag, label: title }
  );
}
