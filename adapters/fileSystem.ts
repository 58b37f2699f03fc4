export interface FileReadHandle {
  /** Returns up to `maxByteCount` bytes, and an empty array at end of file. */
  readBytes(maxByteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriteHandle {
  /** The caller may reuse `bytes` after the promise resolves. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Directory URIs end with a slash. A write requires an existing parent
 * directory, and leaves a partial file when it fails.
 */
export interface FileSystem {
  readonly documentDirectoryUri: string;
  readonly cacheDirectoryUri: string;
  /** Returns null when the platform does not report free space. */
  getAvailableByteCount(): Promise<number | null>;
  /** Creates missing parents. Does nothing when the directory exists. */
  createDirectory(directoryUri: string): Promise<void>;
  /** Returns entry names, and an empty array for a missing directory. */
  listDirectory(directoryUri: string): Promise<string[]>;
  /** Deletes recursively. Does nothing for a missing directory. */
  deleteDirectory(directoryUri: string): Promise<void>;
  /** Returns null for a missing file. */
  getFileSize(fileUri: string): Promise<number | null>;
  /** Returns lowercase hexadecimal, or null for an unreadable file. */
  getFileMd5(fileUri: string): Promise<string | null>;
  /** Returns the `source` with which an image component loads the file. */
  getImageSource(fileUri: string): { uri: string };
  readBase64(fileUri: string): Promise<string>;
  /** Does not validate `base64`: iOS skips invalid characters. */
  writeBase64(fileUri: string, base64: string): Promise<void>;
  openReadHandle(fileUri: string, byteOffset?: number): Promise<FileReadHandle>;
  /** Creates the file, or truncates an existing one. */
  openWriteHandle(fileUri: string): Promise<FileWriteHandle>;
  /** Rejects when `destinationUri` exists. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Rejects when `destinationUri` exists. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing for a missing file. */
  deleteFile(fileUri: string): Promise<void>;
}
