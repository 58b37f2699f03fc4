import { z } from 'zod';
import type { IsoDate } from '@/utils/isoDate';
import {
  amountSchema,
  countSchema,
  idSchema,
  instantSchema,
  isoDateSchema,
  textSchema,
} from './fields';

/** The watering and feeding fields of a check-in. */
export const careSchema = z.object({
  watered: z.boolean(),
  waterMl: amountSchema.nullable(),
  fed: z.boolean(),
  feedName: textSchema.nullable(),
  feedStrength: textSchema.nullable(),
});
export type Care = z.infer<typeof careSchema>;

/** The care of a plant's latest check-in, with that check-in's date. */
export interface LastCare extends Care {
  date: IsoDate;
}

/** The fields of a check-in that the grower enters. */
export const checkInFieldsSchema = careSchema.extend({
  plantId: idSchema,
  date: isoDateSchema,
  flowersOpen: countSchema.nullable(),
  fruitSetCount: countSchema.nullable(),
  ripeningCount: countSchema.nullable(),
  pestTags: z.array(textSchema),
  pestNotes: textSchema,
  notes: textSchema,
});
export type CheckInInput = z.infer<typeof checkInFieldsSchema>;

export const checkInSchema = checkInFieldsSchema.extend({
  id: idSchema,
  createdAt: instantSchema,
});
export type CheckIn = z.infer<typeof checkInSchema>;
