import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { SectionCard } from '@/components/ui/SectionCard';
import { listCultivarPlants } from '@/domain/cultivarPlants';
import { useCultivarHarvests } from '@/hooks/useHarvests';
import { usePlants } from '@/hooks/usePlants';
import { AverageHeatRow } from './AverageHeatRow';
import { CultivarPlantList } from './CultivarPlantList';

export function CultivarPlantsCard({
  cultivarId,
}: {
  cultivarId: string;
}): ReactNode {
  const plantsQuery = usePlants();
  const harvestsQuery = useCultivarHarvests(cultivarId);

  return (
    <SectionCard title="Your plants" icon="leaf-outline">
      <QueryView query={plantsQuery}>
        {plants => (
          <QueryView query={harvestsQuery}>
            {harvests => (
              <>
                <CultivarPlantList
                  plants={listCultivarPlants(plants, cultivarId)}
                  harvests={harvests}
                />
                <AverageHeatRow harvests={harvests} />
              </>
            )}
          </QueryView>
        )}
      </QueryView>
    </SectionCard>
  );
}
