import {
  useIsFocused,
  useNavigation,
  useScrollToTop,
} from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import type { GetDueStatus } from '@/domain/dueStatus';
import type { PlantSummary } from '@/domain/plant';
import { SPACING } from '@/theme/tokens';
import { ADD_BUTTON_SIZE } from './AddPlantButton';
import { PlantCard } from './PlantCard';

interface PlantCardListProps {
  plants: readonly PlantSummary[];
  /** The list scrolls once to the first of these, when its screen has focus. */
  addedIds: readonly string[];
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  getDueStatus: GetDueStatus;
  header: ReactElement;
  emptyState: ReactElement;
  onToggle: (plantId: string) => void;
  onCheckIn: (plants: readonly PlantSummary[]) => void;
}

/** The cards are memoized, so `onToggle` and `onCheckIn` must be stable. */
export function PlantCardList({
  plants,
  addedIds,
  selectedIds,
  getDueStatus,
  header,
  emptyState,
  onToggle,
  onCheckIn,
}: PlantCardListProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<PlantSummary>>(null);
  const revealedIdsRef = useRef(addedIds);
  useScrollToTop(listRef);

  useEffect(() => {
    if (!isFocused || revealedIdsRef.current === addedIds) return;
    revealedIdsRef.current = addedIds;
    const index = plants.findIndex(plant => addedIds.includes(plant.id));
    if (index > 0)
      listRef.current?.scrollToIndex({
        index,
        viewPosition: 0.3,
        animated: false,
      });
    else listRef.current?.scrollToTop();
  }, [isFocused, addedIds, plants]);

  const openPlant = useCallback(
    (plantId: string) => navigation.navigate('PlantDetail', { plantId }),
    [navigation]
  );

  return (
    <FlashList
      ref={listRef}
      data={plants}
      keyExtractor={plant => plant.id}
      renderItem={({ item: plant }) => (
        <PlantCard
          plant={plant}
          dueStatus={getDueStatus(plant)}
          isSelected={selectedIds?.has(plant.id)}
          onOpen={openPlant}
          onToggle={onToggle}
          onCheckIn={onCheckIn}
        />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: 6,
  },
  // Lets the last card scroll clear of the floating button or toolbar.
  content: { paddingBottom: ADD_BUTTON_SIZE + SPACING.xl },
});
