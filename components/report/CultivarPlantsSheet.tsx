import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { PlantThumbnail } from '@/components/plants/PlantThumbnail';
import { TouchableListRow } from '@/components/ui/ListRow';
import { formatAverageHeat, formatFruitCount } from '@/domain/harvest';
import type { WeightUnit } from '@/domain/preferences';
import type { CultivarResult, PlantResult } from '@/domain/seasonReport';
import { formatTotalWeight } from '@/domain/weight';
import { usePreferences } from '@/hooks/usePreferences';
import { SPACING } from '@/theme/tokens';
import { formatCount } from '@/utils/numberFormat';
import { joinWithDots } from '@/utils/text';

function describePlantResult(
  { plant, harvests, totals }: PlantResult,
  weightUnit: WeightUnit
): string {
  return joinWithDots([
    harvests.length === 0 && 'No harvests',
    totals.weightG > 0 && formatTotalWeight(totals.weightG, weightUnit),
    totals.fruitCount > 0 && formatFruitCount(totals.fruitCount),
    totals.averageHeat !== null &&
      `Heat ${formatAverageHeat(totals.averageHeat)}`,
    plant.archived && 'Archived',
  ]);
}

interface CultivarPlantsSheetProps {
  result: CultivarResult;
  periodLabel: string;
  onClose: () => void;
}

export function CultivarPlantsSheet({
  result,
  periodLabel,
  onClose,
}: CultivarPlantsSheetProps): ReactNode {
  const navigation = useNavigation();
  const { weightUnit } = usePreferences();

  function openPlant(plantId: string): void {
    onClose();
    navigation.navigate('PlantDetail', { plantId, tab: 'harvests' });
  }

  return (
    <BottomSheet
      title={result.name}
      subtitle={`${formatCount(result.plants.length, 'plant')} · ${periodLabel}`}
      onClose={onClose}
    >
      {/* Unlike FlashList, FlatList takes the height of a short list. */}
      <FlatList
        data={[...result.plants].sort(
          (first, second) => second.totals.weightG - first.totals.weightG
        )}
        keyExtractor={({ plant }) => plant.id}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <TouchableListRow
            title={item.plant.nickname}
            subtitle={describePlantResult(item, weightUnit)}
            leading={<PlantThumbnail plant={item.plant} size={48} />}
            onPress={() => openPlant(item.plant.id)}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: SPACING.cardGap,
    padding: SPACING.gutter,
    paddingTop: SPACING.xs,
  },
});
