import { MAX_BACKUP_PART_LENGTHS, type BackupPart } from '@/domain/backup';

export type DamageKind =
  | 'invalidEncoding'
  | 'invalidJson'
  | 'wrongFormat'
  | 'invalidField'
  | 'countMismatch'
  | 'duplicateValue'
  | 'danglingPlantId'
  | 'dateBeforeStart'
  | 'missingPayload'
  | 'unreferencedPayload'
  | 'invalidPayload'
  | 'checksumMismatch';

export class BackupDamagedError extends Error {
  /** `path` locates the value in the backup, and is empty for the whole file. */
  constructor(
    readonly kind: DamageKind,
    readonly path: readonly PropertyKey[] = [],
    options?: ErrorOptions
  ) {
    super(`backup has ${kind} at /${path.join('/')}`, options);
  }
}

export class BackupVersionError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(
      `schemaVersion is ${schemaVersion}, but the latest supported version is ${supportedVersion}`
    );
  }
}

export class BackupTooLargeError extends Error {
  constructor(readonly part: BackupPart) {
    super(`${part} length exceeds ${MAX_BACKUP_PART_LENGTHS[part]} characters`);
  }
}

export function assertPartLength(part: BackupPart, length: number): void {
  if (length > MAX_BACKUP_PART_LENGTHS[part])
    throw new BackupTooLargeError(part);
}

/** The picked file's bytes did not arrive, so its content was not judged. */
export class BackupReadError extends Error {}

/** The stored records would make a backup that restore refuses. */
export class InvalidJournalError extends Error {
  constructor(readonly damage: BackupDamagedError) {
    super(`journal fails validation: ${damage.message}`);
  }
}
