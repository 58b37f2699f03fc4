import type { ReactNode } from 'react';
import { MenuSheet } from '@/components/layout/MenuSheet';
import { getStageLabel, STAGES, type Stage } from '@/domain/stage';
import { STAGE_TONES } from '@/theme/tokens';
import { STAGE_ICONS } from './stageIcons';

const STAGE_DESCRIPTIONS: Record<Stage, string> = {
  seed: 'Sown, nothing showing yet',
  germinating: 'A root or shoot is breaking through',
  seedling: 'Seed leaves and first true leaves',
  vegetative: 'Growing leaves and branches',
  flowering: 'Flowers are opening',
  fruiting: 'Pods have set and are swelling',
  ripening: 'Pods are changing colour',
  harvested: 'The crop is in',
  dormant: 'Resting or overwintering',
};

interface StageSheetProps {
  subtitle?: string;
  value: Stage | null;
  onSelect: (stage: Stage) => void;
  onClose: () => void;
}

export function StageSheet({
  subtitle,
  value,
  onSelect,
  onClose,
}: StageSheetProps): ReactNode {
  const items = STAGES.map(stage => ({
    title: getStageLabel(stage),
    subtitle: STAGE_DESCRIPTIONS[stage],
    icon: STAGE_ICONS[stage],
    tone: STAGE_TONES[stage],
    isSelected: stage === value,
    onPress: () => onSelect(stage),
  }));
  return (
    <MenuSheet
      title="Choose a stage"
      subtitle={subtitle}
      items={items}
      onClose={onClose}
    />
  );
}
