import type { z } from 'zod';
import {
  backupEnvelopeSchema,
  backupSchema,
  COUNTED_KINDS,
  type Backup,
} from '@/domain/backup';
import { BackupDamagedError } from './backupErrors';
import { migrateBackup } from './backupMigrations';

const CHILD_KINDS = ['stageChanges', 'checkIns', 'photos', 'harvests'] as const;

function parseFields<Output>(
  schema: z.ZodType<Output>,
  document: unknown
): Output {
  const result = schema.safeParse(document);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path ?? [];
  const kind =
    path.length === 0 || path[0] === 'format' ? 'wrongFormat' : 'invalidField';
  throw new BackupDamagedError(kind, path, { cause: result.error });
}

function assertCounts({ counts, data }: Backup): void {
  for (const kind of COUNTED_KINDS) {
    if (counts[kind] !== data[kind].length)
      throw new BackupDamagedError('countMismatch', ['counts', kind]);
  }
}

/** Ignores case, as UUIDs and some file systems do. */
function assertUniqueField<Field extends string>(
  items: readonly Record<Field, string>[],
  field: Field,
  arrayPath: string[]
): void {
  const seenValues = new Set<string>();
  items.forEach((item, index) => {
    const value = item[field].toLowerCase();
    if (seenValues.has(value))
      throw new BackupDamagedError('duplicateValue', [
        ...arrayPath,
        index,
        field,
      ]);
    seenValues.add(value);
  });
}

function assertUniqueKeys({ data, photos }: Backup): void {
  for (const kind of ['plants', ...CHILD_KINDS] as const)
    assertUniqueField<'id'>(data[kind], 'id', ['data', kind]);
  assertUniqueField(data.photos, 'fileName', ['data', 'photos']);
  assertUniqueField(photos, 'fileName', ['photos']);
}

function assertPlantReferences({ data }: Backup): void {
  const plantsById = new Map(data.plants.map(plant => [plant.id, plant]));
  for (const kind of CHILD_KINDS) {
    data[kind].forEach((record, index) => {
      const plant = plantsById.get(record.plantId);
      if (!plant)
        throw new BackupDamagedError('danglingPlantId', ['data', kind, index]);
      if ('date' in record && record.date < plant.startDate)
        throw new BackupDamagedError('dateBeforeStart', ['data', kind, index]);
    });
  }
}

/** Returns the index of the first of `items` whose file `otherItems` lack, else -1. */
function findUnmatchedIndex(
  items: readonly { fileName: string }[],
  otherItems: readonly { fileName: string }[]
): number {
  const otherFileNames = new Set(otherItems.map(item => item.fileName));
  return items.findIndex(item => !otherFileNames.has(item.fileName));
}

function assertPayloadReferences({ data, photos }: Backup): void {
  const recordIndex = findUnmatchedIndex(data.photos, photos);
  if (recordIndex !== -1)
    throw new BackupDamagedError('missingPayload', [
      'data',
      'photos',
      recordIndex,
    ]);

  const payloadIndex = findUnmatchedIndex(photos, data.photos);
  if (payloadIndex !== -1)
    throw new BackupDamagedError('unreferencedPayload', [
      'photos',
      payloadIndex,
    ]);
}

/** Checks the version, migrates, then validates all but the payloads' content. */
export function parseBackup(document: unknown): Backup {
  const { schemaVersion } = parseFields(backupEnvelopeSchema, document);
  const backup = parseFields(
    backupSchema,
    migrateBackup(document, schemaVersion)
  );
  assertCounts(backup);
  assertUniqueKeys(backup);
  assertPlantReferences(backup);
  assertPayloadReferences(backup);
  return backup;
}
