import type { CheckInInput } from '@/domain/checkIn';
import { formatCount } from '@/utils/numberFormat';
import { useCreateCheckIns, useDeleteCheckIns } from './useCheckIns';
import { useShowUndoToast } from './useShowUndoToast';

/** Returns a function that saves check-ins and shows a toast with Undo. */
export function useCheckInWithUndo(): (
  inputs: readonly CheckInInput[]
) => Promise<void> {
  const showUndoToast = useShowUndoToast();
  const createCheckIns = useCreateCheckIns();
  const deleteCheckIns = useDeleteCheckIns();

  return async inputs => {
    const checkIns = await createCheckIns(inputs);
    showUndoToast(`${formatCount(checkIns.length, 'plant')} checked in`, () =>
      deleteCheckIns(checkIns.map(checkIn => checkIn.id))
    );
  };
}
