import { openPreview, pressControl } from './preview';

export async function openSettings(page, options = {}) {
  await openPreview(page, options);
  await pressControl(page, 'Settings', 'tab');
}

export async function openExportSheet(page, options = {}) {
  await openSettings(page, options);
  await pressControl(page, /^Export CSV/);
}
