import { setImmediate as flushPromises } from 'node:timers/promises';
import { StorageFullError } from '@/services/errors';
import { describeImportResult } from '@/services/photoImport/describeImportResult';
import { buildJpegBytes, buildSourceBytes } from '@/test/fakes/fakePhotos';
import { listCachedFileUris, readPhotoFileNames } from '@/test/support/photos';
import { createTestJournal } from '@/test/support/testJournal';

const PICKER_COPY_URI = 'file:///app/cache/ImagePicker/copy.jpg';
const ENCODED_FILE_URI = 'file:///app/cache/ImageManipulator/partial.jpg';
const TRUNCATED_JPEG_BYTES = buildJpegBytes().slice(0, -1);
const CONVERSION_MESSAGE =
  'A file is damaged, or in a format this phone can’t convert.';
const STORAGE_MESSAGE =
  'Not enough storage. Free up some space on this phone, then try again.';

let journal;
let adapters;
let plant;

beforeEach(async () => {
  journal = await createTestJournal();
  adapters = journal.adapters;
  plant = await journal.addPlant();
});

function importSelection(selection, options) {
  adapters.photoPicker.selection = selection;
  return journal.services.photoImport.importPhotos(plant.id, options);
}

async function readPhotos() {
  return (await journal.readRecords()).photos;
}

/** Runs `implementation` in place of the second call of the method. */
function replaceSecondCall(object, methodName, implementation) {
  const original = object[methodName].bind(object);
  jest
    .spyOn(object, methodName)
    .mockImplementationOnce(original)
    .mockImplementationOnce(implementation);
}

async function failAfterPartialWrite(fileUri) {
  adapters.fileSystem.addFile(fileUri, TRUNCATED_JPEG_BYTES);
  throw new Error('write failed: ENOSPC (No space left on device)');
}

describe('a successful import', () => {
  it('stores a row that names a bare file', async () => {
    await importSelection([{ width: 3024, height: 4032 }]);

    const [photo] = await readPhotos();
    expect(photo).toEqual({
      id: expect.any(String),
      plantId: plant.id,
      fileName: `${photo.id}.jpg`,
      width: 1536,
      height: 2048,
      takenAt: null,
      importedAt: adapters.clock.now.toISOString(),
      caption: '',
    });
  });

  it('encodes at 85% quality', async () => {
    const encodeJpeg = jest.spyOn(adapters.imageEncoder, 'encodeJpeg');

    await importSelection([{}]);

    expect(encodeJpeg.mock.calls[0][1].quality).toBe(0.85);
  });

  it.each(['Pacific/Honolulu', 'UTC', 'Pacific/Kiritimati'])(
    'keeps the EXIF calendar date in %s',
    async timeZone => {
      setTimeZone(timeZone);

      await importSelection([{ exifDateTime: '2026:07:04 23:30:00' }]);

      expect(await readPhotos()).toMatchObject([{ takenAt: '2026-07-04' }]);
    }
  );

  it('enters the photos of one day by capture time', async () => {
    await importSelection([
      { width: 200, exifDateTime: '2026:07:04 18:00:00' },
      { width: 100, exifDateTime: '2026:07:04 09:00:00' },
    ]);

    expect(await readPhotos()).toMatchObject([{ width: 100 }, { width: 200 }]);
  });

  it('reports progress before each photo', async () => {
    const onProgress = jest.fn();

    await importSelection([{}, {}], { onProgress });

    expect(onProgress.mock.calls).toEqual([
      [{ photoIndex: 0, selectedCount: 2 }],
      [{ photoIndex: 1, selectedCount: 2 }],
    ]);
  });

  it('leaves no temporary file', async () => {
    await importSelection([{}, {}]);

    expect(listCachedFileUris(journal)).toEqual([]);
  });

  it('keeps an original that the picker returns in place of a copy', async () => {
    const uri = 'content://media/images/1';
    adapters.fileSystem.addFile(uri, buildSourceBytes());
    adapters.photoPicker.pickPhotos = async () => [{ uri, exifDateTime: null }];

    await importSelection([]);

    expect(adapters.fileSystem.files.has(uri)).toBe(true);
  });

  it('runs when the platform does not report free space', async () => {
    adapters.fileSystem.getAvailableByteCount = async () => null;

    expect(await importSelection([{}])).toMatchObject({ importedCount: 1 });
  });

  it('is reported when the temporary files cannot be deleted', async () => {
    jest
      .spyOn(adapters.fileSystem, 'deleteDirectory')
      .mockRejectedValue(new Error('EIO'));

    expect(describeImportResult(await importSelection([{}]))).toEqual({
      status: 'success',
      title: '1 photo added',
    });
  });
});

