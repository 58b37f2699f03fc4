import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { pickBackup } from '../browser/backups';
import {
  captureScreen,
  openPreview,
  pressControl,
  test,
} from '../browser/preview';

const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

async function openSettings(page, options = {}) {
  await openPreview(page, options);
  await pressControl(page, 'Settings', 'tab');
}

async function captureState(page, text, name) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, name);
}

test('captures a backup from reminder to saved', async ({ page }) => {
  await openPreview(page);
  await captureState(page, 'Back up your journal', 'backup-reminder');

  await pressControl(page, 'Settings', 'tab');
  await captureState(page, 'Create backup', 'backup-never');

  await pressControl(page, 'Create backup');
  await captureState(page, 'Backup ready', 'backup-ready');

  await pressControl(page, 'Share');
  await captureState(page, 'Was the backup saved?', 'backup-shared');

  await pressControl(page, 'Yes, saved');
  await expect(page.getByText('Last backup today')).toBeVisible();
  await expect(page.getByText('Backup saved')).toBeHidden();
  await captureScreen(page, 'backup-recent');
});

test('captures the progress of a backup', async ({ page }) => {
  await openSettings(page, { fault: 'storage-slow' });
  await pressControl(page, 'Create backup');
  await captureState(page, /^[2-9] of \d+ photos/, 'backup-progress');
});

test('captures a backup that leaves photos out', async ({ page }) => {
  await page.route('**/*ripe-pods*.jpg', route =>
    route.fulfill({ body: 'damaged' })
  );
  await openSettings(page);
  await pressControl(page, 'Create backup');
  await captureState(page, 'left out', 'backup-omitted-photos');
});

test('captures the refusals for a full phone', async ({ page }) => {
  await openSettings(page, { fault: 'storage-full' });
  await pressControl(page, 'Create backup');
  await captureState(page, 'Not enough storage', 'backup-storage-full');

  await openSettings(page, { fault: 'storage-full' });
  await pickBackup(page, 'Restore backup', BACKUP_TEXT);
  await captureState(page, 'Not enough storage', 'restore-storage-full');
});

test('captures a restore from progress to success', async ({ page }) => {
  await openSettings(page, { journal: 'long', fault: 'storage-slow' });
  await pickBackup(page, 'Restore backup', BACKUP_TEXT);
  await captureState(page, '% checked', 'restore-progress');
  await captureState(page, 'Restore this backup?', 'restore-summary');

  await pressControl(page, 'Replace all');
  await captureState(page, 'Replace your journal?', 'restore-confirmation');

  await pressControl(page, 'Replace');
  await captureState(page, 'Backup restored', 'restore-success');
});

test('captures the summary on a new phone', async ({ page }) => {
  await openPreview(page, { journal: 'empty' });
  await pickBackup(page, 'Restore a backup', BACKUP_TEXT);
  await captureState(page, 'Restore this backup?', 'restore-new-phone');
});

test('captures the refusals of a restore', async ({ page }) => {
  await openSettings(page);
  await pickBackup(page, 'Restore backup', BACKUP_TEXT.slice(0, -100));
  await captureState(page, 'Backup is damaged', 'restore-damaged');

  await pickBackup(
    page,
    'Choose file',
    BACKUP_TEXT.replace('"schemaVersion":1', '"schemaVersion":99')
  );
  await captureState(page, 'newer version', 'restore-newer');
});
