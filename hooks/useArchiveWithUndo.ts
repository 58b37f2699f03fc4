import { formatCount } from '@/utils/numberFormat';
import { useSetArchived } from './usePlants';
import { useShowUndoToast } from './useShowUndoToast';

/** Returns a function that archives or unarchives plants and shows a toast with Undo. */
export function useArchiveWithUndo(): (
  plantIds: readonly string[],
  archived: boolean
) => Promise<void> {
  const showUndoToast = useShowUndoToast();
  const setArchived = useSetArchived();

  return async (plantIds, archived) => {
    const changedIds = await setArchived(plantIds, archived);
    showUndoToast(
      `${formatCount(changedIds.length, 'plant')} ${archived ? 'archived' : 'unarchived'}`,
      () => setArchived(changedIds, !archived)
    );
  };
}