describe.each([
  {
    failure: 'a decode error',
    injectFailure: () =>
      replaceSecondCall(adapters.imageEncoder, 'encodeJpeg', () =>
        Promise.reject(new Error('Loading bitmap failed'))
      ),
    expectedCount: 2,
    title: '2 photos added, 1 not added',
    detail: CONVERSION_MESSAGE,
  },
  {
    failure: 'a full disk during the encode',
    injectFailure: () =>
      replaceSecondCall(adapters.imageEncoder, 'encodeJpeg', () =>
        failAfterPartialWrite(ENCODED_FILE_URI)
      ),
    expectedCount: 1,
    title: '1 photo added, 2 not added',
    detail: STORAGE_MESSAGE,
  },
  ...[TRUNCATED_JPEG_BYTES, new Uint8Array()].map(bytes => ({
    failure: `an encode that is silently truncated to ${bytes.length} bytes`,
    injectFailure: () =>
      replaceSecondCall(adapters.imageEncoder, 'encodeJpeg', async () => {
        adapters.fileSystem.addFile(ENCODED_FILE_URI, bytes);
        return { uri: ENCODED_FILE_URI, width: 800, height: 600 };
      }),
    expectedCount: 1,
    title: '1 photo added, 2 not added',
    detail: STORAGE_MESSAGE,
  })),
  {
    failure: 'a full disk during the move',
    injectFailure: () =>
      replaceSecondCall(
        adapters.fileSystem,
        'moveFile',
        (_sourceUri, destinationUri) => failAfterPartialWrite(destinationUri)
      ),
    expectedCount: 1,
    title: '1 photo added, 2 not added',
    detail: STORAGE_MESSAGE,
  },
  {
    failure: 'a locked database during the insert',
    injectFailure: () =>
      replaceSecondCall(adapters.connection, 'runStatement', () =>
        Promise.reject(new Error('database is locked'))
      ),
    expectedCount: 2,
    title: '2 photos added, 1 not added',
    detail: 'Your journal was busy. Try again in a moment.',
  },
])(
  '$failure in the second of three photos',
  ({ injectFailure, expectedCount, title, detail }) => {
    let result;

    beforeEach(async () => {
      injectFailure();
      result = await importSelection([{}, {}, {}]);
    });

    it('keeps the photos that succeeded', async () => {
      expect(await readPhotos()).toHaveLength(expectedCount);
    });

    it('leaves exactly one file for each row', async () => {
      const { stored, recorded } = await readPhotoFileNames(journal);

      expect(stored).toEqual(recorded);
    });

    it('leaves no temporary file', () => {
      expect(listCachedFileUris(journal)).toEqual([]);
    });

    it('is described by both counts with the cause', () => {
      expect(describeImportResult(result)).toEqual({
        status: 'error',
        title,
        detail,
      });
    });
  }
);

it('refuses to encode with less than 5 MB free', async () => {
  adapters.fileSystem.capacityByteCount = 4_999_999;

  expect(describeImportResult(await importSelection([{}, {}]))).toEqual({
    status: 'error',
    title: 'No photos added',
    detail:
      'Not enough storage. This needs 5 MB of free space. Free some up, then try again.',
  });
});

it('names a repeated cause once', async () => {
  const result = await importSelection([
    { isCorrupt: true },
    { isCorrupt: true },
  ]);

  expect(describeImportResult(result).detail).toBe(CONVERSION_MESSAGE);
});

it('has no message for a cancelled picker', async () => {
  expect(describeImportResult(await importSelection([]))).toBeNull();
});

describe('a picker that fills the disk', () => {
  beforeEach(() => {
    adapters.photoPicker.pickPhotos = () =>
      failAfterPartialWrite(PICKER_COPY_URI);
  });

  it('rejects with StorageFullError', async () => {
    await expect(importSelection([])).rejects.toThrow(StorageFullError);
  });

  it('leaves no temporary file', async () => {
    await Promise.allSettled([importSelection([])]);

    expect(listCachedFileUris(journal)).toEqual([]);
  });
});

describe('an abort during the second of three photos', () => {
  beforeEach(async () => {
    const controller = new AbortController();
    await importSelection([{}, {}, {}], {
      signal: controller.signal,
      onProgress({ photoIndex }) {
        if (photoIndex === 1) controller.abort();
      },
    });
  });

  it('keeps only the first photo', async () => {
    expect(await readPhotos()).toHaveLength(1);
  });

  it('leaves no temporary file', () => {
    expect(listCachedFileUris(journal)).toEqual([]);
  });
});

describe('the copies that a kill leaves', () => {
  beforeEach(() => {
    adapters.fileSystem.addFile(PICKER_COPY_URI, buildSourceBytes());
    adapters.fileSystem.addFile(ENCODED_FILE_URI, TRUNCATED_JPEG_BYTES);
  });

  it('are deleted by the next import', async () => {
    await importSelection([]);

    expect(listCachedFileUris(journal)).toEqual([]);
  });

  it('are the only files that deleteTemporaryFiles deletes', async () => {
    const exportUri = 'file:///app/cache/exports/csv/plants.csv';
    adapters.fileSystem.addFile(exportUri, new Uint8Array(1));

    await journal.services.photoImport.deleteTemporaryFiles();

    expect(listCachedFileUris(journal)).toEqual([exportUri]);
  });
});

it('delays deleteTemporaryFiles while the picker is writing its copies', async () => {
  let deletion;
  const { pickPhotos } = adapters.photoPicker;
  adapters.photoPicker.pickPhotos = async selectionLimit => {
    const selection = await pickPhotos(selectionLimit);
    deletion = journal.services.photoImport.deleteTemporaryFiles();
    await flushPromises();
    return selection;
  };

  const result = await importSelection([{}]);
  await deletion;

  expect(result.importedCount).toBe(1);
});
