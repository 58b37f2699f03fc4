import { fromByteArray, toByteArray } from 'base64-js';
import { md5 } from 'js-md5';
import type {
  FileReadHandle,
  FileSystem,
  FileWriteHandle,
} from '@/adapters/fileSystem';

function getParentUri(uri: string): string {
  return uri.replace(/[^/]+\/?$/, '');
}

/** Decodes as iOS does, skipping characters outside the base64 alphabet. */
function decodeBase64(base64: string): Uint8Array {
  const characters = base64.replace(/[^A-Za-z0-9+/]/g, '');
  return toByteArray(
    characters.padEnd(Math.ceil(characters.length / 4) * 4, '=')
  );
}

export class MemoryFileSystem implements FileSystem {
  readonly documentDirectoryUri: string;
  readonly cacheDirectoryUri: string;
  readonly files = new Map<string, Uint8Array>();
  readonly directories = new Set<string>();
  /** A write past this total leaves a partial file and throws ENOSPC. */
  capacityByteCount = 8e9;

  constructor(rootUri = 'file:///app/') {
    this.documentDirectoryUri = `${rootUri}documents/`;
    this.cacheDirectoryUri = `${rootUri}cache/`;
    this.directories.add(this.documentDirectoryUri).add(this.cacheDirectoryUri);
  }

  /** Stores a file and its parent directories, as the system or another app would. */
  addFile(fileUri: string, bytes: Uint8Array): void {
    this.addDirectory(getParentUri(fileUri));
    this.writeFile(fileUri, bytes);
  }

  readFile(fileUri: string): Uint8Array {
    const bytes = this.files.get(fileUri);
    if (!bytes) throw new Error(`ENOENT: no file at ${fileUri}`);
    return bytes;
  }

  /** Returns the URIs of all files below `directoryUri`, at any depth. */
  listFileUris(directoryUri: string): string[] {
    return [...this.files.keys()].filter(uri => uri.startsWith(directoryUri));
  }

  async getAvailableByteCount(): Promise<number | null> {
    return this.countFreeBytes();
  }

  async createDirectory(directoryUri: string): Promise<void> {
    this.addDirectory(directoryUri);
  }

  async listDirectory(directoryUri: string): Promise<string[]> {
    return [...this.directories, ...this.files.keys()]
      .filter(uri => uri !== directoryUri && getParentUri(uri) === directoryUri)
      .map(uri => uri.slice(directoryUri.length).replace(/\/$/, ''));
  }

  async deleteDirectory(directoryUri: string): Promise<void> {
    for (const uri of this.listFileUris(directoryUri)) this.files.delete(uri);
    for (const uri of this.directories) {
      if (uri.startsWith(directoryUri)) this.directories.delete(uri);
    }
  }

  async getFileSize(fileUri: string): Promise<number | null> {
    return this.files.get(fileUri)?.length ?? null;
  }

  async getFileMd5(fileUri: string): Promise<string | null> {
    const bytes = this.files.get(fileUri);
    return bytes ? md5.hex(bytes) : null;
  }

  getImageSource(fileUri: string): { uri: string } {
    return { uri: fileUri };
  }

  async readBase64(fileUri: string): Promise<string> {
    return fromByteArray(this.readFile(fileUri));
  }

  async writeBase64(fileUri: string, base64: string): Promise<void> {
    this.writeFile(fileUri, decodeBase64(base64));
  }

  async openReadHandle(
    fileUri: string,
    byteOffset = 0
  ): Promise<FileReadHandle> {
    const bytes = this.readFile(fileUri);
    let position = byteOffset;
    return {
      async readBytes(maxByteCount) {
        const chunk = bytes.slice(position, position + maxByteCount);
        position += chunk.length;
        return chunk;
      },
      async close() {},
    };
  }

  async openWriteHandle(fileUri: string): Promise<FileWriteHandle> {
    this.writeFile(fileUri, new Uint8Array());
    let buffer = new Uint8Array();
    return {
      writeBytes: async chunk => {
        const previousBytes = this.readFile(fileUri);
        const byteCount = previousBytes.length + chunk.length;
        // Doubling the buffer keeps many appends linear in the file's size.
        if (byteCount > buffer.length) {
          buffer = new Uint8Array(2 * byteCount);
          buffer.set(previousBytes);
        }
        buffer.set(chunk, previousBytes.length);
        this.writeFile(fileUri, buffer.subarray(0, byteCount));
      },
      async close() {},
    };
  }

  async copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    this.assertNewFile(destinationUri);
    this.writeFile(destinationUri, this.readFile(sourceUri));
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    this.assertNewFile(destinationUri);
    this.assertParentExists(destinationUri);
    this.files.set(destinationUri, this.readFile(sourceUri));
    this.files.delete(sourceUri);
  }

  async deleteFile(fileUri: string): Promise<void> {
    this.files.delete(fileUri);
  }

  private addDirectory(directoryUri: string): void {
    for (let uri = directoryUri; !uri.endsWith('//'); uri = getParentUri(uri)) {
      this.directories.add(uri);
    }
  }

  private countFreeBytes(): number {
    let usedByteCount = 0;
    for (const bytes of this.files.values()) usedByteCount += bytes.length;
    return Math.max(0, this.capacityByteCount - usedByteCount);
  }

  private writeFile(fileUri: string, bytes: Uint8Array): void {
    this.assertParentExists(fileUri);
    this.files.delete(fileUri);
    const freeByteCount = this.countFreeBytes();
    this.files.set(fileUri, bytes.subarray(0, freeByteCount));
    if (bytes.length > freeByteCount)
      throw new Error('write failed: ENOSPC (No space left on device)');
  }

  private assertParentExists(fileUri: string): void {
    if (!this.directories.has(getParentUri(fileUri))) {
      throw new Error(`ENOENT: no parent directory for ${fileUri}`);
    }
  }

  private assertNewFile(fileUri: string): void {
    if (this.files.has(fileUri))
      throw new Error(`EEXIST: ${fileUri} already exists`);
  }
}
