import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useToday } from '@/contexts/TodayContext';
import { getCareFormValues } from '@/domain/careForm';
import type { Care, CheckIn } from '@/domain/checkIn';
import {
  createCheckInFormSchema,
  getCheckInFormValues,
  type CheckInFormOutput,
  type CheckInFormValues,
} from '@/domain/checkInForm';
import type { PlantSummary } from '@/domain/plant';

export function useCheckInForm(
  plant: PlantSummary,
  checkIn: CheckIn | undefined,
  initialCare: Care | undefined
): UseFormReturn<CheckInFormValues, unknown, CheckInFormOutput> {
  const dateContext = { startDate: plant.startDate, today: useToday() };
  const form = useForm({
    mode: 'onBlur',
    resolver: zodResolver(createCheckInFormSchema(dateContext)),
    defaultValues: {
      ...getCheckInFormValues(checkIn, dateContext),
      ...(initialCare && getCareFormValues(plant.lastCare)),
    },
  });
  const { setValues } = form;

  // The quick sheet starts from `lastCare`. Applying `initialCare` as a change
  // to that keeps the sheet's edits dirty, so Cancel asks before losing them.
  useEffect(() => {
    if (initialCare)
      setValues(getCareFormValues(initialCare), { shouldDirty: true });
  }, [initialCare, setValues]);

  return form;
}
