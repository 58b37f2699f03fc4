import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { DateField } from '@/components/dates/DateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { DeleteRecordButton } from '@/components/plantDetail/DeleteRecordButton';
import { LaterStageNotice } from '@/components/stages/LaterStageNotice';
import { SectionCard } from '@/components/ui/SectionCard';
import { useShowToast } from '@/contexts/ToastContext';
import type { Care, CheckIn } from '@/domain/checkIn';
import type { CheckInFormOutput } from '@/domain/checkInForm';
import { getWeekNumber, type PlantSummary } from '@/domain/plant';
import {
  useCreateCheckIns,
  useDeleteCheckIns,
  useUpdateCheckIn,
} from '@/hooks/useCheckIns';
import { useFormScreen } from '@/hooks/useFormScreen';
import { joinWithDots } from '@/utils/text';
import { CareSection } from './CareSection';
import { GrowthSection } from './GrowthSection';
import { PestSection } from './PestSection';
import { SameWeekNotice } from './SameWeekNotice';
import { StageChangeField } from './StageChangeField';
import { useCheckInForm } from './useCheckInForm';

interface CheckInFormProps {
  plant: PlantSummary;
  /** All the check-ins of `plant`. */
  checkIns: readonly CheckIn[];
  /** The check-in to edit. Without it the form adds one. */
  checkInId?: string;
  /** The care that the quick check-in sheet held. */
  initialCare?: Care;
  onDone: () => void;
}

export function CheckInForm({
  plant,
  checkIns,
  checkInId,
  initialCare,
  onDone,
}: CheckInFormProps): ReactNode {
  const showToast = useShowToast();
  const createCheckIns = useCreateCheckIns();
  const updateCheckIn = useUpdateCheckIn();
  const deleteCheckIns = useDeleteCheckIns();
  // Without this copy, the closing form would warn of the check-in it just saved.
  const [initialCheckIns] = useState(checkIns);
  const checkIn = initialCheckIns.find(({ id }) => id === checkInId);
  const otherDates = initialCheckIns
    .filter(other => other !== checkIn)
    .map(other => other.date);
  const form = useCheckInForm(plant, checkIn, initialCare);
  const [date, stage] = useWatch({
    control: form.control,
    name: ['date', 'stage'],
  });
  const weekNumber = getWeekNumber(plant.startDate, date);

  async function saveValues({
    stage,
    ...fields
  }: CheckInFormOutput): Promise<void> {
    const input = { ...fields, plantId: plant.id };
    if (checkIn) await updateCheckIn(checkIn.id, input, stage);
    else await createCheckIns([input], stage);
    showToast({ status: 'success', title: 'Check-in saved' });
  }

  const { screenProps, exitForm } = useFormScreen({
    form,
    saveValues,
    onSaved: onDone,
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        {...screenProps}
        title={checkIn ? 'Edit check-in' : 'Check-in'}
        subtitle={joinWithDots([
          plant.nickname,
          weekNumber > 0 && `Week ${weekNumber}`,
        ])}
        saveLabel="Save check-in"
        headerAction={
          checkIn && (
            <DeleteRecordButton
              recordName="check-in"
              date={checkIn.date}
              deleteRecord={() => deleteCheckIns([checkIn.id])}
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
        <SameWeekNotice
          startDate={plant.startDate}
          date={date}
          otherDates={otherDates}
        />
        <CareSection lastCare={checkIn ? null : (initialCheckIns[0] ?? null)} />
        <GrowthSection />
        <PestSection />
        <StageChangeField currentStage={plant.stage} />
        {stage !== null && <LaterStageNotice plantId={plant.id} date={date} />}
        <SectionCard title="Notes" icon="create-outline">
          <FormTextField
            control={form.control}
            name="notes"
            label="Notes"
            isLabelHidden
            multiline
            placeholder="How is it doing this week?"
          />
        </SectionCard>
      </FormScreen>
    </FormProvider>
  );
}
