import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { getStageLabel, type Stage } from '@/domain/stage';
import { STAGE_TONES } from '@/theme/tokens';

export function StageBadge({ stage }: { stage: Stage }): ReactNode {
  return <Badge label={getStageLabel(stage)} tone={STAGE_TONES[stage]} />;
}
