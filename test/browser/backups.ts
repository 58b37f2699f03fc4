import { readFileSync } from 'node:fs';
import { pressControl } from './preview';

/** Presses the control named `buttonName`, then picks a file with `content`. */
export async function pickBackup(page, buttonName, content) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, buttonName),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}

/** Creates a backup in Settings, and returns the downloaded file. */
export async function downloadBackup(page) {
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Create backup');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, 'Save to a folder'),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: readFileSync(await download.path()),
  };
}
