import { formatByteCount } from '@/utils/numberFormat';
import { describeBackupError } from './backup/describeBackupError';
import {
  DatabaseLockedError,
  DatabaseVersionError,
  FileExistsError,
  InvalidInputError,
  RecordNotFoundError,
  StorageFullError,
} from './errors';

export interface ErrorDescription {
  title: string;
  detail: string;
}

/** Maps a thrown `error` to the text that the grower sees. */
export function describeError(error: unknown): ErrorDescription {
  if (error instanceof InvalidInputError) {
    return {
      title: 'That can’t be saved',
      detail: error.issues.map(issue => `${issue.message}.`).join(' '),
    };
  }
  if (error instanceof RecordNotFoundError) {
    return {
      title: 'That record is gone',
      detail: 'It was deleted, or replaced by a restored backup.',
    };
  }
  if (error instanceof StorageFullError) {
    return {
      title: 'Not enough storage',
      detail:
        error.requiredByteCount === null
          ? 'Free up some space on this phone, then try again.'
          : `This needs ${formatByteCount(error.requiredByteCount)} of free space. Free some up, then try again.`,
    };
  }
  if (error instanceof FileExistsError) {
    return {
      title: 'That folder has a file with this name',
      detail: 'Nothing was replaced. Choose another folder.',
    };
  }
  if (error instanceof DatabaseLockedError) {
    return {
      title: 'Your journal is busy',
      detail: 'Nothing was changed. Try again in a moment.',
    };
  }
  if (error instanceof DatabaseVersionError) {
    return {
      title: 'Journal saved by a newer version',
      detail: 'Update Ristra to open it.',
    };
  }
  return (
    describeBackupError(error) ?? {
      title: 'Something went wrong',
      detail: `Please try again. The cause was: ${error instanceof Error ? error.message : String(error)}`,
    }
  );
}
