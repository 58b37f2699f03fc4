import { expect } from '@playwright/test';
import { downloadBackup, pickBackup } from '../browser/backups';
import { openPreview, pressControl, test } from '../browser/preview';

test('restores a downloaded backup into a fresh install', async ({ page }) => {
  await openPreview(page);
  const original = await downloadBackup(page);
  expect(original.name).toBe('pepper-backup-20260815-1200.json');
  expect(JSON.parse(original.bytes).photos.length).toBeGreaterThan(0);

  await openPreview(page, { journal: 'empty' });
  await pickBackup(page, 'Restore a backup', original.bytes);
  await pressControl(page, 'Replace all');
  await pressControl(page, 'Replace');
  await expect(page.getByText('Backup restored')).toBeVisible();

  const restored = await downloadBackup(page);
  expect(restored.bytes.equals(original.bytes)).toBe(true);
});
