import { useShowToast } from '@/contexts/ToastContext';
import { useAction } from './useAction';

type Undo = () => Promise<unknown>;

/** Returns a function that shows a success toast whose Undo button runs `undo`. */
export function useShowUndoToast(): (title: string, undo: Undo) => void {
  const showToast = useShowToast();
  const [runUndo] = useAction(async (undo: Undo) => {
    await undo();
    showToast({ status: 'success', title: 'Undone' });
  });

  return (title, undo) =>
    showToast({
      status: 'success',
      title,
      action: { label: 'Undo', onPress: () => runUndo(undo) },
    });
}
