import { useAction } from './useAction';
import { useConfirmDiscard } from './useConfirmDiscard';

/** Returns a sheet's close handler, which confirms the discard when `isDirty`. */
export function useRequestClose(
  isDirty: boolean,
  onClose: () => void
): () => void {
  const confirmDiscard = useConfirmDiscard();
  const [requestClose] = useAction(async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  });
  return requestClose;
}
