import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { getStageLabel } from '@/domain/stage';
import { useStageHistory } from '@/hooks/useStages';
import { formatDate, type IsoDate } from '@/utils/isoDate';

interface LaterStageNoticeProps {
  plantId: string;
  /** The date of the stage change that a form will save. */
  date: IsoDate;
}

/** Explains why a back-dated stage change will not become the current stage. */
export function LaterStageNotice({
  plantId,
  date,
}: LaterStageNoticeProps): ReactNode {
  const latestChange = useStageHistory(plantId).data?.at(-1);
  if (!latestChange || latestChange.date <= date) return null;
  return (
    <Notice
      message={`This goes into the stage history. The plant stays at ${getStageLabel(latestChange.to)}, which it reached on ${formatDate(latestChange.date)}.`}
    />
  );
}
