import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AppState } from 'react-native';
import { addPhotos } from '@/test/support/photos';
import {
  listImageUris,
  openPhotoTab,
  queryThumbnails,
} from '@/test/support/photoScreens';
import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;
let adapters;
let plant;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  journal = await createTestJournal();
  adapters = journal.adapters;
  plant = await journal.addPlant({ startDate: '2026-08-01' });
});

async function returnToForeground() {
  await act(() =>
    Promise.all(
      AppState.addEventListener.mock.calls.map(([, listener]) =>
        listener('active')
      )
    )
  );
}

describe('the timeline', () => {
  it('shows a prompt for a plant without photos', async () => {
    await openPhotoTab(adapters);

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  it.each([
    ['mon', '3 Aug – 9 Aug'],
    ['sun', '9 Aug – 15 Aug'],
  ])('groups a Sunday photo by weekStart %s', async (weekStart, name) => {
    await journal.services.preferences.updatePreferences({ weekStart });
    await journal.addPhoto(plant, { takenAt: '2026-08-09' });

    await openPhotoTab(adapters);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('shows the age of the plant for a week', async () => {
    await journal.addPhoto(plant, { takenAt: '2026-08-04' });
    await journal.addPhoto(plant, { takenAt: '2026-08-09' });

    await openPhotoTab(adapters);

    expect(screen.getByText('Days 3–8')).toBeOnTheScreen();
  });

  it('shows a placeholder for a file that fails to load', async () => {
    await journal.addPhoto(plant);
    await openPhotoTab(adapters);

    fireEvent(queryThumbnails()[0].findByType(Image), 'error');

    expect(screen.getByLabelText('Photo file is missing')).toBeOnTheScreen();
  });

  it('warns at 450 photos', async () => {
    await addPhotos(journal, plant, 450);

    await openPhotoTab(adapters);

    expect(screen.getByText(/^Room for 50 more photos/)).toBeOnTheScreen();
  });

  it('mounts at most 60 images of 500', async () => {
    await addPhotos(journal, plant, 500);

    await openPhotoTab(adapters);

    expect(queryThumbnails()).not.toHaveLength(0);
    expect(listImageUris(screen.root).length).toBeLessThanOrEqual(60);
  });
});

describe('an import', () => {
  it('makes the latest photo the thumbnail in the Plants list', async () => {
    await journal.addPhoto(plant, { takenAt: '2026-08-02' });
    adapters.photoPicker.selection = [{ exifDateTime: '2026:08:10 09:00:00' }];
    await openPhotoTab(adapters);

    await pressControl('Photo');
    await pressControl('Back');

    const [, latestPhoto] = await journal.services.photos.listPhotos(plant.id);
    expect(
      listImageUris(screen.getByRole('button', { name: /^Big Red, / }))
    ).toEqual([latestPhoto.uri]);
  });

  it('names the cause of a failure in a toast', async () => {
    adapters.photoPicker.selection = [{}, { isCorrupt: true }, {}];
    await openPhotoTab(adapters);

    await pressControl('Add photo');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /2 photos added, 1 not addedA file is damaged/
    );
  });

  it('is refused at 500 photos', async () => {
    await addPhotos(journal, plant, 500);
    await openPhotoTab(adapters);

    await pressControl('Add photo');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /A plant holds up to 500 photos/
    );
  });
});

describe('an import in progress', () => {
  const ENCODE_DURATION_MS = 10_000;

  beforeEach(async () => {
    const { encodeJpeg } = adapters.imageEncoder;
    adapters.imageEncoder.encodeJpeg = async (...encodeArguments) => {
      await new Promise(resolve => setTimeout(resolve, ENCODE_DURATION_MS));
      return encodeJpeg(...encodeArguments);
    };
    adapters.photoPicker.selection = [{}, {}, {}];
    await openPhotoTab(adapters);
    await pressControl('Add photo');
    await advanceTime(ENCODE_DURATION_MS);
  });

  it('shows its position in the batch', () => {
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  it('acknowledges Cancel before the current photo is encoded', async () => {
    await pressControl('Cancel');

    expect(screen.getByText('Stopping…')).toBeOnTheScreen();
  });

  it('reports the photos that it kept after Cancel', async () => {
    await pressControl('Cancel');
    await advanceTime(ENCODE_DURATION_MS);

    expect(screen.getByText('1 of 3 added.')).toBeOnTheScreen();
  });
});

describe('the explanation of a denied permission', () => {
  beforeEach(async () => {
    adapters.photoPicker.isGranted = false;
    await openPhotoTab(adapters);
    await pressControl('Add photo');
  });

  it('clears on a return with permission', async () => {
    adapters.photoPicker.isGranted = true;

    await returnToForeground();

    expect(screen.queryByText('Photo access is off')).toBeNull();
  });

  it('stays on a return without permission', async () => {
    await returnToForeground();

    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  });

  it('closes on Not now', async () => {
    await pressControl('Not now');

    expect(screen.queryByText('Photo access is off')).toBeNull();
  });
});

it('deletes a picker copy after the next start', async () => {
  adapters.photoPicker.selection = [{}];
  await adapters.photoPicker.pickPhotos(1);

  await renderApp(adapters);
  await advanceTime(5000);

  expect(adapters.fileSystem.files.size).toBe(0);
});

it('deletes a file without a row after the next start', async () => {
  await journal.addPhoto(plant);
  await adapters.connection.executeScript('DELETE FROM photos');

  await renderApp(adapters);
  await advanceTime(5000);

  expect(adapters.fileSystem.files.size).toBe(0);
});
