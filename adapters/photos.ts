export interface PickedPhoto {
  /**
   * Usually a temporary copy. For a file of unknown type, Android returns the
   * `content://` URI of the original, so the caller never deletes this URI.
   */
  uri: string;
  /** EXIF DateTimeOriginal: `YYYY:MM:DD HH:MM:SS` in the camera's local time. */
  exifDateTime: string | null;
}

export interface PhotoPicker {
  /** The cache subdirectory that receives the copies, with their GPS tags. */
  readonly temporaryDirectoryName: string;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** `selectionLimit` is from 1 to 100. Returns an empty array on cancel. */
  pickPhotos(selectionLimit: number): Promise<PickedPhoto[]>;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface EncodedImage extends ImageSize {
  /** A new temporary file. On Android a full disk truncates it without an error. */
  uri: string;
}

export interface JpegOptions {
  /** From 0 to 1. */
  quality: number;
  /** Receives the size after EXIF rotation. */
  getTargetSize(uprightSize: ImageSize): ImageSize;
}

export interface ImageEncoder {
  /** The cache subdirectory that receives the encoded files. */
  readonly temporaryDirectoryName: string;
  /** Writes an upright JPEG without metadata. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<EncodedImage>;
}
