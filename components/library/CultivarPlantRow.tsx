import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PlantThumbnail } from '@/components/plants/PlantThumbnail';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/contexts/TodayContext';
import { calculateHarvestTotals, type Harvest } from '@/domain/harvest';
import { formatPlantAge, type PlantSummary } from '@/domain/plant';
import { getStageLabel } from '@/domain/stage';
import { formatTotalWeight } from '@/domain/weight';
import { usePreferences } from '@/hooks/usePreferences';
import { STAGE_TONES } from '@/theme/tokens';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { joinWithCommas, joinWithDots } from '@/utils/text';

interface CultivarPlantRowProps {
  plant: PlantSummary;
  harvests: readonly Harvest[];
}

export function CultivarPlantRow({
  plant,
  harvests,
}: CultivarPlantRowProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const { weightUnit } = usePreferences();
  const { weightG } = calculateHarvestTotals(harvests);
  const status = plant.archived ? 'Archived' : getStageLabel(plant.stage);
  const statusTone = plant.archived ? 'gray' : STAGE_TONES[plant.stage];
  const details = [
    formatPlantAge(plant, today),
    weightG > 0 && `${formatTotalWeight(weightG, weightUnit)} picked`,
  ];

  return (
    <Touchable
      label={joinWithCommas([plant.nickname, status, ...details])}
      onPress={() => navigation.navigate('PlantDetail', { plantId: plant.id })}
    >
      <ListRow
        title={plant.nickname}
        subtitle={joinWithDots([isNarrow && status, ...details])}
        leading={<PlantThumbnail plant={plant} size={46} />}
        trailing={!isNarrow && <Badge label={status} tone={statusTone} />}
      />
    </Touchable>
  );
}
