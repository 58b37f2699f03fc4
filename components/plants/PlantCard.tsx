import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StageBadge } from '@/components/stages/StageBadge';
import { AppText } from '@/components/ui/AppText';
import type { ButtonVariant } from '@/components/ui/buttonColors';
import { TouchableCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { useToday } from '@/contexts/TodayContext';
import type { DueStatus } from '@/domain/dueStatus';
import {
  formatPlantAge,
  getCultivarName,
  type PlantSummary,
} from '@/domain/plant';
import { getStageLabel } from '@/domain/stage';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { joinWithCommas, joinWithDots } from '@/utils/text';
import { PlantThumbnail } from './PlantThumbnail';
import { StageProgress } from './StageProgress';

const CHECK_IN_BUTTON_PROPS: Record<
  DueStatus,
  { icon: IconName; variant: ButtonVariant }
> = {
  due: { icon: 'water', variant: 'accent' },
  checkedIn: { icon: 'checkmark', variant: 'secondary' },
  exempt: { icon: 'water-outline', variant: 'outline' },
};

interface PlantCardProps {
  plant: PlantSummary;
  dueStatus: DueStatus;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onOpen: (plantId: string) => void;
  onToggle: (plantId: string) => void;
  onCheckIn: (plants: readonly PlantSummary[]) => void;
}

export const PlantCard = memo(function PlantCard({
  plant,
  dueStatus,
  isSelected,
  onOpen,
  onToggle,
  onCheckIn,
}: PlantCardProps): ReactNode {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowLayout();
  const isSelecting = isSelected !== undefined;
  const cultivarName = getCultivarName(plant);
  const ageText = formatPlantAge(plant, useToday());

  return (
    <View style={styles.container}>
      <TouchableCard
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        label={joinWithCommas([
          plant.nickname,
          cultivarName,
          plant.location,
          getStageLabel(plant.stage),
          ageText,
          dueStatus === 'due' && 'check-in due',
        ])}
        onPress={() => (isSelecting ? onToggle(plant.id) : onOpen(plant.id))}
        onLongPress={() => onToggle(plant.id)}
        style={[styles.card, isSelected && styles.selectedCard]}
      >
        <PlantThumbnail plant={plant} size={isNarrow ? 56 : 76} />
        <View style={styles.details}>
          <AppText variant="listTitle" numberOfLines={3}>
            {plant.nickname}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {joinWithDots([cultivarName, plant.location])}
          </AppText>
          <View style={styles.stageRow}>
            <StageBadge stage={plant.stage} />
            <AppText variant="captionStrong">{ageText}</AppText>
          </View>
          <StageProgress stage={plant.stage} />
        </View>
        <View style={styles.trailingColumn}>
          {isSelecting && <SelectionMark isSelected={isSelected} />}
        </View>
      </TouchableCard>
      {/* A sibling of the card, because VoiceOver skips a nested button. */}
      {!isSelecting && (
        <IconButton
          {...CHECK_IN_BUTTON_PROPS[dueStatus]}
          label={`Check in ${plant.nickname}`}
          onPress={() => onCheckIn([plant])}
          style={styles.checkInButton}
        />
      )}
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      justifyContent: 'center',
      marginHorizontal: SPACING.gutter,
      marginBottom: SPACING.cardGap,
    },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: SPACING.cardGap,
    },
    selectedCard: { borderColor: colors.primary.main },
    details: { flex: 1, marginLeft: SPACING.cardGap, marginRight: 6 },
    stageRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 6,
      marginVertical: 6,
    },
    trailingColumn: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
    checkInButton: { position: 'absolute', right: SPACING.cardGap },
  });
