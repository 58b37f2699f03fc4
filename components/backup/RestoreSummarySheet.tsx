import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { SheetBody } from '@/components/layout/SheetBody';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useRequestConfirmation } from '@/contexts/ConfirmationContext';
import { useToday } from '@/contexts/TodayContext';
import { formatBackupContents } from '@/domain/backup';
import { formatBackupAge } from '@/domain/backupAge';
import {
  calculateCountDifferences,
  formatPositiveCounts,
  type RestoreSummary,
} from '@/domain/restoreSummary';
import { useAction } from '@/hooks/useAction';
import { formatDate, toIsoDate } from '@/utils/isoDate';
import { joinWithDots } from '@/utils/text';
import { CountComparison } from './CountComparison';

interface RestoreSummarySheetProps {
  summary: RestoreSummary;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestoreSummarySheet({
  summary,
  onConfirm,
  onClose,
}: RestoreSummarySheetProps): ReactNode {
  const today = useToday();
  const requestConfirmation = useRequestConfirmation();
  const { createdAt, backupCounts, currentCounts } = summary;
  const currentContents = formatPositiveCounts(currentCounts);
  const surplus = formatPositiveCounts(calculateCountDifferences(summary));
  const isDestructive = currentContents !== null;

  const [confirmReplacement] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'swap-horizontal',
      title: 'Replace your journal?',
      message: isDestructive
        ? `The ${currentContents} on this phone will be replaced by the backup. This can’t be undone.`
        : 'The journal on this phone is empty, so nothing will be lost.',
      confirmLabel: 'Replace',
      isDestructive,
    });
    if (isConfirmed) onConfirm();
  });

  return (
    <BottomSheet title="Restore this backup?" onClose={onClose}>
      <SheetBody
        footer={
          <ButtonRow>
            <Button label="Cancel" variant="secondary" onPress={onClose} />
            <Button
              label="Replace all"
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={confirmReplacement}
            />
          </ButtonRow>
        }
      >
        <ListRow
          icon="archive"
          tone="green"
          title={formatBackupContents(backupCounts)}
          subtitle={joinWithDots([
            `Made ${formatDate(toIsoDate(new Date(createdAt)))}`,
            formatBackupAge(createdAt, today),
          ])}
        />
        <CountComparison summary={summary} />
        {surplus !== null && (
          <Notice
            icon="warning"
            message={`You’ll lose at least ${surplus}. To keep a copy, create a backup first.`}
          />
        )}
      </SheetBody>
    </BottomSheet>
  );
}
