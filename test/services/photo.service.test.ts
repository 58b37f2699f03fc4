import { InvalidInputError, RecordNotFoundError } from '@/services/errors';
import { MemoryFileSystem } from '@/test/fakes/memoryFileSystem';
import { readPhotoFileNames } from '@/test/support/photos';
import { createTestJournal } from '@/test/support/testJournal';

let journal;
let photos;
let plant;
let photo;

beforeEach(async () => {
  journal = await createTestJournal();
  photos = journal.services.photos;
  plant = await journal.addPlant({ startDate: '2026-03-01' });
  photo = await journal.addPhoto(plant, { takenAt: '2026-07-04' });
});

async function readFirstPhoto() {
  return (await photos.listPhotos(plant.id))[0];
}

describe('listPhotos', () => {
  it('sorts by date, then by order of entry', async () => {
    await journal.addPhoto(plant, { takenAt: null, caption: 'undated' });
    await journal.addPhoto(plant, {
      takenAt: '2026-07-04',
      caption: 'same day',
    });
    await journal.addPhoto(plant, { takenAt: '2026-04-01', caption: 'April' });

    const captions = (await photos.listPhotos(plant.id)).map(
      ({ caption }) => caption
    );

    expect(captions).toEqual(['April', '', 'same day', 'undated']);
  });

  it('omits the photos of other plants', async () => {
    await journal.addPhoto(await journal.addPlant());

    expect(await photos.listPhotos(plant.id)).toMatchObject([{ id: photo.id }]);
  });

  it('resolves the file after the document directory moves', async () => {
    const { services } = await createTestJournal({
      connection: journal.adapters.connection,
      fileSystem: new MemoryFileSystem('file:///updated-app/'),
    });

    expect(await services.photos.listPhotos(plant.id)).toMatchObject([
      { uri: `file:///updated-app/documents/photos/initial/${photo.fileName}` },
    ]);
  });
});

describe('updateCaption', () => {
  it.each([
    ['  Πιπεριά Ñora 🌶 ', 'Πιπεριά Ñora 🌶'],
    ['x'.repeat(200), 'x'.repeat(200)],
  ])('stores valid caption %#', async (caption, expected) => {
    await photos.updateCaption(photo.id, caption);

    expect(await readFirstPhoto()).toMatchObject({
      ...photo,
      caption: expected,
    });
  });

  it('rejects 201 characters', async () => {
    await expect(
      photos.updateCaption(photo.id, 'x'.repeat(201))
    ).rejects.toThrow(InvalidInputError);
  });

  it('rejects a deleted photo', async () => {
    await photos.deletePhoto(photo.id);

    await expect(photos.updateCaption(photo.id, 'Pod')).rejects.toThrow(
      RecordNotFoundError
    );
  });
});

describe('updateCaptureDate', () => {
  it.each([
    ['a date before startDate', '2026-02-01'],
    ['tomorrow', '2026-08-16'],
    ['null', null],
  ])('stores %s', async (_description, takenAt) => {
    await photos.updateCaptureDate(photo.id, takenAt);

    expect(await readFirstPhoto()).toMatchObject({ ...photo, takenAt });
  });

  it.each(['2026-08-17', '2026-02-30'])('rejects %s', async takenAt => {
    await expect(photos.updateCaptureDate(photo.id, takenAt)).rejects.toThrow(
      InvalidInputError
    );
  });
});

describe('deletePhoto', () => {
  it('removes the row with its file', async () => {
    const { fileName } = await journal.addPhoto(plant);

    await photos.deletePhoto(photo.id);

    expect(await readPhotoFileNames(journal)).toEqual({
      stored: [fileName],
      recorded: [fileName],
    });
  });
});

describe('sharePhoto', () => {
  it('shares the private file as a JPEG', async () => {
    await photos.sharePhoto(await readFirstPhoto());

    expect(journal.adapters.sharing.sharedFiles).toMatchObject([
      { name: photo.fileName, mimeType: 'image/jpeg', uti: 'public.jpeg' },
    ]);
  });

  it('reports that sharing is unavailable', async () => {
    journal.adapters.sharing.isEnabled = false;

    expect(await photos.sharePhoto(await readFirstPhoto())).toBe(
      'sharingUnavailable'
    );
  });

  it('reports a missing file', async () => {
    journal.adapters.fileSystem.files.clear();

    expect(await photos.sharePhoto(await readFirstPhoto())).toBe('fileMissing');
  });
});
