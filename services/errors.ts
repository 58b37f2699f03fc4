import type { z } from 'zod';

export interface FieldIssue {
  field: string;
  /** Shown under the field, so it uses the grower's words. */
  message: string;
}

export class InvalidInputError extends Error {
  constructor(readonly issues: FieldIssue[]) {
    super(
      `input is invalid at: ${issues.map(issue => issue.field).join(', ')}`
    );
  }
}

export class RecordNotFoundError extends Error {
  constructor(tableName: string, id: string) {
    super(`${tableName} has no row with id ${id}`);
  }
}

export class StorageFullError extends Error {
  /** `requiredByteCount` is null when a write failed without a prior check. */
  constructor(
    readonly requiredByteCount: number | null,
    options?: ErrorOptions
  ) {
    super(`storage is full (requiredByteCount: ${requiredByteCount})`, options);
  }
}

export class FileExistsError extends Error {
  constructor(fileUri: string, options?: ErrorOptions) {
    super(`the destination has a file with the name of ${fileUri}`, options);
  }
}

export class DatabaseLockedError extends Error {
  constructor(options?: ErrorOptions) {
    super('database stayed locked for longer than busy_timeout', options);
  }
}

export class DatabaseVersionError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `user_version is ${storedVersion}, but the latest supported version is ${supportedVersion}`
    );
  }
}

/** The caller aborted the operation's signal. It is never shown as an error. */
export class CancelledError extends Error {
  constructor() {
    super('operation was aborted through its signal');
  }
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}

/** Returns the parsed `input`, or throws InvalidInputError. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new InvalidInputError(
    result.error.issues.map(issue => ({
      field: issue.path.join('.'),
      message: issue.message,
    }))
  );
}

// SQLite, Android and iOS report these conditions only in the message text.
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|No space left|out of space|isn.t enough space/i;
const DATABASE_LOCKED_PATTERN = /database (table )?is locked/i;

/** Returns the typed error for a known native error, else `error` itself. */
export function classifyNativeError(error: unknown): unknown {
  const message = String(error);
  if (STORAGE_FULL_PATTERN.test(message))
    return new StorageFullError(null, { cause: error });
  if (DATABASE_LOCKED_PATTERN.test(message))
    return new DatabaseLockedError({ cause: error });
  return error;
}
