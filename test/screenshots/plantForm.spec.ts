import { expect } from '@playwright/test';
import {
  captureScreen,
  enterText,
  openPlant,
  openPreview,
  pressControl,
  scrollDown,
  test,
} from '../browser/preview';

test('captures a new batch', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'Add plant');
  await captureScreen(page, 'plant-form-blank');

  await enterText(page, 'Quantity', '0');
  await pressControl(page, 'Save plant');
  await captureScreen(page, 'plant-form-invalid');

  await enterText(page, 'Quantity', '6');
  await enterText(page, 'Cultivar', 'Haba');
  await captureScreen(page, 'plant-form-suggestions');

  await pressControl(page, /^Orange Habanero, /);
  await captureScreen(page, 'plant-form-batch');

  await pressControl(page, 'Other', 'radio');
  await pressControl(page, 'Kitchen');
  await scrollDown(page, 2000);
  await captureScreen(page, 'plant-form-end');

  await pressControl(page, 'Save 6 plants');
  await expect(page.getByText('6 plants added')).toBeVisible();
  await captureScreen(page, 'plant-form-batch-saved');
});

test('captures an edit with the longest texts', async ({ page }) => {
  await openPreview(page, { journal: 'long' });
  await openPlant(page, 'Market seed');
  await pressControl(page, 'Plant menu');
  await pressControl(page, 'Edit');

  await expect(page.getByText('Edit plant')).toBeVisible();
  await captureScreen(page, 'plant-form-long');
});
