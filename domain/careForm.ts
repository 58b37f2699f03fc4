import { z } from 'zod';
import { formatNumberInput } from '@/utils/numberInput';
import { careSchema, type Care } from './checkIn';
import { createNumberTextSchema, textSchema } from './fields';

export type CareFormValues = {
  watered: boolean;
  waterMl: string;
  fed: boolean;
  feedName: string;
  feedStrength: string;
};

function clearHiddenFields(values: CareFormValues): CareFormValues {
  return {
    ...values,
    waterMl: values.watered ? values.waterMl : '',
    feedName: values.fed ? values.feedName : '',
    feedStrength: values.fed ? values.feedStrength : '',
  };
}

const optionalTextSchema = textSchema.transform(text => text || null);

/** A field that its switch hides parses to null, whatever text it holds. */
export const careFormSchema: z.ZodType<Care, CareFormValues> = z
  .transform(clearHiddenFields)
  .pipe(
    careSchema.extend({
      waterMl: createNumberTextSchema('ml').pipe(careSchema.shape.waterMl),
      feedName: optionalTextSchema,
      feedStrength: optionalTextSchema,
    })
  );

/** Returns the values of `care`, or without it blank fields. */
export function getCareFormValues(care?: Care | null): CareFormValues {
  return {
    watered: care?.watered ?? false,
    waterMl: formatNumberInput(care?.waterMl ?? null),
    fed: care?.fed ?? false,
    feedName: care?.feedName ?? '',
    feedStrength: care?.feedStrength ?? '',
  };
}
