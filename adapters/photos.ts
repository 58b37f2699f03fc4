export interface PickedPhoto {
  /** The picker's copy in the cache directory. The caller deletes it. */
  uri: string;
  /** EXIF DateTimeOriginal: `YYYY:MM:DD HH:MM:SS` in the camera's local time. */
  exifDateTime: string | null;
}

export interface PhotoPicker {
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
  /** A new file in the cache directory. The caller moves or deletes it. */
  uri: string;
}

export interface JpegOptions {
  /** From 0 to 1. */
  quality: number;
  /** Receives the size after EXIF rotation. */
  getTargetSize(uprightSize: ImageSize): ImageSize;
}

export interface ImageEncoder {
  /** Writes an upright JPEG without metadata. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<EncodedImage>;
}
