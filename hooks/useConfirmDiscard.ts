import { useRequestConfirmation } from '@/contexts/ConfirmationContext';

export function useConfirmDiscard(): () => Promise<boolean> {
  const requestConfirmation = useRequestConfirmation();
  return () =>
    requestConfirmation({
      icon: 'create-outline',
      title: 'Discard changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}
