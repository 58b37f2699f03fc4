import {
  captureScreen,
  enterText,
  openPreview,
  pressControl,
  scrollDown,
  test,
} from '../browser/preview';

/** Captures `pageCount` consecutive pages of the scrolling content. */
async function capturePages(page, name, pageCount) {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    await captureScreen(page, `${name}-${pageNumber}`);
    await scrollDown(page, page.viewportSize().height - 100);
  }
}

test.describe('the Guides tab', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, { journal: 'empty' });
    await pressControl(page, 'Guides', 'tab');
  });

  test('captures the groups', async ({ page }) => {
    await capturePages(page, 'guides', 2);
    for (const title of ['Germination', 'Feeding', 'Pests', 'Scoville']) {
      await pressControl(page, new RegExp(`^${title}, `));
      await capturePages(
        page,
        `guides-${title.toLowerCase()}`,
        title === 'Pests' ? 3 : 1
      );
      await pressControl(page, 'Back');
    }
  });

  test('captures a search', async ({ page }) => {
    await enterText(page, 'Search guides', 'yellow leaves');
    await captureScreen(page, 'guides-search');

    await enterText(page, 'Search guides', 'zucchini');
    await captureScreen(page, 'guides-no-matches');
  });

  test('captures an article of each group', async ({ page }) => {
    for (const [name, title] of [
      ['germination', 'Warmth and waiting'],
      ['feeding', 'Nutrient deficiencies'],
      ['pest', 'Hornworms and caterpillars'],
      ['scoville', 'The Scoville scale'],
    ]) {
      await enterText(page, 'Search guides', title);
      await pressControl(page, new RegExp(`^${title}, `));
      await capturePages(page, `guide-${name}`, 3);
      await pressControl(page, 'Back');
    }
  });
});
