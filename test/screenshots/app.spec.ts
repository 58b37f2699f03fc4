import { expect } from '@playwright/test';
import { captureScreen, openPreview, test } from '../browser/preview';

test('captures the startup error', async ({ page }) => {
  await openPreview(page, { fault: 'database-newer' });

  await expect(page.getByText('Your journal can’t be opened')).toBeVisible();
  await captureScreen(page, 'app-startup-error');
});
