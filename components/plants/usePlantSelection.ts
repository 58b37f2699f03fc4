import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAdapters } from '@/contexts/ServicesContext';
import { toggleItem } from '@/utils/collections';

interface PlantSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode with exactly `plantIds` selected. */
  setSelection: (plantIds: readonly string[]) => void;
  /** Also enters selection mode. Its identity is stable. */
  togglePlant: (plantId: string) => void;
  exitSelection: () => void;
}

export function usePlantSelection(): PlantSelection {
  const { backButton, haptics } = useAdapters();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null
  );
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      return backButton.addListener(() => setSelectedIds(null));
    }, [backButton, isSelecting])
  );

  const togglePlant = useCallback(
    (plantId: string) => {
      haptics.playSelection();
      setSelectedIds(
        current => new Set(toggleItem([...(current ?? [])], plantId))
      );
    },
    [haptics]
  );

  return {
    selectedIds,
    setSelection: plantIds => setSelectedIds(new Set(plantIds)),
    togglePlant,
    exitSelection: () => setSelectedIds(null),
  };
}
