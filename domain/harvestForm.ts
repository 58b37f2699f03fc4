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

// Growers often record only a count or only a weight, so blank is stored as 0.
export const countTextSchema = createNumberTextSchema()
  .transform(count => count ?? 0)
  .pipe(shape.count);
export const weightTextSchema = createNumberTextSchema('g')
  .transform(weightG => weightG ?? 0)
  .pipe(shape.weightG);

export function createHarvestFormSchema(
  dateContext: DateContext
): z.ZodType<HarvestFormOutput, HarvestFormValues> {
  return z.object({
    date: createRecordDateSchema(dateContext),
    count: countTextSchema,
    weightG: weightTextSchema,
    heatRating: shape.heatRating,
    tastingNotes: shape.tastingNotes,
    shouldSetHarvestedStage: z.boolean(),
  });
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
