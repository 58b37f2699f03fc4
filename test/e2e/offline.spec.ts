import { expect } from '@playwright/test';
import { CATEGORY_DETAILS } from '@/components/guides/categoryDetails';
import { GUIDE_CATEGORIES } from '@/domain/guide';
import { getCategoryArticles } from '@/domain/guideCatalog';
import { enterText, openPreview, pressControl, test } from '../browser/preview';

/** Waits until `image` has decoded. A missing or broken image has no natural width. */
function expectImageLoaded(image) {
  return expect
    .poll(() => image.evaluate(element => element.naturalWidth))
    .toBeGreaterThan(0);
}

/** Checks the thumbnail of the list card that has `title`, then opens the card. */
async function openCard(page, title) {
  const card = page.getByRole('button', { name: new RegExp(`^${title}, `) });
  await card.scrollIntoViewIfNeeded();
  await expectImageLoaded(card.locator('img'));
  await card.click();
}

function getImage(page, name) {
  return page.getByRole('img', { name, exact: true });
}

// The `page` fixture fails the test on a failed request or one to another origin.
test('check 12: all bundled content loads without a network', async ({
  page,
}) => {
  test.slow();
  await openPreview(page, { journal: 'empty' });

  await pressControl(page, 'Library', 'tab');
  await enterText(page, 'Search cultivars', 'Carolina Reaper');
  await openCard(page, 'Carolina Reaper');
  await expectImageLoaded(
    getImage(page, 'Illustration of Carolina Reaper pods')
  );
  await pressControl(page, 'Back');

  await pressControl(page, 'Guides', 'tab');
  for (const category of GUIDE_CATEGORIES) {
    await openCard(page, CATEGORY_DETAILS[category].title);
    for (const article of getCategoryArticles(category)) {
      await openCard(page, article.title);
      await expectImageLoaded(getImage(page, article.imageDescription));
      await expect(page.getByRole('heading')).toContainText([
        article.title,
        ...article.bodyMarkdown.match(/(?<=^## ).+/gm),
      ]);
      await pressControl(page, 'Back');
    }
    await pressControl(page, 'Back');
  }
});
