import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HeroToolbar, useScrollOffset } from '@/components/layout/HeroToolbar';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { CultivarFactsCard } from '@/components/library/CultivarFactsCard';
import { CultivarHeader } from '@/components/library/CultivarHeader';
import { CultivarPlantsCard } from '@/components/library/CultivarPlantsCard';
import { ScovilleCard } from '@/components/library/ScovilleCard';
import { SimilarCultivarsCard } from '@/components/library/SimilarCultivarsCard';
import { Button } from '@/components/ui/Button';
import { findCultivar } from '@/domain/cultivarCatalog';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';

export function CultivarDetailScreen({
  route,
  navigation,
}: ScreenProps<'CultivarDetail'>): ReactNode {
  const { cultivarId } = route.params;
  const { scrollOffset, handleScroll } = useScrollOffset();
  const cultivar = findCultivar(cultivarId);

  if (!cultivar) {
    return (
      <Screen>
        <EmptyState
          icon="help"
          title="Not in the Library"
          message="This version of Ristra doesn’t have that cultivar."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen isEdgeToEdge>
      <HeroToolbar
        title={cultivar.name}
        scrollOffset={scrollOffset}
        onBack={navigation.goBack}
      />
      <ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      >
        <CultivarHeader cultivar={cultivar}>
          <ScovilleCard range={cultivar} />
          <CultivarFactsCard cultivar={cultivar} />
          <CultivarPlantsCard cultivarId={cultivarId} />
          <SimilarCultivarsCard
            cultivar={cultivar}
            onSelect={selectedId =>
              navigation.push('CultivarDetail', { cultivarId: selectedId })
            }
          />
        </CultivarHeader>
      </ScrollView>
      <ScreenFooter>
        <Button
          label="Start a plant"
          icon="add"
          onPress={() => navigation.navigate('PlantForm', { cultivarId })}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.gutter },
});
