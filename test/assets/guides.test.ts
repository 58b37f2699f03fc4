import { readdirSync, readFileSync, statSync } from 'node:fs';
import { findCultivar } from '@/domain/cultivarCatalog';
import { HEAT_RATING_DISCLAIMER } from '@/domain/disclaimers';
import { GUIDE_CATEGORIES } from '@/domain/guide';
import {
  findGuideArticle,
  getCategoryArticles,
  GUIDE_ARTICLES,
} from '@/domain/guideCatalog';
import { parseGuideLink } from '@/domain/guideLink';
import { PESTS } from '@/domain/pest';
import { articleSchema } from '@/scripts/guides/articleSchema';
import {
  compileArticles,
  extractPests,
} from '@/scripts/guides/compileArticles';
import { sumBy } from '@/utils/collections';
import { formatNumber } from '@/utils/numberFormat';

const ARTICLE_IDS = GUIDE_ARTICLES.map(article => article.id);
const IMAGE_NAMES = [...GUIDE_CATEGORIES, ...ARTICLE_IDS];

function getArticleText({ summary, facts, bodyMarkdown }) {
  return [summary, ...facts.map(fact => fact.value), bodyMarkdown].join('\n');
}

/** Returns the matches of the global `pattern` in all articles. */
function findMatches(pattern) {
  return GUIDE_ARTICLES.flatMap(article => [
    ...getArticleText(article).matchAll(pattern),
  ]);
}

function findMatchingText(pattern) {
  return findMatches(pattern).map(([text]) => text);
}

describe('the output of `npm run build:guides`', () => {
  it('has the current articles', () => {
    expect(GUIDE_ARTICLES).toEqual(compileArticles());
  });

  it('has the current pest tags', () => {
    expect(PESTS).toEqual(extractPests(compileArticles()));
  });

  it('matches the article schema', () => {
    expect(
      articleSchema.array().safeParse(GUIDE_ARTICLES).error
    ).toBeUndefined();
  });

  it('uses each id once, counting the category names', () => {
    expect([...new Set(IMAGE_NAMES)]).toEqual(IMAGE_NAMES);
  });
});

describe('pest articles', () => {
  it('define the tags that journals store', () => {
    expect(PESTS.map(pest => pest.tag)).toEqual([
      'aphids',
      'spider-mites',
      'thrips',
      'whitefly',
      'fungus-gnats',
      'broad-mites',
      'slugs-and-snails',
      'hornworms-and-caterpillars',
      'flea-beetles',
      'pepper-weevil',
      'pepper-maggot',
      'leaf-miners',
      'bacterial-leaf-spot',
      'powdery-mildew',
      'mosaic-viruses',
      'root-rot',
      'edema',
    ]);
  });

  it.each(getCategoryArticles('pests'))(
    'have the standard sections in $id',
    ({ bodyMarkdown }) => {
      expect(bodyMarkdown.match(/^## .+/gm)).toEqual([
        '## Signs',
        '## Look-alikes',
        '## What to do first',
      ]);
    }
  );
});

describe('images', () => {
  const fileNames = readdirSync('assets/guides').sort();

  it('exist for each article or category', () => {
    expect(fileNames).toEqual(IMAGE_NAMES.map(name => `${name}.webp`).sort());
  });

  it('are all in the import map', () => {
    const source = readFileSync('assets/guideImages.ts', 'utf8');

    expect(source.match(/[a-z-]+\.webp/g).sort()).toEqual(fileNames);
  });

  it('total less than 900 kB', () => {
    const byteCount = sumBy(
      fileNames,
      name => statSync(`assets/guides/${name}`).size
    );

    expect(byteCount).toBeLessThan(900_000);
  });
});

describe('links', () => {
  it('have a bundled target', () => {
    const findTarget = { guide: findGuideArticle, cultivar: findCultivar };

    const brokenLinks = findMatches(/\]\((.*?)\)/g)
      .map(([, href]) => parseGuideLink(href))
      .filter(({ scheme, targetId }) => !findTarget[scheme](targetId));

    expect(brokenLinks).toEqual([]);
  });

  it('relate an article only to other bundled articles', () => {
    const invalidIds = GUIDE_ARTICLES.flatMap(article =>
      article.relatedIds.filter(
        id => id === article.id || !ARTICLE_IDS.includes(id)
      )
    );

    expect(invalidIds).toEqual([]);
  });
});

describe('article text', () => {
  const TREATMENT_PATTERN =
    /\b(soap|oil|spinosad|sulphur|copper|bicarbonate|bti?|bait|sprays?|disinfect|fertiliser|\w+icid(e|al))\b/i;
  const treatmentArticles = GUIDE_ARTICLES.filter(article =>
    TREATMENT_PATTERN.test(getArticleText(article))
  );
  const quotedRanges = findMatches(
    /\(cultivar:([a-z-]+)\)[ ,|]+(\d[\d,–]{2,})/g
  ).map(([, cultivarId, range]) => ({ cultivarId, range }));

  it.each(treatmentArticles)(
    'has the label sentence for the treatment in $id',
    ({ bodyMarkdown }) => {
      expect(bodyMarkdown).toContain(
        'Always follow the label, and use only products approved for food crops.'
      );
    }
  );

  it.each(quotedRanges)(
    'quotes the Library’s Scoville range for $cultivarId',
    ({ cultivarId, range }) => {
      const { shuMin, shuMax } = findCultivar(cultivarId);

      expect(range).toBe(`${formatNumber(shuMin)}–${formatNumber(shuMax)}`);
    }
  );

  it('gives a single Scoville value only as a threshold', () => {
    expect(
      findMatchingText(/(?<![\d,–]|above |up to )\d[\d,]*\sSHU/gi)
    ).toEqual([]);
  });

  it('follows each Celsius temperature with Fahrenheit', () => {
    expect(findMatchingText(/\d+\s°C(?! \([\d–]+\s°F\))/g)).toEqual([]);
  });

  it('converts each temperature to within 1 °F', () => {
    const wrongConversions = findMatches(/([\d–]+)\s°C \(([\d–]+)/g).filter(
      ([, celsius, fahrenheit]) =>
        celsius
          .split('–')
          .some(
            (degrees, index) =>
              Math.abs(degrees * 1.8 + 32 - fahrenheit.split('–')[index]) > 1
          )
    );

    expect(wrongConversions).toEqual([]);
  });

  it('limits tables to three columns', () => {
    expect(findMatchingText(/^(\|[^|\n]+){4,}\|$/gm)).toEqual([]);
  });

  it.each([
    ['images', /!\[.*/g],
    ['code', /`.*/g],
    ['headings other than level 2', /^(#|#{3,}) .*/gm],
    ['nested lists', /^ +(-|\d+\.) .*/gm],
  ])('has no %s, which the app does not style', (_name, pattern) => {
    expect(findMatchingText(pattern)).toEqual([]);
  });

  it('has the disclaimer in the article on heat ratings', () => {
    expect(findGuideArticle('personal-heat-ratings').bodyMarkdown).toContain(
      HEAT_RATING_DISCLAIMER
    );
  });
});
