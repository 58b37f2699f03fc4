import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { formatNicknames } from '@/domain/nicknameList';
import type { PlantPartition } from '@/domain/quickCheckIn';

const MAX_NICKNAME_COUNT = 3;

/** Names the plants that Save leaves out, and why. */
export function BulkCheckInNotices({
  partition: { nothingToRepeat, notStarted },
}: {
  partition: PlantPartition;
}): ReactNode {
  return (
    <>
      {nothingToRepeat.length > 0 && (
        <Notice
          message={`Left out, with no care to repeat: ${formatNicknames(nothingToRepeat, MAX_NICKNAME_COUNT)}. “Same for all” includes ${nothingToRepeat.length === 1 ? 'it' : 'them'}.`}
        />
      )}
      {notStarted.length > 0 && (
        <Notice
          message={`Left out, not started yet: ${formatNicknames(notStarted, MAX_NICKNAME_COUNT)}.`}
        />
      )}
    </>
  );
}
