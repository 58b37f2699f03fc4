import { expect } from '@playwright/test';
import sharp from 'sharp';
import {
  buildJpegFile,
  CORRUPT_FILE,
  fillTimeline,
  importFiles,
  openPhotoTab,
  openViewer,
  PHOTO_LABEL_PATTERN,
} from '../browser/photos';
import { pressControl, scrollDown, test } from '../browser/preview';

/** Imports `file` and returns the stored file, which the preview's Share downloads. */
async function importAndDownload(page, file) {
  await importFiles(page, [file]);
  await openViewer(page);
  const download = page.waitForEvent('download');
  await pressControl(page, 'Share photo');
  return sharp(await (await download).path());
}

/** Sets each event's timestamp, so that the velocity does not depend on CPU load. */
async function dragPointer(page, [startX, startY], [endX, endY]) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const eventTypes = [
    'mousePressed',
    ...Array(60).fill('mouseMoved'),
    'mouseReleased',
  ];
  for (const [index, type] of eventTypes.entries()) {
    const fraction = index / (eventTypes.length - 1);
    await session.send('Input.dispatchMouseEvent', {
      type,
      x: startX + (endX - startX) * fraction,
      y: startY + (endY - startY) * fraction,
      button: 'left',
      clickCount: 1,
      timestamp: startSeconds + fraction,
    });
  }
}

/** Returns the viewer's image under the center of the viewport. */
function readCenteredImage(page) {
  return page
    .getByRole('img', { name: PHOTO_LABEL_PATTERN })
    .locator('img')
    .evaluateAll(images =>
      images
        .map(image => ({
          src: image.src,
          ...image.getBoundingClientRect().toJSON(),
        }))
        .find(
          ({ left, right }) => left < innerWidth / 2 && right > innerWidth / 2
        )
    );
}

async function expectViewerPosition(page, positionText) {
  await expect(page.getByText(positionText, { exact: true })).toBeVisible();
  const src = await page
    .getByRole('radio', { checked: true })
    .locator('img')
    .last()
    .getAttribute('src');
  await expect
    .poll(() => readCenteredImage(page))
    .toMatchObject({ src, left: 0 });
}

test.describe('an import of real JPEG files', () => {
  test.beforeEach(({ page }) => openPhotoTab(page, 'Market seed'));

  for (const [source, expectedSize] of [
    [
      { width: 4032, height: 3024, orientation: 6 },
      { width: 1536, height: 2048 },
    ],
    [
      { width: 800, height: 600, orientation: 1 },
      { width: 800, height: 600 },
    ],
  ]) {
    test(`stores ${source.width} × ${source.height} with orientation ${source.orientation} as ${expectedSize.width} × ${expectedSize.height}`, async ({
      page,
    }) => {
      const image = await importAndDownload(page, await buildJpegFile(source));

      expect(await image.metadata()).toMatchObject({
        format: 'jpeg',
        ...expectedSize,
      });
    });
  }

  test('rotates the left edge of orientation 6 to the top', async ({
    page,
  }) => {
    const image = await importAndDownload(
      page,
      await buildJpegFile({ orientation: 6 })
    );

    const [red, , blue] = await image
      .extract({ left: 590, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(red - blue).toBeGreaterThan(200);
  });

  test('stores no EXIF data', async ({ page }) => {
    const file = await buildJpegFile();
    expect((await sharp(file.buffer).metadata()).exif).toBeDefined();

    const image = await importAndDownload(page, file);

    expect((await image.metadata()).exif).toBeUndefined();
  });

  test('dates a photo by its EXIF date', async ({ page }) => {
    await importFiles(page, [
      await buildJpegFile({ exifDateTime: '2026:07:04 23:30:00' }),
    ]);

    await expect(
      page.getByRole('button', { name: 'Photo taken 4 Jul 2026' })
    ).toBeVisible();
  });

  test('keeps the photos beside a corrupt file', async ({ page }) => {
    const file = await buildJpegFile();

    await importFiles(page, [file, CORRUPT_FILE, file]);

    await expect(
      page.getByRole('button', { name: 'Photo added 15 Aug 2026' })
    ).toHaveCount(2);
  });

  test('mounts at most 60 images of 500', async ({ page }) => {
    test.slow();
    await fillTimeline(page, 500);
    const imageCounts = [];
    async function recordImageCount() {
      await page.waitForTimeout(500);
      imageCounts.push(await page.locator('img[src^="blob:"]').count());
    }

    await pressControl(page, 'Dismiss message');
    await pressControl(page, 'Compare');
    await recordImageCount();
    await pressControl(page, 'Back');
    for (const distance of [900, 5000, 30_000, -8000]) {
      await scrollDown(page, distance);
      await recordImageCount();
    }
    await page
      .getByRole('button', { name: PHOTO_LABEL_PATTERN })
      .first()
      .dispatchEvent('click');
    await page.getByText(/^\d+ of 500$/).waitFor();
    await recordImageCount();

    expect(Math.min(...imageCounts)).toBeGreaterThan(10);
    expect(Math.max(...imageCounts)).toBeLessThanOrEqual(60);
  });
});

test.describe('the viewer', () => {
  test.beforeEach(async ({ page }) => {
    await openPhotoTab(page, 'Market seed');
    await importFiles(
      page,
      await Promise.all(
        [10, 11, 12].map(day =>
          buildJpegFile({ exifDateTime: `2026:08:${day} 09:00:00` })
        )
      )
    );
    await openViewer(page);
    await expectViewerPosition(page, '1 of 3');
  });

  test('shows the next photo after a swipe', async ({ page }) => {
    await dragPointer(page, [350, 400], [30, 400]);

    await expectViewerPosition(page, '2 of 3');
  });

  test('shows the photo of a pressed thumbnail', async ({ page }) => {
    await pressControl(page, 'Photo taken 12 Aug 2026', 'radio');

    await expectViewerPosition(page, '3 of 3');
  });

  test('follows a photo to its new date', async ({ page }) => {
    await pressControl(page, 'Change date');
    await pressControl(page, 'Today');

    await expectViewerPosition(page, '3 of 3');
  });

  test('shows the next photo after a delete', async ({ page }) => {
    await pressControl(page, 'Delete photo');
    await pressControl(page, 'Delete');

    await expectViewerPosition(page, '1 of 2');
  });

  test('zooms on a double tap', async ({ page }) => {
    await page.mouse.dblclick(195, 400, { delay: 30 });

    await expect
      .poll(() => readCenteredImage(page))
      .toMatchObject({ width: 1560 });
  });

  test('hides its bars on a tap', async ({ page }) => {
    await page.mouse.click(195, 400);

    await expect(
      page.getByRole('button', { name: 'Share photo' })
    ).toBeHidden();
  });

  test('closes after a drag down', async ({ page }) => {
    await dragPointer(page, [195, 300], [195, 560]);

    await expect(page.getByRole('button', { name: 'Compare' })).toBeVisible();
  });
});

test('clears the denied explanation after Settings grants permission', async ({
  page,
}) => {
  await openPhotoTab(page, 'Market seed', { fault: 'photos-denied' });
  await pressControl(page, 'Add photo');

  await pressControl(page, 'Open Settings');

  await expect(page.getByText('Photo access is off')).toBeHidden();
});
