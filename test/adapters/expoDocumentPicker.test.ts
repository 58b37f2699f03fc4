import { getDocumentAsync } from 'expo-document-picker';
import { expoDocumentPicker } from '@/adapters/expo/expoDocumentPicker';
import {
  Directory,
  entries,
  File,
  resetEntries,
} from '@/test/fakes/fakeExpoFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () =>
  jest.requireActual('@/test/fakes/fakeExpoFileSystem')
);

describe('pickDocument', () => {
  function pickDocument(result) {
    getDocumentAsync.mockResolvedValue(result);
    return expoDocumentPicker.pickDocument({ copyToCacheDirectory: false });
  }

  it('offers files of every type', async () => {
    await pickDocument({ canceled: true, assets: null });

    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: '*/*',
      copyToCacheDirectory: false,
    });
  });

  it('returns null on cancel', async () => {
    expect(await pickDocument({ canceled: true, assets: null })).toBeNull();
  });

  it.each([
    [2048, 2048],
    [undefined, null],
  ])('maps the size %s to the byteCount %s', async (size, byteCount) => {
    const asset = { uri: 'content://drive/1', name: 'backup.json' };

    const document = await pickDocument({
      canceled: false,
      assets: [{ ...asset, size }],
    });

    expect(document).toEqual({ ...asset, byteCount });
  });
});

describe('pickDirectory', () => {
  it.each([
    ['Android', 'The file picker was cancelled by the user'],
    ['iOS', 'File picking was cancelled by the user'],
  ])('returns null on cancel on %s', async (_, message) => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error(message));

    expect(await expoDocumentPicker.pickDirectory()).toBeNull();
  });

  it('rethrows any other error', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(
      new Error('The app context is missing.')
    );

    await expect(expoDocumentPicker.pickDirectory()).rejects.toThrow(
      'context is missing'
    );
  });
});

describe('addFile', () => {
  const SOURCE_URI = 'file:///app/cache/backup.json';
  const DIRECTORY_URI = 'content://storage/Backups/';
  const COPY_URI = `${DIRECTORY_URI}backup.json`;
  let directory;

  beforeEach(async () => {
    resetEntries();
    entries.set(SOURCE_URI, Buffer.from('new')).set(DIRECTORY_URI, null);
    Directory.pickDirectoryAsync.mockResolvedValue(
      new Directory(DIRECTORY_URI)
    );
    directory = await expoDocumentPicker.pickDirectory();
  });

  it('copies the file under its own name', async () => {
    await directory.addFile(SOURCE_URI);

    expect(String(entries.get(COPY_URI))).toBe('new');
  });

  it('keeps an earlier file of that name', async () => {
    entries.set(COPY_URI, Buffer.from('earlier'));

    await expect(directory.addFile(SOURCE_URI)).rejects.toThrow(
      'already exists'
    );

    expect(String(entries.get(COPY_URI))).toBe('earlier');
  });

  it('deletes a partial copy', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async () => {
      entries.set(COPY_URI, Buffer.from('n'));
      throw new Error('write failed: ENOSPC');
    });

    await expect(directory.addFile(SOURCE_URI)).rejects.toThrow('ENOSPC');

    expect(entries.has(COPY_URI)).toBe(false);
  });
});
