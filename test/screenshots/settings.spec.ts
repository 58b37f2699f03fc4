import { expect } from '@playwright/test';
import {
  captureScreen,
  enterText,
  pressControl,
  scrollDown,
  test,
} from '../browser/preview';
import { openExportSheet, openSettings } from '../browser/settings';

test('captures Settings', async ({ page }) => {
  await openSettings(page);
  await captureScreen(page, 'settings');

  await pressControl(page, /^Appearance/);
  await captureScreen(page, 'settings-appearance');
});

test('captures About', async ({ page }) => {
  await openSettings(page);
  await pressControl(page, /^About Ristra/);
  await captureScreen(page, 'about');

  await scrollDown(page, 3000);
  await captureScreen(page, 'about-credits');
});

test('captures the export of all records', async ({ page }) => {
  await openExportSheet(page);
  await captureScreen(page, 'export-scope');

  await pressControl(page, 'Export');
  await captureScreen(page, 'export-ready');
});

test('captures the plant picker', async ({ page }) => {
  await openExportSheet(page);
  await pressControl(page, /^One plant/, 'radio');
  await captureScreen(page, 'export-picker');

  await enterText(page, 'Find a plant', 'tomato');
  await captureScreen(page, 'export-picker-no-matches');
});

test('captures the export of a plant with the longest texts', async ({
  page,
}) => {
  await openExportSheet(page, { journal: 'long' });
  await pressControl(page, /^One plant/, 'radio');
  await captureScreen(page, 'export-picker-long');

  await pressControl(page, /^Big Red/, 'radio');
  await captureScreen(page, 'export-scope-long');

  await pressControl(page, 'Export');
  await pressControl(page, 'Save to a folder');
  await expect(page.getByText('ZIP saved')).toBeVisible();
  await captureScreen(page, 'export-saved-long');
});

test('captures the export without sharing', async ({ page }) => {
  await openExportSheet(page, { fault: 'sharing-unavailable' });
  await pressControl(page, 'Export');
  await captureScreen(page, 'export-sharing-unavailable');
});

test('captures the export of an empty journal', async ({ page }) => {
  await openExportSheet(page, { journal: 'empty' });
  await captureScreen(page, 'export-empty');
});

test('captures the export of an unreadable journal', async ({ page }) => {
  await openExportSheet(page, { fault: 'database-unreadable' });
  await captureScreen(page, 'export-error');
});
