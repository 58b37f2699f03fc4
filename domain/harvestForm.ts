import { z } from 'zod';
import type { IsoDate } from '@/utils/isoDate';
import { formatNumberInput } from '@/utils/numberInput';
import {
  createNumberTextSchema,
  createRecordDateSchema,
  getDefaultRecordDate,
  type DateContext,
} from './fields';
import {
  harvestFieldsSchema,
  type Harvest,
  type HarvestInput,
} from './harvest';

export type HarvestFormValues = {
  date: IsoDate;
  count: string;
  weightG: string;
  heatRating: number | null;
  tastingNotes: string;
  shouldSetHarvestedStage: boolean;
};

export type HarvestFormOutput = Omit<HarvestInput, 'plantId'> & {
  shouldSetHarvestedStage: boolean;
};

const { shape } = harvestFieldsSchema;

export const countTextSchema = createNumberTextSchema().pipe(
  shape.count.nullable()
);
export const weightTextSchema = createNumberTextSchema('g').pipe(
  shape.weightG.nullable()
);

export function createHarvestFormSchema(
  dateContext: DateContext
): z.ZodType<HarvestFormOutput, HarvestFormValues> {
  return (
    z
      .object({
        date: createRecordDateSchema(dateContext),
        count: countTextSchema,
        weightG: weightTextSchema,
        heatRating: shape.heatRating,
        tastingNotes: shape.tastingNotes,
        shouldSetHarvestedStage: z.boolean(),
      })
      .refine(
        values =>
          values.count !== null ||
          values.weightG !== null ||
          values.heatRating !== null ||
          values.tastingNotes !== '',
        { path: ['count'], error: 'Enter a count or a weight' }
      )
      // Growers often record only a count or only a weight, so blank is stored as 0.
      .transform(values => ({
        ...values,
        count: values.count ?? 0,
        weightG: values.weightG ?? 0,
      }))
  );
}

/** Returns the values of `harvest`, or without one a blank form. */
export function getHarvestFormValues(
  harvest: Harvest | undefined,
  dateContext: DateContext
): HarvestFormValues {
  return {
    date: harvest?.date ?? getDefaultRecordDate(dateContext),
    count: formatNumberInput(harvest?.count || null),
    weightG: formatNumberInput(harvest?.weightG || null),
    heatRating: harvest?.heatRating ?? null,
    tastingNotes: harvest?.tastingNotes ?? '',
    shouldSetHarvestedStage: false,
  };
}
