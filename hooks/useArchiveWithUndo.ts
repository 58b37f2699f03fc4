import { useShowToast } from '@/contexts/ToastContext';
import { formatCount } from '@/utils/numberFormat';
import { useAction } from './useAction';
import { useSetArchived } from './usePlants';

/** Returns a function that archives or unarchives plants and shows a toast with Undo. */
export function useArchiveWithUndo(): (
  plantIds: readonly string[],
  archived: boolean
) => Promise<void> {
  const showToast = useShowToast();
  const setArchived = useSetArchived();
  const [undoChange] = useAction(setArchived);

  return async (plantIds, archived) => {
    const changedIds = await setArchived(plantIds, archived);
    showToast({
      status: 'success',
      title: `${formatCount(changedIds.length, 'plant')} ${archived ? 'archived' : 'unarchived'}`,
      action: {
        label: 'Undo',
        onPress: () => undoChange(changedIds, !archived),
      },
    });
  };
}
