import type { Control } from 'react-hook-form';
import type { PlantFormOutput, PlantFormValues } from '@/domain/plantForm';

export type PlantFormControl = Control<
  PlantFormValues,
  unknown,
  PlantFormOutput
>;
