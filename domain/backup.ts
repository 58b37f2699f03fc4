import { z } from 'zod';
import { formatFileTimestamp } from '@/utils/isoDate';
import { joinWithCommas } from '@/utils/text';
import { checkInSchema } from './checkIn';
import { countSchema, instantSchema } from './fields';
import { harvestSchema } from './harvest';
import {
  formatRecordCounts,
  type JournalRecords,
  type RecordCounts,
} from './journal';
import { photoSchema } from './photo';
import { plantSchema } from './plant';
import { preferencesSchema } from './preferences';
import { stageChangeSchema } from './stage';

export const BACKUP_FORMAT = 'pepper-journal-backup';

/** In characters of JSON text. Restore holds each part in memory as one string. */
export const MAX_BACKUP_PART_LENGTHS = {
  payload: 32_000_000,
  records: 64_000_000,
} as const;
export type BackupPart = keyof typeof MAX_BACKUP_PART_LENGTHS;

export const COUNTED_KINDS = [
  'plants',
  'checkIns',
  'harvests',
  'photos',
] as const;

/** The keys that every version of the format has. */
export const backupEnvelopeSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.int().positive(),
});

export const backupSchema = backupEnvelopeSchema.extend({
  appVersion: z.string(),
  createdAt: instantSchema,
  counts: z.object({
    plants: countSchema,
    checkIns: countSchema,
    harvests: countSchema,
    photos: countSchema,
  }),
  data: z.object({
    plants: z.array(plantSchema),
    stageChanges: z.array(stageChangeSchema),
    checkIns: z.array(checkInSchema),
    photos: z.array(photoSchema),
    harvests: z.array(harvestSchema),
    preferences: preferencesSchema
      .pick({ weightUnit: true, weekStart: true })
      .optional(),
  }),
  photos: z.array(
    z.object({
      fileName: photoSchema.shape.fileName,
      md5: z.hash('md5').toLowerCase().optional(),
      base64: z.string(),
    })
  ),
});
export type Backup = z.infer<typeof backupSchema>;

export function countJournalRecords(records: JournalRecords): RecordCounts {
  return {
    plants: records.plants.length,
    checkIns: records.checkIns.length,
    harvests: records.harvests.length,
    photos: records.photos.length,
  };
}

/** Uses the device's time zone. */
export function formatBackupFileName(createdAt: Date): string {
  return `pepper-backup-${formatFileTimestamp(createdAt)}.json`;
}

/** Returns "12 plants, 84 check-ins, 40 photos". */
export function formatBackupContents(counts: RecordCounts): string {
  return joinWithCommas(
    formatRecordCounts(counts, ['plants', 'checkIns', 'photos'])
  );
}
