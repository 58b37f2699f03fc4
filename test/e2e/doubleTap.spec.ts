import { expect } from '@playwright/test';
import { openPlant, openPreview, pressControl, test } from '../browser/preview';

test.beforeEach(async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install({ time: new Date('2026-08-15T12:00') });
  await openPreview(page);
});

/** Taps the button `name`, then its position again once `nextName` has appeared. */
async function pressTwice(page, name, nextName) {
  const button = page.getByRole('button', { name, exact: true });
  await button.hover();
  const { x, y, width, height } = await button.boundingBox();

  await page.clock.pauseAt(new Date('2026-08-15T13:00'));
  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(async () => {
    await page.clock.runFor(20);
    expect(await page.getByRole('button', { name: nextName }).count()).toBe(1);
  }).toPass();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test('saves no check-in after a double tap on Check in', async ({ page }) => {
  await openPlant(page);

  await pressTwice(page, 'Check in', 'Save check-in');
  await pressControl(page, 'Cancel');

  await expect(page.getByRole('tab', { name: 'Check-ins 29' })).toBeVisible();
});

test('chooses no stage after a double tap on Stage', async ({ page }) => {
  await pressControl(page, 'Select plants');
  await pressControl(page, 'Select all');

  await pressTwice(page, 'Stage', 'Close');
  await pressControl(page, 'Close');

  await expect(page.getByText('12 selected')).toBeVisible();
});
