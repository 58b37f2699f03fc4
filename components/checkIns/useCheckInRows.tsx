import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { buildQueryRows, type TabRow } from '@/components/plantDetail/tabRow';
import { Button } from '@/components/ui/Button';
import type { CheckIn } from '@/domain/checkIn';
import { getGrowthSeries } from '@/domain/growth';
import type { Plant } from '@/domain/plant';
import { useCheckIns } from '@/hooks/useCheckIns';
import { CheckInCard } from './CheckInCard';
import { GrowthCard } from './GrowthCard';

export function useCheckInRows(plant: Plant): TabRow[] {
  const navigation = useNavigation();
  const checkInsQuery = useCheckIns(plant.id);

  function openForm(checkInId?: string): void {
    navigation.navigate('CheckInForm', { plantId: plant.id, checkInId });
  }

  function buildCardRow(checkIn: CheckIn): TabRow {
    return {
      key: checkIn.id,
      type: 'checkIn',
      element: (
        <CheckInCard
          checkIn={checkIn}
          startDate={plant.startDate}
          onPress={() => openForm(checkIn.id)}
        />
      ),
    };
  }

  const emptyRow: TabRow = {
    key: 'noCheckIns',
    type: 'noCheckIns',
    element: (
      <EmptyState
        icon="water"
        title="No check-ins yet"
        message="Once a week, note the watering, the feeding and how it’s growing."
      >
        <Button label="Log a check-in" variant="secondary" onPress={openForm} />
      </EmptyState>
    ),
  };

  return buildQueryRows(checkInsQuery, checkIns => {
    if (checkIns.length === 0) return [emptyRow];
    const cardRows = checkIns.map(buildCardRow);
    const seriesList = getGrowthSeries(checkIns, plant.startDate);
    if (seriesList.length === 0) return cardRows;

    const chartRow: TabRow = {
      key: 'growth',
      type: 'growth',
      element: <GrowthCard seriesList={seriesList} />,
    };
    // The chart is second, so the latest check-in shows without scrolling.
    return [...cardRows.slice(0, 1), chartRow, ...cardRows.slice(1)];
  });
}
