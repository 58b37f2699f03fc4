import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HeroScreen } from '@/components/layout/HeroScreen';
import { Screen } from '@/components/layout/Screen';
import { CultivarFactsCard } from '@/components/library/CultivarFactsCard';
import { CultivarHeader } from '@/components/library/CultivarHeader';
import { CultivarPlantsCard } from '@/components/library/CultivarPlantsCard';
import { ScovilleCard } from '@/components/library/ScovilleCard';
import { SimilarCultivarsCard } from '@/components/library/SimilarCultivarsCard';
import { Button } from '@/components/ui/Button';
import { findCultivar } from '@/domain/cultivarCatalog';
import type { ScreenProps } from '@/navigation/routes';

export function CultivarDetailScreen({
  route,
  navigation,
}: ScreenProps<'CultivarDetail'>): ReactNode {
  const { cultivarId } = route.params;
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
    <HeroScreen
      title={cultivar.name}
      onBack={navigation.goBack}
      footer={
        <Button
          label="Start a plant"
          icon="add"
          onPress={() => navigation.navigate('PlantForm', { cultivarId })}
        />
      }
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
    </HeroScreen>
  );
}
