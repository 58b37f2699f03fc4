import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { PlantSummary } from '@/domain/plant';
import type { PlantService } from '@/services/plant.service';
import { PLANT_LIST_KEY, useJournalMutation } from './useJournalMutation';

export function usePlants(): UseQueryResult<PlantSummary[]> {
  const { plants } = useServices();
  return useQuery({
    queryKey: [PLANT_LIST_KEY],
    queryFn: () => plants.listPlants(),
  });
}

export function usePlant(plantId: string): UseQueryResult<PlantSummary> {
  const { plants } = useServices();
  return useQuery({
    queryKey: ['plant', plantId],
    queryFn: () => plants.getPlant(plantId),
  });
}

export function useCreatePlants(): PlantService['createPlants'] {
  const { plants } = useServices();
  return useJournalMutation(plants.createPlants.bind(plants));
}

export function useUpdatePlant(): PlantService['updatePlant'] {
  const { plants } = useServices();
  return useJournalMutation(plants.updatePlant.bind(plants));
}

export function useChangeLocation(): PlantService['changeLocation'] {
  const { plants } = useServices();
  return useJournalMutation(plants.changeLocation.bind(plants));
}

export function useSetArchived(): PlantService['setArchived'] {
  const { plants } = useServices();
  return useJournalMutation(plants.setArchived.bind(plants));
}

export function useDeletePlant(): PlantService['deletePlant'] {
  const { plants } = useServices();
  return useJournalMutation(plants.deletePlant.bind(plants));
}
