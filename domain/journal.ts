import { formatCount } from '@/utils/numberFormat';
import type { CheckIn } from './checkIn';
import type { Harvest } from './harvest';
import type { Photo } from './photo';
import type { Plant } from './plant';
import type { StageChange } from './stage';

/** Every record of a journal. Each array is in entry order. */
export interface JournalRecords {
  plants: Plant[];
  stageChanges: StageChange[];
  checkIns: CheckIn[];
  photos: Photo[];
  harvests: Harvest[];
}

export interface RecordCounts {
  plants: number;
  checkIns: number;
  harvests: number;
  photos: number;
}

const RECORD_NOUNS: Record<keyof RecordCounts, string> = {
  plants: 'plant',
  checkIns: 'check-in',
  harvests: 'harvest',
  photos: 'photo',
};

/** Returns a phrase such as "84 check-ins" for each of `kinds`. */
export function formatRecordCounts(
  counts: RecordCounts,
  kinds: readonly (keyof RecordCounts)[]
): string[] {
  return kinds.map(kind => formatCount(counts[kind], RECORD_NOUNS[kind]));
}
