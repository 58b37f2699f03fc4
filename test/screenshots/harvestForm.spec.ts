import { expect } from '@playwright/test';
import {
  captureScreen,
  enterText,
  openPlant,
  openPreview,
  pressControl,
  test,
} from '../browser/preview';

test('captures the Harvest form', async ({ page }) => {
  await openPreview(page, { fault: 'database-locked' });
  await openPlant(page);
  await pressControl(page, 'Harvest');
  await captureScreen(page, 'harvest-blank');

  await enterText(page, 'Total weight', '1,500');
  await pressControl(page, 'Save harvest');
  await captureScreen(page, 'harvest-invalid');

  await enterText(
    page,
    'Tasting notes',
    'Fruity for two seconds, then it builds for ten minutes.'
  );
  await page.getByRole('slider').click({ position: { x: 240, y: 20 } });
  await enterText(page, 'Fruit count', '14');
  await enterText(page, 'Total weight', '93.5');
  await captureScreen(page, 'harvest-filled');

  await pressControl(page, 'Cancel');
  await captureScreen(page, 'harvest-discard');

  await pressControl(page, 'Keep editing');
  await pressControl(page, 'Save harvest');
  await expect(page.getByText('Your journal is busy')).toBeVisible();
  await captureScreen(page, 'harvest-save-failed');
});

test('captures the notices of a blank back-dated harvest', async ({ page }) => {
  await openPreview(page);
  await openPlant(page, 'Sunny');
  await pressControl(page, 'Advance to Fruiting');
  await pressControl(page, 'Harvest');
  await pressControl(page, /^Date: /);
  await pressControl(page, 'Yesterday');
  await pressControl(page, 'Set stage to Harvested', 'switch');
  await page.getByText(/The plant stays at Fruiting/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'harvest-later-stage');

  await pressControl(page, 'Save harvest');
  await expect(page.getByText(/^Can’t save yet/)).toBeVisible();
  await captureScreen(page, 'harvest-nothing-entered');
});
