import { z } from 'zod';
import type { FirstWeekdayIndex } from '@/utils/isoDate';
import { instantSchema, isoDateSchema } from './fields';

export const WEIGHT_UNITS = ['g', 'oz'] as const;
export const WEEK_STARTS = ['mon', 'sun'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type WeekStart = (typeof WEEK_STARTS)[number];
export type Appearance = (typeof APPEARANCES)[number];

export const preferencesSchema = z.object({
  weightUnit: z.enum(WEIGHT_UNITS),
  weekStart: z.enum(WEEK_STARTS),
  appearance: z.enum(APPEARANCES),
  lastBackupAt: instantSchema.nullable(),
  backupReminderDismissedOn: isoDateSchema.nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  weightUnit: 'g',
  weekStart: 'mon',
  appearance: 'system',
  lastBackupAt: null,
  backupReminderDismissedOn: null,
};

export function getFirstWeekdayIndex(weekStart: WeekStart): FirstWeekdayIndex {
  return weekStart === 'mon' ? 1 : 0;
}
