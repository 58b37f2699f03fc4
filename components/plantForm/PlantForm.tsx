import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { SectionCard } from '@/components/ui/SectionCard';
import { useShowToast } from '@/contexts/ToastContext';
import { useToday } from '@/contexts/TodayContext';
import { createBatchNicknames } from '@/domain/batchNicknames';
import { NICKNAME_MAX_LENGTH, type Plant } from '@/domain/plant';
import {
  createPlantFormSchema,
  getNewPlantFormValues,
  getPlantFormValues,
  quantityTextSchema,
  type PlantFormOutput,
} from '@/domain/plantForm';
import { useFormScreen } from '@/hooks/useFormScreen';
import { useCreatePlants, useUpdatePlant } from '@/hooks/usePlants';
import { CultivarSection } from './CultivarSection';
import { GrowingSection } from './GrowingSection';
import { NameSection } from './NameSection';
import { SeasonSection } from './SeasonSection';

interface PlantFormProps {
  /** The plant to edit. Without it the form adds one or more. */
  plant?: Plant;
  /** Prefills a new plant. */
  cultivarId: string | null;
  existingPlants: readonly Plant[];
  /** `createdPlants` is empty after an edit. */
  onSaved: (createdPlants: Plant[]) => void;
}

export function PlantForm({
  plant,
  cultivarId,
  existingPlants,
  onSaved,
}: PlantFormProps): ReactNode {
  const today = useToday();
  const showToast = useShowToast();
  const createPlants = useCreatePlants();
  const updatePlant = useUpdatePlant();
  const newPlantValues = getNewPlantFormValues(cultivarId, today);
  const form = useForm({
    mode: 'onBlur',
    resolver: zodResolver(
      createPlantFormSchema(today, plant?.cultivarId ?? null)
    ),
    defaultValues: plant ? getPlantFormValues(plant) : newPlantValues,
  });
  const { control } = form;
  const quantityText = useWatch({ control, name: 'quantity' });
  const quantity = quantityTextSchema.safeParse(quantityText).data ?? 1;
  const [filledNickname, setFilledNickname] = useState(newPlantValues.nickname);
  // Read once, or the preview would renumber itself while the saved form closes.
  const [existingNicknames] = useState(() =>
    existingPlants.map(({ nickname }) => nickname)
  );

  /** Never replaces a nickname that the grower typed. */
  function fillNickname(cultivarName: string): void {
    const nickname = form.getValues('nickname').trim();
    if (nickname !== '' && nickname !== filledNickname) return;
    if (cultivarName.length > NICKNAME_MAX_LENGTH) return;
    setFilledNickname(cultivarName);
    form.setValue('nickname', cultivarName, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  async function saveValues({
    quantity: plantCount,
    ...input
  }: PlantFormOutput): Promise<Plant[]> {
    if (plant) {
      await updatePlant(plant.id, input);
      showToast({ status: 'success', title: 'Plant saved' });
      return [];
    }
    const createdPlants = await createPlants(
      createBatchNicknames(input.nickname, plantCount, existingNicknames).map(
        nickname => ({ ...input, nickname })
      )
    );
    showToast({
      status: 'success',
      title: plantCount > 1 ? `${plantCount} plants added` : 'Plant added',
    });
    return createdPlants;
  }

  const { screenProps } = useFormScreen({ form, saveValues, onSaved });

  return (
    <FormScreen
      {...screenProps}
      title={plant ? 'Edit plant' : 'New plant'}
      subtitle={plant?.nickname}
      saveLabel={quantity > 1 ? `Save ${quantity} plants` : 'Save plant'}
    >
      <CultivarSection control={control} onSelect={fillNickname} />
      <NameSection
        control={control}
        quantity={plant ? null : quantity}
        existingNicknames={existingNicknames}
      />
      <GrowingSection control={control} />
      <SeasonSection control={control} />
      <SectionCard title="Notes" icon="create-outline">
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          isLabelHidden
          multiline
          placeholder="Seed source, pot size, anything to remember"
        />
      </SectionCard>
    </FormScreen>
  );
}
