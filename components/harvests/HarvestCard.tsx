import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RecordHeading } from '@/components/plantDetail/RecordHeading';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { TagRow } from '@/components/ui/TagRow';
import {
  formatFruitCount,
  MAX_HEAT_RATING,
  type Harvest,
} from '@/domain/harvest';
import { formatWeight } from '@/domain/weight';
import { usePreferences } from '@/hooks/usePreferences';
import { SPACING } from '@/theme/tokens';
import { formatDate } from '@/utils/isoDate';
import { joinWithCommas } from '@/utils/text';
import { getHeatTone } from './heatTone';

interface HarvestCardProps {
  harvest: Harvest;
  /** 1 for the plant's first harvest. */
  harvestNumber: number;
  onPress: () => void;
}

export function HarvestCard({
  harvest,
  harvestNumber,
  onPress,
}: HarvestCardProps): ReactNode {
  const { weightUnit } = usePreferences();
  const { date, count, weightG, heatRating, tastingNotes } = harvest;
  const title = `Harvest ${harvestNumber}`;
  const weightText = weightG > 0 && formatWeight(weightG, weightUnit);
  const countText = (count > 0 || !weightText) && formatFruitCount(count);
  const heatText =
    heatRating !== null && `Heat ${heatRating} of ${MAX_HEAT_RATING}`;

  return (
    <TouchableCard
      label={joinWithCommas([
        title,
        formatDate(date),
        weightText,
        countText,
        heatText,
        tastingNotes,
      ])}
      accessibilityHint="Edits this harvest"
      onPress={onPress}
      style={styles.card}
    >
      <RecordHeading title={title} date={date} />
      <TagRow>
        {weightText && <Tag icon="scale" label={weightText} />}
        {countText && <Tag icon="basket" tone="green" label={countText} />}
        {heatText && (
          <Tag icon="flame" tone={getHeatTone(heatRating)} label={heatText} />
        )}
      </TagRow>
      {tastingNotes !== '' && <AppText>{tastingNotes}</AppText>}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
