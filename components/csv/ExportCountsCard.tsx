import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import type { RecordCounts } from '@/domain/journal';
import { useRecordCounts } from '@/hooks/useRecordCounts';
import { formatNumber, NO_VALUE } from '@/utils/numberFormat';

/** Counts the records of the plant with `plantId`, or without it all records. */
export function ExportCountsCard({
  plantId,
}: {
  plantId: string | undefined;
}): ReactNode {
  const { data: counts } = useRecordCounts(plantId);

  function formatRecordCount(recordKind: keyof RecordCounts): string {
    return counts ? formatNumber(counts[recordKind]) : NO_VALUE;
  }

  return (
    <Card>
      <FactRow
        facts={[
          { label: 'Plants', value: formatRecordCount('plants') },
          { label: 'Check-ins', value: formatRecordCount('checkIns') },
          { label: 'Harvests', value: formatRecordCount('harvests') },
          { label: 'Photos', value: formatRecordCount('photos') },
        ]}
      />
    </Card>
  );
}
