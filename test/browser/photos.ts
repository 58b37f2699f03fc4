import sharp from 'sharp';
import {
  openPlant,
  openPreview,
  pressControl,
  waitUntilInteractive,
} from './preview';

export const PHOTO_LABEL_PATTERN = /^Photo (taken|added) /;

export const CORRUPT_FILE = {
  name: 'corrupt.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not a JPEG'),
};

/** Returns a JPEG with GPS tags. Before rotation it is red on the left, blue on the right. */
export async function buildJpegFile({
  width = 800,
  height = 600,
  orientation = 1,
  exifDateTime = undefined,
} = {}) {
  const buffer = await sharp({
    create: { width: width / 2, height, channels: 3, background: 'red' },
  })
    .extend({ right: width / 2, background: 'blue' })
    .withExif({
      IFD2: exifDateTime ? { DateTimeOriginal: exifDateTime } : {},
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export async function openPhotoTab(page, nickname, previewOptions = {}) {
  await openPreview(page, previewOptions);
  await openPlant(page, nickname);
  await pressControl(page, /^Photos/, 'tab');
}

export async function importFiles(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Add photo');
  await (await fileChooser).setFiles(files);
}

/** Opens the viewer on the first photo of the timeline's latest week. */
export async function openViewer(page) {
  await page.getByRole('button', { name: PHOTO_LABEL_PATTERN }).first().click();
  await page.getByRole('button', { name: 'Share photo' }).waitFor();
  await waitUntilInteractive(page);
}

/** Imports batches of 50 small files until an empty plant has `photoCount`. */
export async function fillTimeline(page, photoCount) {
  const files = Array(50).fill(await buildJpegFile({ width: 32, height: 24 }));
  for (
    let importedCount = 50;
    importedCount <= photoCount;
    importedCount += 50
  ) {
    await importFiles(page, files);
    await page
      .getByRole('tab', { name: `Photos ${importedCount}` })
      .waitFor({ timeout: 60_000 });
  }
}
