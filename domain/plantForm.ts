import { z } from 'zod';
import type { IsoDate } from '@/utils/isoDate';
import { findCultivar } from './cultivarCatalog';
import { findCultivarByName } from './cultivarSuggestions';
import {
  createNonFutureDateSchema,
  createNumberTextSchema,
  textSchema,
} from './fields';
import {
  getCultivarName,
  plantFieldsSchema,
  type Medium,
  type Plant,
  type PlantInput,
} from './plant';
import type { Stage } from './stage';

export const MAX_BATCH_SIZE = 100;

export type PlantFormValues = {
  /** A library name or free text. Saving resolves which. */
  cultivarName: string;
  nickname: string;
  quantity: string;
  medium: Medium;
  mediumOther: string;
  location: string;
  stage: Stage;
  startDate: IsoDate;
  notes: string;
};

export type PlantFormOutput = PlantInput & { quantity: number };

const { shape } = plantFieldsSchema;

export const quantityTextSchema = createNumberTextSchema().pipe(
  z
    .int(`Enter a whole number from 1 to ${MAX_BATCH_SIZE}`)
    .min(1)
    .max(MAX_BATCH_SIZE)
);

function resolveCultivar(
  name: string,
  storedCultivarId: string | null
): Pick<PlantInput, 'cultivarId' | 'cultivarText'> {
  // The field shows an id that the catalog lacks in place of a name.
  const cultivarId =
    name === storedCultivarId ? name : findCultivarByName(name)?.id;
  return cultivarId === undefined
    ? { cultivarId: null, cultivarText: name }
    : { cultivarId, cultivarText: null };
}

/** `storedCultivarId` is that of the edited plant, else null. */
export function createPlantFormSchema(
  today: IsoDate,
  storedCultivarId: string | null
): z.ZodType<PlantFormOutput, PlantFormValues> {
  return z
    .object({
      cultivarName: shape.cultivarText.unwrap(),
      nickname: shape.nickname,
      quantity: quantityTextSchema,
      medium: shape.medium,
      mediumOther: textSchema,
      location: shape.location,
      stage: shape.stage,
      startDate: createNonFutureDateSchema(today),
      notes: shape.notes,
    })
    .transform(({ cultivarName, mediumOther, ...fields }) => ({
      ...fields,
      ...resolveCultivar(cultivarName, storedCultivarId),
      mediumOther:
        fields.medium === 'other' && mediumOther !== '' ? mediumOther : null,
    }));
}

/** Returns a blank form, prefilled with the cultivar that has `cultivarId`. */
export function getNewPlantFormValues(
  cultivarId: string | null,
  today: IsoDate
): PlantFormValues {
  const cultivarName = findCultivar(cultivarId)?.name ?? '';
  return {
    cultivarName,
    nickname: cultivarName,
    quantity: '1',
    medium: 'soil',
    mediumOther: '',
    location: '',
    stage: 'seed',
    startDate: today,
    notes: '',
  };
}

export function getPlantFormValues(plant: Plant): PlantFormValues {
  return {
    cultivarName: getCultivarName(plant),
    nickname: plant.nickname,
    quantity: '1',
    medium: plant.medium,
    mediumOther: plant.mediumOther ?? '',
    location: plant.location,
    stage: plant.stage,
    startDate: plant.startDate,
    notes: plant.notes,
  };
}
