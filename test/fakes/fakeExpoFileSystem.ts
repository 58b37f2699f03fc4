// Stands in for expo-file-system 57, with the failure modes of its native source.
import { createHash } from 'node:crypto';
import { basename } from 'node:path';

const DOCUMENT_URI = 'file:///app/documents/';
const CACHE_URI = 'file:///app/cache/';

/** Maps a file's URI to its bytes, and a directory's URI to null. */
export const entries = new Map();

export function resetEntries() {
  entries.clear();
  entries.set(DOCUMENT_URI, null).set(CACHE_URI, null);
}

function getParentUri(uri) {
  return uri.replace(/[^/]+\/?$/, '');
}

function getEntry(uri) {
  if (!entries.has(uri)) throw new Error(`${uri} does not exist`);
  return entries.get(uri);
}

function addEntry(uri, bytes, { overwrite = false } = {}) {
  getEntry(getParentUri(uri));
  if (entries.has(uri) && !overwrite)
    throw new Error('Destination already exists');
  entries.set(uri, bytes);
}

class Entry {
  constructor(uri) {
    this.uri = uri;
  }

  get name() {
    return basename(this.uri);
  }

  get exists() {
    return entries.has(this.uri);
  }

  delete() {
    getEntry(this.uri);
    entries.delete(this.uri);
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

/** Like the native handle, it does not truncate the file. */
class FileHandle {
  offset = 0;

  constructor(uri, mode) {
    getEntry(uri);
    this.uri = uri;
    this.mode = mode;
  }

  readBytes(length) {
    if (this.mode !== FileMode.ReadOnly)
      throw new Error('Unable to read from a file handle');
    const bytes = getEntry(this.uri).subarray(
      this.offset,
      this.offset + length
    );
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes) {
    if (this.mode !== FileMode.WriteOnly)
      throw new Error('Unable to write to a file handle');
    const oldBytes = getEntry(this.uri);
    const endOffset = this.offset + bytes.length;
    entries.set(
      this.uri,
      Buffer.concat([
        oldBytes.subarray(0, this.offset),
        bytes,
        oldBytes.subarray(endOffset),
      ])
    );
    this.offset = endOffset;
  }

  close() {
    this.mode = null;
  }
}

export class File extends Entry {
  get size() {
    return entries.get(this.uri)?.length ?? null;
  }

  get md5() {
    return this.exists
      ? createHash('md5').update(getEntry(this.uri)).digest('hex')
      : null;
  }

  create(options) {
    addEntry(this.uri, Buffer.alloc(0), options);
  }

  open(mode) {
    return new FileHandle(this.uri, mode);
  }

  write(text, { encoding = 'utf8' } = {}) {
    addEntry(this.uri, Buffer.from(text, encoding), { overwrite: true });
  }

  async base64() {
    return getEntry(this.uri).toString('base64');
  }

  async copy(destination) {
    const uri =
      destination instanceof File
        ? destination.uri
        : destination.uri + this.name;
    addEntry(uri, getEntry(this.uri));
  }

  async move(destination) {
    await this.copy(destination);
    this.delete();
    this.uri = destination.uri;
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  create({ intermediates = false, idempotent = false } = {}) {
    const parent = new Directory(getParentUri(this.uri));
    if (idempotent && this.exists) return;
    if (intermediates && !parent.exists) parent.create({ intermediates });
    addEntry(this.uri, null);
  }

  list() {
    getEntry(this.uri);
    return [...entries.keys()]
      .filter(uri => getParentUri(uri) === this.uri)
      .map(uri => (uri.endsWith('/') ? new Directory(uri) : new File(uri)));
  }

  delete() {
    for (const entry of this.list()) entry.delete();
    super.delete();
  }
}

export const Paths = {
  document: new Directory(DOCUMENT_URI),
  cache: new Directory(CACHE_URI),
  availableDiskSpace: 8e9,
};
