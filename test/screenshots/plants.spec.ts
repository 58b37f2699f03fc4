import { expect } from '@playwright/test';
import {
  captureScreen,
  enterText,
  openPreview,
  pressControl,
  scrollDown,
  test,
} from '../browser/preview';

test('captures the first launch', async ({ page }) => {
  await openPreview(page, { journal: 'empty' });

  await expect(page.getByText('No plants yet')).toBeVisible();
  await captureScreen(page, 'plants-empty');
});

test('captures the load error', async ({ page }) => {
  await openPreview(page, { fault: 'database-unreadable' });

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'plants-error');
});

test('captures the list with its filters', async ({ page }) => {
  await openPreview(page);
  await expect(page.getByText('6 plants are due')).toBeVisible();
  await captureScreen(page, 'plants-list');

  await scrollDown(page, 5000);
  await captureScreen(page, 'plants-list-end');

  await pressControl(page, 'Filter and sort');
  await pressControl(page, 'Patio', 'radio');
  await captureScreen(page, 'plants-filter-sheet');

  await pressControl(page, 'Show 4 plants');
  await captureScreen(page, 'plants-filtered');

  await enterText(page, 'Search plants', 'tomato');
  await captureScreen(page, 'plants-no-matches');
});

test('captures selection mode', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'Select plants');
  await pressControl(page, /^Big Red, /, 'checkbox');
  await captureScreen(page, 'plants-selection');

  await pressControl(page, 'Select all');
  await pressControl(page, 'Location');
  await captureScreen(page, 'plants-location-sheet');

  await pressControl(page, 'Close');
  await pressControl(page, 'Stage');
  await pressControl(page, /^Ripening, /, 'radio');
  await captureScreen(page, 'plants-stage-skipped');

  await pressControl(page, 'Cancel');
  await pressControl(page, 'Archive');
  await expect(page.getByText('All your plants are archived')).toBeVisible();
  await captureScreen(page, 'plants-all-archived');

  await pressControl(page, 'Dismiss message');
  await pressControl(page, 'Show archived plants');
  await captureScreen(page, 'plants-archived');
});

test('captures the list with nothing due', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'Due 6', 'radio');
  await pressControl(page, 'Select plants');
  await pressControl(page, 'Select all');
  await pressControl(page, 'Stage');
  await pressControl(page, /^Dormant, /, 'radio');
  await pressControl(page, 'Dismiss message');
  await expect(page.getByText('All caught up')).toBeVisible();
  await captureScreen(page, 'plants-none-due');

  await pressControl(page, 'All 12', 'radio');
  await captureScreen(page, 'plants-caught-up');
});

test('captures the longest texts', async ({ page }) => {
  await openPreview(page, { journal: 'long' });
  await expect(page.getByText('6 plants are due')).toBeVisible();
  await captureScreen(page, 'plants-long');

  await pressControl(page, 'Filter and sort');
  await pressControl(page, /^Patio/, 'radio');
  await captureScreen(page, 'plants-long-filter-sheet');

  await pressControl(page, 'Show 4 plants');
  await captureScreen(page, 'plants-long-filtered');
});
