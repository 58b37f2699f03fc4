import { useShowToast } from '@/contexts/ToastContext';
import type { CheckInInput } from '@/domain/checkIn';
import { formatCount } from '@/utils/numberFormat';
import { useAction } from './useAction';
import { useCreateCheckIns, useDeleteCheckIns } from './useCheckIns';

/** Returns a function that saves check-ins and shows a toast with Undo. */
export function useCheckInWithUndo(): (
  inputs: readonly CheckInInput[]
) => Promise<void> {
  const showToast = useShowToast();
  const createCheckIns = useCreateCheckIns();
  const [deleteCheckIns] = useAction(useDeleteCheckIns());

  return async inputs => {
    const checkIns = await createCheckIns(inputs);
    showToast({
      status: 'success',
      title: `${formatCount(checkIns.length, 'plant')} checked in`,
      action: {
        label: 'Undo',
        onPress: () => deleteCheckIns(checkIns.map(checkIn => checkIn.id)),
      },
    });
  };
}
