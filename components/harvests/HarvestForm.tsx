import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { DateField } from '@/components/dates/DateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { Toggle } from '@/components/forms/Toggle';
import { FormScreen } from '@/components/layout/FormScreen';
import { DeleteRecordButton } from '@/components/plantDetail/DeleteRecordButton';
import { LaterStageNotice } from '@/components/stages/LaterStageNotice';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { useShowToast } from '@/contexts/ToastContext';
import { useToday } from '@/contexts/TodayContext';
import type { Harvest } from '@/domain/harvest';
import {
  createHarvestFormSchema,
  getHarvestFormValues,
  type HarvestFormOutput,
} from '@/domain/harvestForm';
import type { Plant } from '@/domain/plant';
import { useFormScreen } from '@/hooks/useFormScreen';
import {
  useCreateHarvest,
  useDeleteHarvest,
  useUpdateHarvest,
} from '@/hooks/useHarvests';
import { SPACING } from '@/theme/tokens';
import { HeatRatingSection } from './HeatRatingSection';
import { PickedSection } from './PickedSection';

const STAGE_OFFER_LABEL = 'Set stage to Harvested';

interface HarvestFormProps {
  plant: Plant;
  /** The harvest to edit. Without it the form adds one. */
  harvest?: Harvest;
  onDone: () => void;
}

export function HarvestForm({
  plant,
  harvest,
  onDone,
}: HarvestFormProps): ReactNode {
  const showToast = useShowToast();
  const createHarvest = useCreateHarvest();
  const updateHarvest = useUpdateHarvest();
  const deleteHarvest = useDeleteHarvest();
  const dateContext = { startDate: plant.startDate, today: useToday() };
  const form = useForm({
    mode: 'onBlur',
    resolver: zodResolver(createHarvestFormSchema(dateContext)),
    defaultValues: getHarvestFormValues(harvest, dateContext),
  });
  const [date, isStageOfferAccepted] = useWatch({
    control: form.control,
    name: ['date', 'shouldSetHarvestedStage'],
  });

  async function saveValues({
    shouldSetHarvestedStage,
    ...fields
  }: HarvestFormOutput): Promise<void> {
    const input = { ...fields, plantId: plant.id };
    if (harvest)
      await updateHarvest(harvest.id, input, { shouldSetHarvestedStage });
    else await createHarvest(input, { shouldSetHarvestedStage });
    showToast({ status: 'success', title: 'Harvest saved' });
  }

  const { screenProps, exitForm } = useFormScreen({
    form,
    saveValues,
    onSaved: onDone,
  });

  return (
    <FormScreen
      {...screenProps}
      title={harvest ? 'Edit harvest' : 'Harvest'}
      subtitle={plant.nickname}
      saveLabel="Save harvest"
      headerAction={
        harvest && (
          <DeleteRecordButton
            recordName="harvest"
            date={harvest.date}
            deleteRecord={() => deleteHarvest(harvest.id)}
            onDeleted={() => exitForm(onDone)}
          />
        )
      }
    >
      <DateField
        control={form.control}
        name="date"
        label="Date"
        isLabelHidden
      />
      <PickedSection control={form.control} />
      <HeatRatingSection control={form.control} />
      <SectionCard title="Tasting notes" icon="restaurant-outline">
        <FormTextField
          control={form.control}
          name="tastingNotes"
          dependentField="count"
          label="Tasting notes"
          isLabelHidden
          multiline
          placeholder="Aroma, flavour, how the heat builds"
        />
      </SectionCard>
      {plant.stage !== 'harvested' && (
        <Card style={{ paddingVertical: SPACING.sm }}>
          <Controller
            control={form.control}
            name="shouldSetHarvestedStage"
            render={({ field }) => (
              <ListRow
                icon="flag"
                title={STAGE_OFFER_LABEL}
                trailing={
                  <Toggle
                    label={STAGE_OFFER_LABEL}
                    value={field.value}
                    onChange={field.onChange}
                  />
                }
              />
            )}
          />
        </Card>
      )}
      {isStageOfferAccepted && (
        <LaterStageNotice plantId={plant.id} date={date} />
      )}
    </FormScreen>
  );
}
