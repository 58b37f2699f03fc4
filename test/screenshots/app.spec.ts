import { test as baseTest, expect } from '@playwright/test';
import { captureScreen, openPreview, test } from '../browser/preview';

test('captures the startup error', async ({ page }) => {
  await openPreview(page, { fault: 'database-newer' });

  await expect(page.getByText('Your journal can’t be opened')).toBeVisible();
  await captureScreen(page, 'app-startup-error');
});

// `test` would fail on the error that React logs.
baseTest('captures the recovery screen', async ({ page }) => {
  await openPreview(page, { fault: 'render-error' });

  await expect(page.getByText('This screen ran into a problem')).toBeVisible();
  await captureScreen(page, 'app-render-error');
});
