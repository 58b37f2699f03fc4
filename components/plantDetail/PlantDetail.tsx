import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCheckInRows } from '@/components/checkIns/useCheckInRows';
import { useHarvestRows } from '@/components/harvests/useHarvestRows';
import { HeroToolbar, useScrollOffset } from '@/components/layout/HeroToolbar';
import { Screen } from '@/components/layout/Screen';
import { usePhotoTab } from '@/components/photos/usePhotoTab';
import type { PlantSummary } from '@/domain/plant';
import type { PlantTabName } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';
import { PlantActionBar } from './PlantActionBar';
import { PlantHeader } from './PlantHeader';
import { PlantMenuButton } from './PlantMenuButton';
import { PlantTabs } from './PlantTabs';
import type { TabRow } from './tabRow';

interface PlantDetailProps {
  plant: PlantSummary;
  activeTab: PlantTabName;
  onTabChange: (tab: PlantTabName) => void;
  onBack: () => void;
}

function renderRow({ item: row }: { item: TabRow }): ReactElement {
  return (
    <View
      style={[styles.row, { paddingTop: row.topSpacing ?? SPACING.cardGap }]}
    >
      {row.element}
    </View>
  );
}

/** One list holds the header and the active tab, so a tab change keeps the scroll position. */
export function PlantDetail({
  plant,
  activeTab,
  onTabChange,
  onBack,
}: PlantDetailProps): ReactNode {
  const { scrollOffset, handleScroll } = useScrollOffset();
  const photoTab = usePhotoTab(plant);
  const rowsByTab: Record<PlantTabName, TabRow[]> = {
    checkIns: useCheckInRows(plant),
    photos: photoTab.rows,
    harvests: useHarvestRows(plant),
  };

  function handleAddPhotos(): void {
    onTabChange('photos');
    photoTab.addPhotos();
  }

  return (
    <Screen isEdgeToEdge>
      <HeroToolbar
        title={plant.nickname}
        scrollOffset={scrollOffset}
        onBack={onBack}
      >
        <PlantMenuButton plant={plant} />
      </HeroToolbar>
      <FlashList
        data={rowsByTab[activeTab]}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        drawDistance={250}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.listContent}
        ListHeaderComponentStyle={styles.listHeader}
        ListHeaderComponent={
          <PlantHeader plant={plant}>
            <PlantTabs
              plantId={plant.id}
              activeTab={activeTab}
              onChange={onTabChange}
            />
          </PlantHeader>
        }
      />
      <PlantActionBar plantId={plant.id} onAddPhotos={handleAddPhotos} />
      {photoTab.overlay}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingBottom: SPACING.gutter },
  // Offsets the touch padding under the tab chips.
  listHeader: { marginBottom: -SPACING.xs },
  row: { paddingHorizontal: SPACING.gutter },
});
