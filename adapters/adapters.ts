import type { Appearance } from '@/domain/preferences';
import type { BackButton, Clock, Haptics, KeyValueStorage } from './device';
import type { DocumentPicker, Sharing } from './documents';
import type { FileSystem } from './fileSystem';
import type { ImageEncoder, PhotoPicker } from './photos';
import type { SqlConnection } from './sqlConnection';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Adapters {
  appVersion: string;
  backButton: BackButton;
  clock: Clock;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  imageEncoder: ImageEncoder;
  keyValueStorage: KeyValueStorage;
  photoPicker: PhotoPicker;
  sharing: Sharing;
  createUuid(): string;
  openSqlConnection(): Promise<SqlConnection>;
  openSystemSettings(): Promise<void>;
  /** Applies `appearance` to system views, such as the share sheet. */
  setNativeAppearance(appearance: Appearance): void;
}
