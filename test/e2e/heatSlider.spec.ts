import { expect } from '@playwright/test';
import { openPlant, openPreview, pressControl, test } from '../browser/preview';

test.describe('the heat slider', () => {
  let slider;

  test.beforeEach(async ({ page }) => {
    await openPreview(page);
    await openPlant(page);
    await pressControl(page, 'Harvest');
    slider = page.getByRole('slider');
  });

  test('selects 5 on a tap at its center', async () => {
    await slider.click();

    await expect(slider).toHaveAttribute('aria-valuetext', '5 of 10');
  });

  test('stops at 10 on a drag past its end', async ({ page }) => {
    await slider.hover();
    const { y } = await slider.boundingBox();

    await page.mouse.down();
    await page.mouse.move(389, y + 30, { steps: 10 });
    await page.mouse.up();

    await expect(slider).toHaveAttribute('aria-valuetext', '10 of 10');
  });
});
