import { MAX_BACKUP_PART_LENGTHS } from '@/domain/backup';
import { formatByteCount, formatNumber } from '@/utils/numberFormat';
import type { ErrorDescription } from '../describeError';
import {
  BackupDamagedError,
  BackupReadError,
  BackupTooLargeError,
  BackupVersionError,
  InvalidJournalError,
} from './backupErrors';

const RECORD_LABELS: Record<string, string> = {
  plants: 'Plant',
  stageChanges: 'Stage change',
  checkIns: 'Check-in',
  photos: 'Photo',
  harvests: 'Harvest',
};

/** Returns "Check-in 3" for a `path` through `checkIns[2]`. */
function describeSubject(path: readonly PropertyKey[]): string {
  const [arrayName, index] = path[0] === 'data' ? path.slice(1) : path;
  return typeof index === 'number'
    ? `${RECORD_LABELS[String(arrayName)]} ${formatNumber(index + 1)}`
    : 'The file';
}

function describeDamage({ kind, path }: BackupDamagedError): string {
  const subject = describeSubject(path);
  const fieldName = path.findLast(key => typeof key === 'string');

  switch (kind) {
    case 'invalidEncoding':
      return 'The file isn’t a backup, or is no longer saved as UTF-8 text.';
    case 'invalidJson':
      return 'The file is cut short, has been edited, or isn’t a backup.';
    case 'wrongFormat':
      return 'The file isn’t a Ristra backup.';
    case 'invalidField':
      return `${subject} has a missing or invalid “${fieldName}”.`;
    case 'countMismatch':
      return 'The file doesn’t hold the number of records that it lists.';
    case 'duplicateValue':
      return `${subject} has the same “${fieldName}” as an earlier one.`;
    case 'danglingPlantId':
      return `${subject} belongs to a plant that is missing.`;
    case 'dateBeforeStart':
      return `${subject} is dated before its plant’s start date.`;
    case 'missingPayload':
      return `${subject} is listed, but its picture is missing.`;
    case 'unreferencedPayload':
      return `${subject} doesn’t belong to any plant.`;
    case 'invalidPayload':
      return `${subject} isn’t a complete JPEG picture.`;
    case 'checksumMismatch':
      return `${subject} has changed since the backup was made.`;
  }
}

/** Returns null for an `error` that is not specific to backups. */
export function describeBackupError(error: unknown): ErrorDescription | null {
  if (error instanceof BackupDamagedError) {
    return { title: 'Backup is damaged', detail: describeDamage(error) };
  }
  if (error instanceof BackupVersionError) {
    return {
      title: 'Backup made by a newer version',
      detail: 'Update Ristra, then restore it again.',
    };
  }
  if (error instanceof BackupTooLargeError) {
    const limit = formatByteCount(MAX_BACKUP_PART_LENGTHS[error.part]);
    return {
      title: 'Backup is too large',
      detail:
        error.part === 'payload'
          ? `One of its photos is over the limit of ${limit}.`
          : `Its records, not counting photos, are over the limit of ${limit}.`,
    };
  }
  if (error instanceof BackupReadError) {
    return {
      title: 'Backup couldn’t be read',
      detail:
        'Choose it again and Ristra will open it another way. If it’s in cloud storage, download it to this phone first.',
    };
  }
  if (error instanceof InvalidJournalError) {
    return {
      title: 'Backup couldn’t be made',
      detail: describeDamage(error.damage),
    };
  }
  return null;
}
