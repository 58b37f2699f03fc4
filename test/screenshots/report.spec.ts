import { expect } from '@playwright/test';
import {
  captureScreen,
  enterText,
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

test('captures the report of a new journal', async ({ page }) => {
  await openPreview(page, { journal: 'empty' });
  await pressControl(page, 'Add plant');
  await enterText(page, 'Cultivar', 'Fresno');
  await pressControl(page, /^Fresno, /);
  await pressControl(page, 'Save plant');
  await pressControl(page, 'Dismiss message');
  await pressControl(page, 'Back');
  await pressControl(page, 'Season report');
  await captureScreen(page, 'report-no-harvest');

  await pressControl(page, /^Fresno, /);
  await pressControl(page, 'Fresno, No harvests');
  await pressControl(page, 'Harvest');
  await enterText(page, 'Total weight', '93.5');
  await pressControl(page, 'Save harvest');
  await pressControl(page, 'Dismiss message');
  await pressControl(page, 'Back');
  await expect(page.getByLabel('Harvested: 93.5 g')).toBeVisible();
  await captureScreen(page, 'report-one-harvest');
});
