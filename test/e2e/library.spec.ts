import { expect } from '@playwright/test';
import {
  openPreview,
  pressControl,
  scrollDown,
  test,
} from '../browser/preview';

function getCard(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}, `) });
}

test.describe('a scrolled Library', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, { journal: 'empty' });
    await pressControl(page, 'Library', 'tab');
    await expect(getCard(page, 'Big Bertha')).toBeVisible();
    await scrollDown(page, 2000);
    await expect(getCard(page, 'California Wonder')).not.toBeInViewport();
  });

  test('returns to the top when the filter changes', async ({ page }) => {
    await pressControl(page, 'Medium', 'radio');

    await expect(getCard(page, 'NuMex Big Jim')).toBeInViewport();
  });

  test('returns to the top when its tab is pressed', async ({ page }) => {
    await pressControl(page, 'Library', 'tab');

    await expect(getCard(page, 'California Wonder')).toBeInViewport();
  });
});
