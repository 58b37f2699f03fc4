import { expect } from '@playwright/test';
import { openPlant, openPreview, pressControl, test } from '../browser/preview';

async function pressTwice(page, name) {
  await page.getByRole('button', { name, exact: true }).dblclick({ delay: 40 });
}

test('leaves the Check-in form open after a double tap on Check in', async ({
  page,
}) => {
  await openPreview(page);
  await openPlant(page);

  await pressTwice(page, 'Check in');
  await pressControl(page, 'Cancel');

  await expect(page.getByRole('tab', { name: 'Check-ins 29' })).toBeVisible();
});

test('chooses no stage after a double tap on Stage', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page);
  await pressControl(page, 'Select plants');
  await pressControl(page, 'Select all');

  await pressTwice(page, 'Stage');
  await pressControl(page, 'Close');

  await expect(page.getByText('12 selected')).toBeVisible();
});
