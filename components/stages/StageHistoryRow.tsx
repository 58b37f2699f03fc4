import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateSheet } from '@/components/dates/DateSheet';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/contexts/TodayContext';
import {
  getStageLabel,
  isTiedToStartDate,
  type StagePeriod,
} from '@/domain/stage';
import { useAction } from '@/hooks/useAction';
import { useConfirmDelete } from '@/hooks/useConfirmDelete';
import {
  useDeleteStageChanges,
  useUpdateStageChangeDate,
} from '@/hooks/useStages';
import { STAGE_TONES } from '@/theme/tokens';
import { formatDate, formatRecentDate, type IsoDate } from '@/utils/isoDate';
import { formatCount } from '@/utils/numberFormat';
import { STAGE_ICONS } from './stageIcons';

interface StageHistoryRowProps {
  period: StagePeriod;
  startDate: IsoDate;
}

export function StageHistoryRow({
  period: { change, dayCount },
  startDate,
}: StageHistoryRowProps): ReactNode {
  const today = useToday();
  const confirmDelete = useConfirmDelete('stage');
  const deleteStageChanges = useDeleteStageChanges();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const label = getStageLabel(change.to);

  const [saveDate] = useAction(useUpdateStageChangeDate());
  const [confirmAndDelete] = useAction(async () => {
    const isConfirmed = await confirmDelete(
      `${label}, from ${formatDate(change.date)}, will be removed from the history.`
    );
    if (isConfirmed) await deleteStageChanges([change.id]);
  });

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="calendar-outline"
        label={`Change date of ${label}`}
        variant="text"
        onPress={() => setIsDateSheetOpen(true)}
      />
      {!change.isInitial && (
        <IconButton
          icon="trash-outline"
          label={`Delete ${label}`}
          variant="dangerText"
          onPress={confirmAndDelete}
        />
      )}
    </View>
  );

  return (
    <>
      <ListRow
        icon={STAGE_ICONS[change.to]}
        tone={STAGE_TONES[change.to]}
        title={label}
        subtitle={`${formatRecentDate(change.date, today)} · ${formatCount(dayCount, 'day')}`}
        trailing={
          isTiedToStartDate(change, startDate) ? (
            <AppText variant="caption">Start date</AppText>
          ) : (
            actions
          )
        }
      />
      {isDateSheetOpen && (
        <DateSheet
          title={`${label} since`}
          value={change.date}
          onSelect={date => saveDate(change.id, date)}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
