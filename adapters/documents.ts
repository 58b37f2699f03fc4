export interface FileType {
  mimeType: string;
  /** The iOS Uniform Type Identifier. */
  uti: string;
}

export interface Sharing {
  isAvailable(): Promise<boolean>;
  /** Resolves alike on success and on cancel. */
  shareFile(fileUri: string, fileType: FileType): Promise<void>;
}

export interface PickedDocument {
  /** On Android this can be the `content://` URI of the grower's original. */
  uri: string;
  name: string;
  byteCount: number | null;
}

export interface PickedDirectory {
  /**
   * Copies the file under its own name, and deletes a partial copy. Rejects
   * with "already exists" in the message when that name is taken.
   */
  addFile(fileUri: string): Promise<void>;
}

/** Both methods return null on cancel. */
export interface DocumentPicker {
  pickDocument(options: {
    copyToCacheDirectory: boolean;
  }): Promise<PickedDocument | null>;
  pickDirectory(): Promise<PickedDirectory | null>;
}
