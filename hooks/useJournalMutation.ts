import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { PlantSummary } from '@/domain/plant';

export const PLANT_LIST_KEY = 'plants';

/**
 * Wraps `write` so that it settles after every mounted query is current. When
 * `getPlantIds` names one plant, the plant list rereads only that plant, so the
 * write's duration does not depend on the journal's size.
 */
export function useJournalMutation<Arguments extends unknown[], Result>(
  write: (...writeArguments: Arguments) => Promise<Result>,
  getPlantIds?: (firstArgument: Arguments[0]) => readonly string[]
): (...writeArguments: Arguments) => Promise<Result> {
  const queryClient = useQueryClient();
  const { plants } = useServices();

  async function refreshPlant(plantId: string): Promise<void> {
    const plant = await plants.getPlant(plantId);
    queryClient.setQueryData<PlantSummary[]>([PLANT_LIST_KEY], list =>
      list?.map(other => (other.id === plantId ? plant : other))
    );
    await queryClient.invalidateQueries({
      predicate: query => query.queryKey[0] !== PLANT_LIST_KEY,
    });
  }

  function refreshQueries(plantIds: readonly string[] = []): Promise<void> {
    const [plantId] = plantIds;
    if (plantId === undefined || plantIds.length > 1)
      return queryClient.invalidateQueries();
    // A failed read must not report a committed write as failed.
    return refreshPlant(plantId).catch(() => queryClient.invalidateQueries());
  }

  return (...writeArguments) =>
    write(...writeArguments).finally(() =>
      refreshQueries(getPlantIds?.(writeArguments[0]))
    );
}
