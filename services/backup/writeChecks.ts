import type { FileSystem } from '@/adapters/fileSystem';
import { MAX_BACKUP_PART_LENGTHS, type Backup } from '@/domain/backup';
import { getBase64Length, isJpegFile } from '../jpeg';
import {
  assertPartLength,
  BackupDamagedError,
  InvalidJournalError,
} from './backupErrors';
import { parseBackup } from './parseBackup';

const PLACEHOLDER_MD5 = '0'.repeat(32);

/** Everything in a backup that precedes the payloads. */
export type BackupHeader = Omit<Backup, 'photos'>;

/** Returns null for a file that is missing, or that restore would refuse. */
export async function measurePayloadLength(
  fileSystem: FileSystem,
  fileUri: string
): Promise<number | null> {
  const byteCount = await fileSystem.getFileSize(fileUri);
  if (byteCount === null) return null;
  const length = getBase64Length(byteCount);
  if (length > MAX_BACKUP_PART_LENGTHS.payload) return null;
  return (await isJpegFile(fileSystem, fileUri, byteCount)) ? length : null;
}

/**
 * Throws unless restore would accept `header`. Returns the length of the
 * backup's JSON text without its payloads.
 */
export function validateHeader(header: BackupHeader): number {
  const remainder: Backup = {
    ...header,
    photos: header.data.photos.map(({ fileName }, index) => ({
      fileName,
      md5: PLACEHOLDER_MD5,
      base64: String(index),
    })),
  };
  const { length } = JSON.stringify(remainder);
  assertPartLength('records', length);
  try {
    parseBackup(remainder);
  } catch (error) {
    throw error instanceof BackupDamagedError
      ? new InvalidJournalError(error)
      : error;
  }
  return length;
}
