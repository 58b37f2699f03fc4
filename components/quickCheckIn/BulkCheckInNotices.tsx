import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import type { Plant } from '@/domain/plant';
import type { PlantPartition } from '@/domain/quickCheckIn';
import { formatNumber } from '@/utils/numberFormat';
import { joinWithAnd } from '@/utils/text';

const MAX_NICKNAME_COUNT = 3;

function formatNicknames(plants: readonly Plant[]): string {
  const nicknames = plants
    .slice(0, MAX_NICKNAME_COUNT)
    .map(plant => plant.nickname);
  const omittedCount = plants.length - nicknames.length;
  return joinWithAnd(
    omittedCount > 0
      ? [...nicknames, `${formatNumber(omittedCount)} more`]
      : nicknames
  );
}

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
          message={`Left out, with no care to repeat: ${formatNicknames(nothingToRepeat)}. “Same for all” includes ${nothingToRepeat.length === 1 ? 'it' : 'them'}.`}
        />
      )}
      {notStarted.length > 0 && (
        <Notice
          message={`Left out, not started yet: ${formatNicknames(notStarted)}.`}
        />
      )}
    </>
  );
}
