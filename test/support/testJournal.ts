import { createServices } from '@/services/createServices';
import { photoTable } from '@/services/database/tables';
import { selectJournalRecords } from '@/services/journal.service';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { buildJpegBytes } from '../fakes/fakePhotos';
import {
  buildCheckInInput,
  buildHarvestInput,
  buildPlantInput,
} from './builders';

/** Builds the real services over fake adapters. Today is 2026-08-15. */
export async function createTestJournal(adapterOverrides = {}) {
  const adapters = await createFakeAdapters(adapterOverrides);
  const services = await createServices(adapters);

  return {
    adapters,
    services,
    readRecords: () => selectJournalRecords(adapters.connection),

    async addPlant(overrides = {}) {
      const [plant] = await services.plants.createPlants([
        buildPlantInput(overrides),
      ]);
      return plant;
    },

    async addCheckIn(plant, { stage = null, ...overrides } = {}) {
      const [checkIn] = await services.checkIns.createCheckIns(
        [buildCheckInInput({ plantId: plant.id, ...overrides })],
        stage
      );
      return checkIn;
    },

    addHarvest: (plant, overrides = {}) =>
      services.harvests.createHarvest(
        buildHarvestInput({ plantId: plant.id, ...overrides })
      ),

    /** Stores a photo row and its file without running an import. */
    async addPhoto(plant, { bytes = undefined, ...overrides } = {}) {
      const id = adapters.createUuid();
      const photo = {
        id,
        plantId: plant.id,
        fileName: `${id}.jpg`,
        width: 800,
        height: 600,
        takenAt: null,
        importedAt: adapters.clock.getNow().toISOString(),
        caption: '',
        ...overrides,
      };
      const directoryUri = await services.photoStorage.selectActiveDirectoryUri(
        adapters.connection
      );
      adapters.fileSystem.addFile(
        directoryUri + photo.fileName,
        bytes ?? buildJpegBytes(id)
      );
      await photoTable.insertRecords(adapters.connection, [photo]);
      return photo;
    },
  };
}
