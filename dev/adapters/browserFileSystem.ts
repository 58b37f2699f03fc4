import { MemoryFileSystem } from '@/test/fakes/memoryFileSystem';

export class BrowserFileSystem extends MemoryFileSystem {
  /** Delays each photo's read, write and move, to keep progress on screen. */
  latencyMs = 0;
  private readonly objectUrls = new Map<string, string>();

  readBlob(fileUri: string, mimeType: string): Blob {
    return new Blob([this.readFile(fileUri).slice()], { type: mimeType });
  }

  /** Stores `blob` under a new name in the cache directory and returns its URI. */
  async addCachedBlob(blob: Blob): Promise<string> {
    const fileUri = this.cacheDirectoryUri + crypto.randomUUID();
    this.addFile(fileUri, new Uint8Array(await blob.arrayBuffer()));
    return fileUri;
  }

  override getImageSource(fileUri: string): { uri: string } {
    // An empty data URL fails to load, as a missing file does on a phone.
    if (!this.files.has(fileUri)) return { uri: 'data:image/jpeg,' };
    const uri =
      this.objectUrls.get(fileUri) ??
      URL.createObjectURL(this.readBlob(fileUri, 'image/jpeg'));
    this.objectUrls.set(fileUri, uri);
    return { uri };
  }

  override async readBase64(fileUri: string): Promise<string> {
    await this.waitForLatency();
    return super.readBase64(fileUri);
  }

  override async writeBase64(fileUri: string, base64: string): Promise<void> {
    await this.waitForLatency();
    return super.writeBase64(fileUri, base64);
  }

  override async moveFile(
    sourceUri: string,
    destinationUri: string
  ): Promise<void> {
    await this.waitForLatency();
    return super.moveFile(sourceUri, destinationUri);
  }

  private async waitForLatency(): Promise<void> {
    if (this.latencyMs > 0)
      await new Promise(resolve => setTimeout(resolve, this.latencyMs));
  }
}
