import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useShowToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import { useConfirmDelete } from '@/hooks/useConfirmDelete';
import { formatDate, type IsoDate } from '@/utils/isoDate';
import { capitalizeText } from '@/utils/text';

interface DeleteRecordButtonProps {
  recordName: 'check-in' | 'harvest';
  date: IsoDate;
  deleteRecord: () => Promise<void>;
  onDeleted: () => void;
}

export function DeleteRecordButton({
  recordName,
  date,
  deleteRecord,
  onDeleted,
}: DeleteRecordButtonProps): ReactNode {
  const showToast = useShowToast();
  const confirmDelete = useConfirmDelete(recordName);

  const [confirmAndDelete] = useAction(async () => {
    const isConfirmed = await confirmDelete(
      `The ${recordName} of ${formatDate(date)} will be deleted for good.`
    );
    if (!isConfirmed) return;
    await deleteRecord();
    showToast({
      status: 'success',
      title: `${capitalizeText(recordName)} deleted`,
    });
    onDeleted();
  });

  return (
    <IconButton
      icon="trash-outline"
      label={`Delete ${recordName}`}
      variant="dangerText"
      onPress={confirmAndDelete}
    />
  );
}
