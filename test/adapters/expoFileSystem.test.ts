import { createExpoFileSystem } from '@/adapters/expo/expoFileSystem';
import { resetEntries } from '@/test/fakes/fakeExpoFileSystem';
import { MemoryFileSystem } from '@/test/fakes/memoryFileSystem';

jest.mock('expo-file-system', () =>
  jest.requireActual('@/test/fakes/fakeExpoFileSystem')
);

const ROOT_URI = 'file:///app/documents/';
const FILE_URI = `${ROOT_URI}chile.txt`;
const OTHER_URI = `${ROOT_URI}other.txt`;

// The other tests use MemoryFileSystem, so it must meet the same contract.
describe.each([
  ['the Expo adapter', createExpoFileSystem],
  ['MemoryFileSystem', () => new MemoryFileSystem()],
])('%s', (_, createFileSystem) => {
  let fileSystem;

  const writeText = (uri, text) => fileSystem.writeBase64(uri, btoa(text));
  const readText = async uri => atob(await fileSystem.readBase64(uri));

  beforeEach(async () => {
    resetEntries();
    fileSystem = createFileSystem();
    await writeText(FILE_URI, 'chile');
  });

  it('has directory URIs that end with a slash', () => {
    expect(fileSystem).toMatchObject({
      documentDirectoryUri: 'file:///app/documents/',
      cacheDirectoryUri: 'file:///app/cache/',
    });
  });

  it('reports the free space', async () => {
    await fileSystem.deleteFile(FILE_URI);

    expect(await fileSystem.getAvailableByteCount()).toBe(8e9);
  });

  it.each([
    ['getFileSize', 5],
    ['getFileMd5', 'fd317045cbdcd26054de08112d6031b4'],
    ['readBase64', 'Y2hpbGU='],
  ])('%s describes the decoded bytes', async (methodName, expected) => {
    expect(await fileSystem[methodName](FILE_URI)).toBe(expected);
  });

  it.each([
    ['getFileSize', 'missing.txt', null],
    ['getFileMd5', 'missing.txt', null],
    ['deleteFile', 'missing.txt', undefined],
    ['listDirectory', 'missing/', []],
    ['deleteDirectory', 'missing/', undefined],
  ])('%s accepts %s', async (methodName, path, expected) => {
    expect(await fileSystem[methodName](ROOT_URI + path)).toEqual(expected);
  });

  it('creates missing parent directories', async () => {
    await fileSystem.createDirectory(`${ROOT_URI}photos/initial/`);

    expect(await fileSystem.listDirectory(`${ROOT_URI}photos/`)).toEqual([
      'initial',
    ]);
  });

  it('keeps the files of a directory that is created again', async () => {
    await fileSystem.createDirectory(ROOT_URI);

    expect(await fileSystem.listDirectory(ROOT_URI)).toEqual(['chile.txt']);
  });

  it('deletes a directory with its files', async () => {
    await fileSystem.deleteDirectory(ROOT_URI);

    expect(await fileSystem.getFileSize(FILE_URI)).toBeNull();
  });

  it('reads chunks from an offset to the end of the file', async () => {
    const handle = await fileSystem.openReadHandle(FILE_URI, 2);
    const readChunk = async () =>
      Buffer.from(await handle.readBytes(2)).toString();

    expect([await readChunk(), await readChunk(), await readChunk()]).toEqual([
      'il',
      'e',
      '',
    ]);
  });

  it('replaces an existing file through a write handle', async () => {
    const handle = await fileSystem.openWriteHandle(FILE_URI);
    await handle.writeBytes(Buffer.from('a'));
    await handle.writeBytes(Buffer.from('ji'));
    await handle.close();

    expect(await readText(FILE_URI)).toBe('aji');
  });

  it.each([
    ['copyFile', ['chile.txt', 'other.txt']],
    ['moveFile', ['other.txt']],
  ])('%s leaves %j', async (methodName, expectedNames) => {
    await fileSystem[methodName](FILE_URI, OTHER_URI);

    expect(await fileSystem.listDirectory(ROOT_URI)).toEqual(expectedNames);
  });

  it.each(['copyFile', 'moveFile'])(
    '%s rejects an existing destination',
    async methodName => {
      await writeText(OTHER_URI, 'other');

      await expect(fileSystem[methodName](FILE_URI, OTHER_URI)).rejects.toThrow(
        'already exists'
      );
    }
  );
});
