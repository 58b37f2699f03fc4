import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { CareFields } from '@/components/checkIns/CareFields';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { SheetBody } from '@/components/layout/SheetBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TouchableListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { useToday } from '@/contexts/TodayContext';
import { careFormSchema, getCareFormValues } from '@/domain/careForm';
import type { Care, CheckInInput } from '@/domain/checkIn';
import { getWeekNumber, type PlantSummary } from '@/domain/plant';
import { buildCareCheckIn, isStarted } from '@/domain/quickCheckIn';
import { useAction } from '@/hooks/useAction';
import { useRequestClose } from '@/hooks/useRequestClose';
import { SPACING } from '@/theme/tokens';
import { formatRecentDate } from '@/utils/isoDate';
import { joinWithDots } from '@/utils/text';
import { SingleCheckInNotices } from './SingleCheckInNotices';

interface SingleCheckInSheetProps {
  plant: PlantSummary;
  onSave: (inputs: CheckInInput[]) => Promise<void>;
  onClose: () => void;
}

export function SingleCheckInSheet({
  plant,
  onSave,
  onClose,
}: SingleCheckInSheetProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { id: plantId, nickname, startDate, lastCare } = plant;
  const form = useForm({
    resolver: zodResolver(careFormSchema),
    defaultValues: getCareFormValues(lastCare),
  });
  const { isDirty } = form.formState;
  const canSave = isStarted(plant, today);

  const [saveCheckIn, isSaving] = useAction(
    form.handleSubmit(care => onSave([buildCareCheckIn(plantId, care, today)]))
  );

  function openFullForm(initialCare: Care): void {
    onClose();
    navigation.navigate('CheckInForm', { plantId, initialCare });
  }

  const requestClose = useRequestClose(isDirty, onClose);

  return (
    <BottomSheet
      title="Quick check-in"
      subtitle={joinWithDots([
        nickname,
        canSave && `Today, week ${getWeekNumber(startDate, today)}`,
      ])}
      onClose={requestClose}
    >
      <SheetBody
        footer={
          <Button
            label="Save check-in"
            icon="checkmark"
            isDisabled={!canSave}
            isBusy={isSaving}
            onPress={saveCheckIn}
          />
        }
      >
        <SingleCheckInNotices plant={plant} />
        <SectionCard
          title="Care"
          icon="water-outline"
          note={
            lastCare
              ? `Last care: ${formatRecentDate(lastCare.date, today, 'weekdayDayMonth')}`
              : undefined
          }
        >
          <FormProvider {...form}>
            <CareFields />
          </FormProvider>
        </SectionCard>
        <Card style={{ paddingVertical: SPACING.sm }}>
          <TouchableListRow
            icon="create"
            title="Full check-in"
            subtitle="Growth, pests, stage, notes"
            onPress={form.handleSubmit(openFullForm)}
          />
        </Card>
      </SheetBody>
    </BottomSheet>
  );
}
