import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { useToday } from '@/contexts/TodayContext';
import { isSamePlantWeek } from '@/domain/checkInWeek';
import { getWeekNumber } from '@/domain/plant';
import { formatRecentDate, type IsoDate } from '@/utils/isoDate';

interface SameWeekNoticeProps {
  startDate: IsoDate;
  date: IsoDate;
  /** The dates of the plant's other check-ins. */
  otherDates: readonly IsoDate[];
}

/** Renders nothing unless one of `otherDates` is in the week of `date`. */
export function SameWeekNotice({
  startDate,
  date,
  otherDates,
}: SameWeekNoticeProps): ReactNode {
  const today = useToday();
  const sameWeekDate = otherDates.find(otherDate =>
    isSamePlantWeek(startDate, date, otherDate)
  );

  if (sameWeekDate === undefined) return null;
  return (
    <Notice
      message={`Week ${getWeekNumber(startDate, date)} already has a check-in, on ${formatRecentDate(sameWeekDate, today)}. You can still save this one.`}
    />
  );
}
