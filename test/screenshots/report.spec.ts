import { expect } from '@playwright/test';
import {
  captureScreen,
  openPreview,
  pressControl,
  scrollDown,
  test,
} from '../browser/preview';

for (const journal of ['sample', 'long', 'large']) {
  test(`captures the report of the ${journal} journal`, async ({ page }) => {
    await openPreview(page, { journal });
    await pressControl(page, 'Season report');
    await expect(page.getByText(/^Best /)).toBeVisible();
    await captureScreen(page, `report-${journal}`);

    await scrollDown(page, 480);
    await captureScreen(page, `report-${journal}-ranking`);
  });
}

test('captures the report’s sheets', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'Season report');
  await pressControl(page, '2026');
  await captureScreen(page, 'report-periods');

  await pressControl(page, 'Last 12 months', 'radio');
  await captureScreen(page, 'report-12-months');

  await pressControl(page, 'Heat', 'radio');
  await pressControl(page, /^Orange Habanero, /);
  await expect(page.getByText('2 plants · Last 12 months')).toBeVisible();
  await captureScreen(page, 'report-plants');
});
