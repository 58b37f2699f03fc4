import { BackupVersionError } from './backupErrors';

/** `document` has an index in each `base64` value, which must stay unchanged. */
type BackupMigration = (document: unknown) => unknown;

/** The function at index N converts `schemaVersion` N + 1 to N + 2. */
const BACKUP_MIGRATIONS: readonly BackupMigration[] = [];

export const BACKUP_SCHEMA_VERSION = BACKUP_MIGRATIONS.length + 1;

/** Converts `document` from `schemaVersion` to the latest version. */
export function migrateBackup(
  document: unknown,
  schemaVersion: number,
  migrations = BACKUP_MIGRATIONS
): unknown {
  const latestVersion = migrations.length + 1;
  if (schemaVersion > latestVersion)
    throw new BackupVersionError(schemaVersion, latestVersion);
  return migrations
    .slice(schemaVersion - 1)
    .reduce<unknown>((result, migrate) => migrate(result), document);
}
