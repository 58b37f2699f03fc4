import { expect } from '@playwright/test';
import {
  captureScreen,
  openPlant,
  openPreview,
  pressControl,
  scrollDown,
  test,
} from '../browser/preview';

for (const journal of ['sample', 'long']) {
  test(`captures Plant detail with the ${journal} journal`, async ({
    page,
  }) => {
    await openPreview(page, { journal });
    await openPlant(page, 'Habanero 1');
    await captureScreen(page, `detail-${journal}`);

    await pressControl(page, /^Harvests/, 'tab');
    await scrollDown(page, 420);
    await captureScreen(page, `detail-${journal}-harvests`);

    await pressControl(page, 'Plant menu');
    await captureScreen(page, `detail-${journal}-menu`);

    await pressControl(page, 'Delete');
    await expect(page.getByText('Delete this plant?')).toBeVisible();
    await captureScreen(page, `detail-${journal}-delete`);
  });
}

test('captures the stage sheets', async ({ page }) => {
  await openPreview(page);
  await openPlant(page, 'Sunny');
  await captureScreen(page, 'detail-flowering');

  await pressControl(page, 'Change stage from Flowering');
  await captureScreen(page, 'detail-stage-sheet');

  await pressControl(page, /^Dormant/, 'radio');
  await captureScreen(page, 'detail-dormant');

  await pressControl(page, 'Dismiss message');
  await pressControl(page, 'History');
  await captureScreen(page, 'detail-stage-history');

  await pressControl(page, 'Change date of Flowering');
  await captureScreen(page, 'detail-calendar');

  await pressControl(page, /^July 2026/);
  await expect(
    page.getByRole('button', { name: 'Previous year' })
  ).toBeVisible();
  await captureScreen(page, 'detail-calendar-months');
});

test('captures a young plant of a free-text cultivar', async ({ page }) => {
  await openPreview(page);
  await openPlant(page, 'Market seed');
  await pressControl(page, 'Harvests', 'tab');

  await expect(page.getByText('No harvests yet')).toBeVisible();
  await captureScreen(page, 'detail-no-harvests');
});

test('captures a plant past its ripening estimate', async ({ page }) => {
  await openPreview(page);
  await openPlant(page, 'Windowsill Joe');
  await pressControl(page, 'Plant menu');
  await pressControl(page, 'Edit');
  await pressControl(page, /^Start date: /);
  await pressControl(page, 'June 2026');
  await pressControl(page, 'January 2026');
  await pressControl(page, '5 Jan 2026');
  await pressControl(page, 'Save plant');

  await expect(
    page.getByText('This ripening estimate has passed')
  ).toBeVisible();
  await captureScreen(page, 'detail-estimate-passed');
});

test('captures an archived plant', async ({ page }) => {
  await openPreview(page);
  await openPlant(page, 'Sunny');
  await pressControl(page, 'Plant menu');
  await pressControl(page, 'Archive');

  await expect(page.getByText(/^Archived\. /)).toBeVisible();
  await captureScreen(page, 'detail-archived');
});
