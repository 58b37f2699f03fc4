import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useRequestConfirmation } from '@/contexts/ConfirmationContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { CheckIn } from '@/domain/checkIn';
import { useAction } from '@/hooks/useAction';
import { useDeleteCheckIns } from '@/hooks/useCheckIns';
import { formatDate } from '@/utils/isoDate';

interface DeleteCheckInButtonProps {
  checkIn: CheckIn;
  onDeleted: () => void;
}

export function DeleteCheckInButton({
  checkIn,
  onDeleted,
}: DeleteCheckInButtonProps): ReactNode {
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();
  const deleteCheckIns = useDeleteCheckIns();

  const [confirmAndDelete] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: 'Delete this check-in?',
      message: `The check-in of ${formatDate(checkIn.date)} will be deleted for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCheckIns([checkIn.id]);
    showToast({ status: 'success', title: 'Check-in deleted' });
    onDeleted();
  });

  return (
    <IconButton
      icon="trash-outline"
      label="Delete check-in"
      variant="dangerText"
      onPress={confirmAndDelete}
    />
  );
}
