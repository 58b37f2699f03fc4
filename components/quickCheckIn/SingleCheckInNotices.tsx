import type { ReactNode } from 'react';
import { SameWeekNotice } from '@/components/checkIns/SameWeekNotice';
import { Notice } from '@/components/feedback/Notice';
import { useToday } from '@/contexts/TodayContext';
import type { PlantSummary } from '@/domain/plant';
import { findExclusionReason } from '@/domain/quickCheckIn';
import { formatRecentDate } from '@/utils/isoDate';

export function SingleCheckInNotices({
  plant,
}: {
  plant: PlantSummary;
}): ReactNode {
  const today = useToday();
  const { nickname, startDate, lastCare } = plant;
  const reason = findExclusionReason(plant, 'lastCare', today);

  return (
    <>
      {reason === 'notStarted' && (
        <Notice
          message={`${nickname} starts on ${formatRecentDate(startDate, today)}, so it can’t be checked in today.`}
        />
      )}
      {reason === 'nothingToRepeat' && (
        <Notice
          tone="navy"
          message={`${nickname} has no care to repeat. Switch on what you did today.`}
        />
      )}
      {lastCare && (
        <SameWeekNotice
          startDate={startDate}
          date={today}
          otherDates={[lastCare.date]}
        />
      )}
    </>
  );
}
