import { z } from 'zod';
import type { IsoDate } from '@/utils/isoDate';
import { formatNumberInput } from '@/utils/numberInput';
import {
  careFormSchema,
  getCareFormValues,
  type CareFormValues,
} from './careForm';
import {
  checkInFieldsSchema,
  type CheckIn,
  type CheckInInput,
} from './checkIn';
import {
  createNumberTextSchema,
  createRecordDateSchema,
  getDefaultRecordDate,
  type DateContext,
} from './fields';
import { stageSchema, type Stage } from './stage';

export type CheckInFormValues = CareFormValues & {
  date: IsoDate;
  flowersOpen: string;
  fruitSetCount: string;
  ripeningCount: string;
  pestTags: string[];
  pestNotes: string;
  notes: string;
  /** Null leaves the plant's stage unchanged. */
  stage: Stage | null;
};

export type CheckInFormOutput = Omit<CheckInInput, 'plantId'> & {
  stage: Stage | null;
};

const { shape } = checkInFieldsSchema;

export function createCheckInFormSchema(
  dateContext: DateContext
): z.ZodType<CheckInFormOutput, CheckInFormValues> {
  return careFormSchema.and(
    z.object({
      date: createRecordDateSchema(dateContext),
      flowersOpen: createNumberTextSchema().pipe(shape.flowersOpen),
      fruitSetCount: createNumberTextSchema().pipe(shape.fruitSetCount),
      ripeningCount: createNumberTextSchema().pipe(shape.ripeningCount),
      pestTags: shape.pestTags,
      pestNotes: shape.pestNotes,
      notes: shape.notes,
      stage: stageSchema.nullable(),
    })
  );
}

/** Returns the values of `checkIn`, or without one a blank form. */
export function getCheckInFormValues(
  checkIn: CheckIn | undefined,
  dateContext: DateContext
): CheckInFormValues {
  return {
    ...getCareFormValues(checkIn),
    date: checkIn?.date ?? getDefaultRecordDate(dateContext),
    flowersOpen: formatNumberInput(checkIn?.flowersOpen ?? null),
    fruitSetCount: formatNumberInput(checkIn?.fruitSetCount ?? null),
    ripeningCount: formatNumberInput(checkIn?.ripeningCount ?? null),
    pestTags: checkIn?.pestTags ?? [],
    pestNotes: checkIn?.pestNotes ?? '',
    notes: checkIn?.notes ?? '',
    stage: null,
  };
}
