import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import {
  buildJpegFile,
  CORRUPT_FILE,
  fillTimeline,
  importFiles,
  openPhotoTab,
  openViewer,
} from '../browser/photos';
import {
  captureScreen,
  enterText,
  pressControl,
  scrollDown,
  test,
} from '../browser/preview';

for (const journal of ['sample', 'long']) {
  test(`captures the timeline with the ${journal} journal`, async ({
    page,
  }) => {
    await openPhotoTab(page, 'Big Red', { journal });
    await captureScreen(page, `photos-${journal}`);

    await scrollDown(page, 480);
    await captureScreen(page, `photos-${journal}-timeline`);

    await pressControl(page, 'Compare');
    await expect(page.getByText(/days apart$/)).toBeVisible();
    await captureScreen(page, `photos-${journal}-compare`);

    await pressControl(page, 'Stacked', 'radio');
    await captureScreen(page, `photos-${journal}-compare-stacked`);
  });

  test(`captures the viewer with the ${journal} journal`, async ({ page }) => {
    await openPhotoTab(page, 'Big Red', { journal });
    await openViewer(page);
    await captureScreen(page, `photos-${journal}-viewer`);

    await pressControl(page, 'Edit caption');
    await expect(page.getByRole('textbox', { name: 'Caption' })).toBeFocused();
    await captureScreen(page, `photos-${journal}-caption`);
  });
}

test('captures the overlays of the viewer', async ({ page }) => {
  await openPhotoTab(page, 'Big Red', { fault: 'sharing-unavailable' });
  await openViewer(page);
  await pressControl(page, 'Change date');
  await captureScreen(page, 'photos-date');

  await pressControl(page, 'Close');
  await pressControl(page, 'Edit caption');
  await enterText(page, 'Caption', 'Unsaved');
  await pressControl(page, 'Close');
  await captureScreen(page, 'photos-caption-discard');

  await pressControl(page, 'Discard');
  await pressControl(page, 'Delete photo');
  await captureScreen(page, 'photos-delete');

  await pressControl(page, 'Cancel');
  await pressControl(page, 'Share photo');
  await expect(page.getByText('Sharing isn’t available')).toBeVisible();
  await captureScreen(page, 'photos-sharing-unavailable');
});

test('captures a denied permission', async ({ page }) => {
  await openPhotoTab(page, 'Market seed', { fault: 'photos-denied' });
  await scrollDown(page, 480);
  await captureScreen(page, 'photos-empty');

  await pressControl(page, 'Add photo');
  await expect(page.getByText('Photo access is off')).toBeVisible();
  await captureScreen(page, 'photos-denied');
});

test('captures an import with a corrupt file', async ({ page }) => {
  const file = {
    name: 'seedling.jpg',
    mimeType: 'image/jpeg',
    buffer: await readFile('dev/photos/02-true-leaves.jpg'),
  };
  await openPhotoTab(page, 'Market seed', { fault: 'storage-slow' });
  await importFiles(page, [file, file, CORRUPT_FILE, file]);
  await page.getByText('2 of 4').waitFor();
  await captureScreen(page, 'photos-progress');

  await expect(page.getByText('3 photos added, 1 not added')).toBeVisible();
  await captureScreen(page, 'photos-partial-import');
});

test('captures an import with full storage', async ({ page }) => {
  await openPhotoTab(page, 'Market seed', { fault: 'storage-full' });
  await importFiles(page, [await buildJpegFile()]);

  await expect(page.getByText(/^Not enough storage/)).toBeVisible();
  await captureScreen(page, 'photos-storage-full');
});

test('captures the warning at 450 photos', async ({ page }) => {
  await openPhotoTab(page, 'Market seed');
  await fillTimeline(page, 450);

  await expect(page.getByRole('alert')).toContainText('Room for 50 more');
  await captureScreen(page, 'photos-limit-warning');
});

test('captures missing files', async ({ page }) => {
  await page.addInitScript(() => {
    URL.createObjectURL = () => 'data:image/jpeg,';
  });
  await openPhotoTab(page, 'Big Red');
  await captureScreen(page, 'photos-missing');

  await openViewer(page);
  await expect(page.getByText('Photo file is missing').first()).toBeAttached();
  await captureScreen(page, 'photos-missing-viewer');
});
