import { StorageFullError } from '@/services/errors';
import { loadPreferencesService } from '@/services/preferences.service';
import { createMemoryKeyValueStorage } from '../fakes/memoryKeyValueStorage';

let storage;

beforeEach(() => {
  storage = createMemoryKeyValueStorage();
});

async function loadPreferences() {
  return (await loadPreferencesService(storage)).getPreferences();
}

it('persists two concurrent updates', async () => {
  const service = await loadPreferencesService(storage);

  await Promise.all([
    service.updatePreferences({ weightUnit: 'oz' }),
    service.updatePreferences({ weekStart: 'sun' }),
  ]);

  expect(await loadPreferences()).toMatchObject({
    weightUnit: 'oz',
    weekStart: 'sun',
  });
});

it('reads the preferences that version 1.0.0 stores', async () => {
  const preferences = {
    weightUnit: 'oz',
    weekStart: 'sun',
    appearance: 'dark',
    lastBackupAt: '2026-08-01T10:00:00.000Z',
    backupReminderDismissedOn: '2026-07-01',
  };
  await storage.setItem('ristra.preferences', JSON.stringify(preferences));

  expect(await loadPreferences()).toMatchObject(preferences);
});

it('uses the default for a missing key', async () => {
  await storage.setItem('ristra.preferences', '{"weightUnit":"oz"}');

  expect(await loadPreferences()).toMatchObject({
    weightUnit: 'oz',
    weekStart: 'mon',
  });
});

it('uses the defaults for unreadable JSON', async () => {
  await storage.setItem('ristra.preferences', '{"weightUn');

  expect((await loadPreferences()).weightUnit).toBe('g');
});

it('keeps the previous value when the write fails', async () => {
  const service = await loadPreferencesService(storage);
  jest
    .spyOn(storage, 'setItem')
    .mockRejectedValue(new Error('database or disk is full'));

  await expect(service.updatePreferences({ weightUnit: 'oz' })).rejects.toThrow(
    StorageFullError
  );

  expect(service.getPreferences().weightUnit).toBe('g');
});
