import { useRequestConfirmation } from '@/contexts/ConfirmationContext';

/** `recordName` completes the title "Delete this …?". */
export function useConfirmDelete(
  recordName: string
): (message: string) => Promise<boolean> {
  const requestConfirmation = useRequestConfirmation();
  return message =>
    requestConfirmation({
      icon: 'trash-outline',
      title: `Delete this ${recordName}?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
}
