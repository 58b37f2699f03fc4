import { zodResolver } from '@hookform/resolvers/zod';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CareSection } from '@/components/checkIns/CareSection';
import { ChoiceChips } from '@/components/forms/ChoiceChips';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { SheetFooter } from '@/components/layout/SheetFooter';
import { useFocusedFieldScroll } from '@/components/layout/useFocusedFieldScroll';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/contexts/TodayContext';
import { careFormSchema, getCareFormValues } from '@/domain/careForm';
import type { Care, CheckInInput } from '@/domain/checkIn';
import type { PlantSummary } from '@/domain/plant';
import {
  buildBulkCheckIns,
  CARE_SOURCES,
  getDefaultCareSource,
  partitionPlants,
  type CareSource,
} from '@/domain/quickCheckIn';
import { useAction } from '@/hooks/useAction';
import { useRequestClose } from '@/hooks/useRequestClose';
import { SPACING } from '@/theme/tokens';
import { toggleItem } from '@/utils/collections';
import { formatDate } from '@/utils/isoDate';
import { formatCount } from '@/utils/numberFormat';
import { BulkCheckInNotices } from './BulkCheckInNotices';
import { BulkCheckInRow } from './BulkCheckInRow';

const CARE_SOURCE_LABELS: Record<CareSource, string> = {
  lastCare: 'Repeat last care',
  shared: 'Same for all',
};

interface BulkCheckInSheetProps {
  plants: readonly PlantSummary[];
  onSave: (inputs: CheckInInput[]) => Promise<void>;
  onClose: () => void;
}

export function BulkCheckInSheet({
  plants,
  onSave,
  onClose,
}: BulkCheckInSheetProps): ReactNode {
  const today = useToday();
  const [careSource, setCareSource] = useState(getDefaultCareSource(plants));
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  const sharedCareForm = useForm({
    resolver: zodResolver(careFormSchema),
    defaultValues: { ...getCareFormValues(), watered: true },
  });
  const listRef = useRef<FlashListRef<PlantSummary>>(null);
  const { contentProps, handleViewportLayout } = useFocusedFieldScroll(offset =>
    listRef.current?.scrollToOffset({ offset, animated: false })
  );
  const hasEdits = sharedCareForm.formState.isDirty || uncheckedIds.length > 0;
  const partition = partitionPlants(plants, careSource, today);
  const checkedPlants = partition.eligible.filter(
    plant => !uncheckedIds.includes(plant.id)
  );

  function saveCare(sharedCare: Care | null): Promise<void> {
    return onSave(buildBulkCheckIns(checkedPlants, sharedCare, today));
  }

  const [saveCheckIns, isSaving] = useAction(() =>
    careSource === 'shared'
      ? sharedCareForm.handleSubmit(saveCare)()
      : saveCare(null)
  );

  const requestClose = useRequestClose(hasEdits, onClose);

  return (
    <BottomSheet
      title={`Check in ${formatCount(plants.length, 'plant')}`}
      subtitle={`Today, ${formatDate(today)}`}
      isFullHeight
      onClose={requestClose}
    >
      <FlashList
        ref={listRef}
        onLayout={handleViewportLayout}
        data={plants}
        keyExtractor={plant => plant.id}
        renderItem={({ item: plant }) => (
          <BulkCheckInRow
            plant={plant}
            careSource={careSource}
            isChecked={checkedPlants.includes(plant)}
            onPress={() => setUncheckedIds(ids => toggleItem(ids, plant.id))}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={
          <View {...contentProps} style={styles.listHeader}>
            <ChoiceChips
              options={CARE_SOURCES}
              value={careSource}
              getLabel={source => CARE_SOURCE_LABELS[source]}
              onChange={setCareSource}
            />
            <BulkCheckInNotices partition={partition} />
            {careSource === 'shared' && (
              <FormProvider {...sharedCareForm}>
                <CareSection lastCare={null} />
              </FormProvider>
            )}
          </View>
        }
      />
      <SheetFooter>
        <Button
          label={`Save ${formatCount(checkedPlants.length, 'check-in')}`}
          icon="checkmark"
          isDisabled={checkedPlants.length === 0}
          isBusy={isSaving}
          onPress={saveCheckIns}
        />
      </SheetFooter>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  listHeader: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
