import { describeImportResult } from '@/services/photoImport/describeImportResult';
import { addPhotos } from '@/test/support/photos';
import { createTestJournal } from '@/test/support/testJournal';

let journal;
let photoPicker;
let plant;

beforeEach(async () => {
  journal = await createTestJournal();
  photoPicker = journal.adapters.photoPicker;
  plant = await journal.addPlant();
});

function importPhotos(selectedCount) {
  photoPicker.selection = Array(selectedCount).fill({});
  return journal.services.photoImport.importPhotos(plant.id);
}

describe('the limit of 500 photos', () => {
  it('warns after the import that reaches 450', async () => {
    await addPhotos(journal, plant, 449);

    expect(describeImportResult(await importPhotos(1))).toEqual({
      status: 'warning',
      title: '1 photo added',
      detail: 'Room for 50 more photos. A plant holds up to 500.',
    });
  });

  it.each([
    [498, [[2]]],
    [500, []],
  ])(
    'at %i photos makes the picker calls %j',
    async (photoCount, expectedCalls) => {
      await addPhotos(journal, plant, photoCount);
      const pickPhotos = jest.spyOn(photoPicker, 'pickPhotos');

      await importPhotos(0);

      expect(pickPhotos.mock.calls).toEqual(expectedCalls);
    }
  );

  it('stops within a batch that exceeds selectionLimit', async () => {
    await addPhotos(journal, plant, 498);
    const { pickPhotos } = photoPicker;
    photoPicker.pickPhotos = () => pickPhotos(5);

    expect(describeImportResult(await importPhotos(5))).toEqual({
      status: 'error',
      title: '2 photos added, 3 not added',
      detail: 'A plant holds up to 500 photos. Delete some to add more.',
    });
  });

  it('ignores the photos of other plants', async () => {
    await addPhotos(journal, await journal.addPlant(), 500);

    expect(await importPhotos(1)).toMatchObject({ plantPhotoCount: 1 });
  });
});
