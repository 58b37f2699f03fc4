import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { enterText, pressControl, test } from '../browser/preview';
import { parseCsv, readArchiveEntry } from '../support/csv';
import { openExportSheet } from '../browser/settings';

/** Presses the button `name` and returns the bytes that it downloads. */
async function downloadFile(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, name),
  ]);
  return readFile(await download.path());
}

test('exports as many check-ins as the sheet counts in a large journal', async ({
  page,
}) => {
  await openExportSheet(page, { journal: 'large' });
  const countLabel = await page
    .getByLabel(/^Check-ins: \d/)
    .getAttribute('aria-label');

  const archiveBytes = await downloadFile(page, 'Export');

  const rows = parseCsv(readArchiveEntry(archiveBytes, 'check-ins.csv'));
  expect(countLabel).toBe(`Check-ins: ${rows.length.toLocaleString('en-GB')}`);
});

test('shares plants.csv alone for a plant found by search', async ({
  page,
}) => {
  await openExportSheet(page);
  await pressControl(page, /^One plant/, 'radio');
  await enterText(page, 'Find a plant', 'big red');
  await pressControl(page, /^Big Red/, 'radio');
  await downloadFile(page, 'Export');

  const csvBytes = await downloadFile(page, 'Share plants.csv');

  expect(parseCsv(csvBytes)).toMatchObject([
    { nickname: 'Big Red', cultivarName: 'Carolina Reaper' },
  ]);
});
