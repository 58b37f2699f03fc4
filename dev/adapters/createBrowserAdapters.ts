import type { Adapters } from '@/adapters/adapters';
import type { BackButton, Clock } from '@/adapters/device';
import appConfiguration from '@/app.json';
import { createFakeBackButton } from '@/test/fakes/fakeBackButton';
import { createMemoryKeyValueStorage } from '@/test/fakes/memoryKeyValueStorage';
import { openMemorySqlConnection } from '@/test/fakes/memorySqlConnection';
import { toIsoDate } from '@/utils/isoDate';
import { buildJournal } from '../journal/buildJournal';
import { seedJournal } from '../journal/seedJournal';
import type { PreviewOptions } from '../previewOptions';
import {
  createBrowserDocumentPicker,
  createBrowserSharing,
} from './browserDocuments';
import { BrowserFileSystem } from './browserFileSystem';
import {
  createBrowserImageEncoder,
  createBrowserPhotoPicker,
} from './browserPhotos';
import { applyDatabaseFault } from './databaseFaults';

/** The Escape key stands in for Android's back button. */
function createEscapeKeyBackButton(): BackButton {
  const backButton = createFakeBackButton();
  window.addEventListener('keyup', event => {
    if (event.key === 'Escape') backButton.emitPress();
  });
  return backButton;
}

export function createBrowserAdapters({
  journal,
  seed,
  today,
  fault,
}: PreviewOptions): Adapters {
  const clock: Clock = {
    getNow: () => (today ? new Date(`${today}T12:00`) : new Date()),
  };
  const fileSystem = new BrowserFileSystem();
  if (fault === 'storage-slow') fileSystem.latencyMs = 1500;
  if (fault === 'storage-full')
    fileSystem.getAvailableByteCount = async () => 0;
  if (fault === 'render-error') {
    fileSystem.getImageSource = () => {
      throw new Error('simulated render error');
    };
  }
  let isPhotoPermissionGranted = fault !== 'photos-denied';

  return {
    appVersion: appConfiguration.expo.version,
    backButton: createEscapeKeyBackButton(),
    clock,
    documentPicker: createBrowserDocumentPicker(fileSystem),
    fileSystem,
    haptics: { playSelection() {}, playSuccess() {} },
    imageEncoder: createBrowserImageEncoder(fileSystem),
    keyValueStorage: createMemoryKeyValueStorage(),
    photoPicker: createBrowserPhotoPicker(
      fileSystem,
      () => isPhotoPermissionGranted
    ),
    sharing: createBrowserSharing(fileSystem, fault !== 'sharing-unavailable'),
    createUuid: () => crypto.randomUUID(),
    async openSqlConnection() {
      const connection = await openMemorySqlConnection();
      if (journal !== 'empty') {
        await seedJournal(
          connection,
          fileSystem,
          buildJournal(journal, toIsoDate(clock.getNow()), seed)
        );
      }
      // The benchmark measures launch from here, since a phone does not seed.
      performance.mark('journal-seeded');
      return applyDatabaseFault(connection, fault);
    },
    async openSystemSettings() {
      isPhotoPermissionGranted = true;
      document.dispatchEvent(new Event('visibilitychange'));
    },
    setNativeAppearance() {},
  };
}
