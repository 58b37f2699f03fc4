import { screen } from '@testing-library/react-native';
import { buildSourceBytes } from '@/test/fakes/fakePhotos';
import { addPhotos } from '@/test/support/photos';
import {
  listImageUris,
  openPhotoTab,
  queryThumbnails,
} from '@/test/support/photoScreens';
import { pressControl } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;
let adapters;
let plant;

beforeEach(async () => {
  journal = await createTestJournal();
  adapters = journal.adapters;
  plant = await journal.addPlant();
});

it('check 6: a denied photo permission shows an explanation with Open Settings', async () => {
  adapters.photoPicker.isGranted = false;
  await openPhotoTab(adapters);

  await pressControl('Add photo');
  expect(
    screen.getByText(/allow Ristra to use your photo library/)
  ).toBeOnTheScreen();

  await pressControl('Open Settings');
  expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('check 7: three imported photos remain after their originals are deleted', async () => {
  const { fileSystem, photoPicker } = adapters;
  const originalUris = [1, 2, 3].map(id => `content://media/images/${id}`);
  for (const uri of originalUris) fileSystem.addFile(uri, buildSourceBytes());
  photoPicker.pickPhotos = async () =>
    originalUris.map(uri => ({ uri, exifDateTime: null }));
  await openPhotoTab(adapters);

  await pressControl('Add photo');
  expect(queryThumbnails()).toHaveLength(3);

  await fileSystem.deleteDirectory('content://media/');
  screen.unmount();
  await openPhotoTab(adapters);

  const thumbnailUris = queryThumbnails().flatMap(listImageUris);
  expect(thumbnailUris).toHaveLength(3);
  expect(thumbnailUris).toEqual(
    fileSystem.listFileUris(fileSystem.documentDirectoryUri)
  );
});

it('check 8: deleting a plant removes every record with its photo files', async () => {
  await addPhotos(journal, plant, 3);
  await journal.addHarvest(plant);
  await journal.addCheckIn(plant);
  await openPhotoTab(adapters);
  expect(adapters.fileSystem.files.size).toBe(3);

  await pressControl('Plant menu');
  await pressControl('Delete');
  await pressControl('Delete');

  expect(await journal.readRecords()).toEqual({
    plants: [],
    stageChanges: [],
    checkIns: [],
    photos: [],
    harvests: [],
  });
  expect(adapters.fileSystem.files.size).toBe(0);
});
