import type { IconName } from '@/components/ui/Icon';
import type { Stage } from '@/domain/stage';

export const STAGE_ICONS: Record<Stage, IconName> = {
  seed: 'egg',
  germinating: 'sunny',
  seedling: 'leaf-outline',
  vegetative: 'leaf',
  flowering: 'flower',
  fruiting: 'nutrition',
  ripening: 'flame',
  harvested: 'basket',
  dormant: 'moon',
};
