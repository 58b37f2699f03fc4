import { joinWithAnd } from '@/utils/text';
import { COUNTED_KINDS } from './backup';
import { formatRecordCounts, type RecordCounts } from './journal';

/** What the grower sees of a valid backup before it replaces the journal. */
export interface RestoreSummary {
  createdAt: string;
  backupCounts: RecordCounts;
  currentCounts: RecordCounts;
}

/** Returns "2 plants and 5 photos", or null when every count is 0 or less. */
export function formatPositiveCounts(counts: RecordCounts): string | null {
  const kinds = COUNTED_KINDS.filter(kind => counts[kind] > 0);
  return kinds.length === 0
    ? null
    : joinWithAnd(formatRecordCounts(counts, kinds));
}

/** Returns `currentCounts` minus `backupCounts`. */
export function calculateCountDifferences({
  currentCounts,
  backupCounts,
}: RestoreSummary): RecordCounts {
  const differences = { ...currentCounts };
  for (const kind of COUNTED_KINDS) differences[kind] -= backupCounts[kind];
  return differences;
}
