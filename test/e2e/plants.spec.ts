import { expect } from '@playwright/test';
import {
  enterText,
  openPreview,
  pressControl,
  scrollDown,
  test,
} from '../browser/preview';

function locateCard(page, nickname) {
  return page.getByRole('button', { name: new RegExp(`^${nickname}, `) });
}

test.describe('on a 320 × 568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('shows the whole first card above the tab bar', async ({ page }) => {
    await openPreview(page);

    const card = await locateCard(page, 'Big Red').boundingBox();
    const tabBar = await page.getByRole('tablist').boundingBox();

    expect(card.y + card.height).toBeLessThanOrEqual(tabBar.y);
  });

  test('scrolls the last card clear of Add plant', async ({ page }) => {
    await openPreview(page);
    const button = await page
      .getByRole('button', { name: 'Add plant' })
      .boundingBox();

    await expect(async () => {
      await scrollDown(page, 5000);
      const card = await locateCard(page, 'Market seed').boundingBox();
      expect(card.y + card.height).toBeLessThanOrEqual(button.y);
    }).toPass();
  });
});

test.describe('after a batch is added to 600 plants', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, { journal: 'large' });
    await pressControl(page, 'Add plant');
    await enterText(page, 'Cultivar', 'Fresno');
    await enterText(page, 'Nickname', 'Tray');
    await enterText(page, 'Quantity', '6');
    await pressControl(page, 'Save 6 plants');
  });

  test('scrolls to the first new plant', async ({ page }) => {
    await expect(locateCard(page, 'Tray 1')).toBeInViewport({ ratio: 1 });
  });

  test('mounts only the cards near the viewport', async ({ page }) => {
    await locateCard(page, 'Tray 1').waitFor();

    const cardCount = await page
      .getByRole('button', { name: /, Day \d+/ })
      .count();

    expect(cardCount).toBeLessThan(40);
  });
});
