import { randomUUID } from 'node:crypto';
import { createFakeBackButton } from './fakeBackButton';
import { createFakeDocumentPicker, createFakeSharing } from './fakeDocuments';
import { createFakeImageEncoder, createFakePhotoPicker } from './fakePhotos';
import { MemoryFileSystem } from './memoryFileSystem';
import { createMemoryKeyValueStorage } from './memoryKeyValueStorage';
import { openMemorySqlConnection } from './memorySqlConnection';

/** Returns `now`, which starts at local noon on Saturday 2026-08-15. */
function createFakeClock() {
  const clock = { now: new Date(2026, 7, 15, 12), getNow: () => clock.now };
  return clock;
}

/** Every `openSqlConnection` call returns `connection`, so data outlives a remount. */
export async function createFakeAdapters(overrides = {}) {
  const connection = overrides.connection ?? (await openMemorySqlConnection());
  const fileSystem = overrides.fileSystem ?? new MemoryFileSystem();
  return {
    appVersion: '1.0.0',
    backButton: createFakeBackButton(),
    clock: createFakeClock(),
    connection,
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    imageEncoder: createFakeImageEncoder(fileSystem),
    keyValueStorage: createMemoryKeyValueStorage(),
    photoPicker: createFakePhotoPicker(fileSystem),
    sharing: createFakeSharing(fileSystem),
    createUuid: () => randomUUID(),
    openSqlConnection: async () => connection,
    openSystemSettings: jest.fn(async () => {}),
    setNativeAppearance: jest.fn(),
    ...overrides,
  };
}
