import type { Stage } from '@/domain/stage';
import type { ToneName } from './colors';

export const SPACING = {
  xs: 4,
  sm: 8,
  cardGap: 10,
  md: 12,
  cardPadding: 14,
  gutter: 16,
  lg: 20,
  xl: 24,
} as const;

export const RADIUS = {
  badge: 6,
  tag: 8,
  control: 12,
  card: 16,
  dialog: 20,
  pill: 999,
} as const;

export const SHADOW = {
  card: '0px 1px 4px #0b121e0d',
  thumb: '0px 2px 8px #0b121e4d',
  floating: '0px 6px 18px #0b121e40',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const ANIMATION_DURATION_MS = 200;

export const STAGE_TONES: Record<Stage, ToneName> = {
  seed: 'navy',
  germinating: 'navy',
  seedling: 'green',
  vegetative: 'green',
  flowering: 'amber',
  fruiting: 'orange',
  ripening: 'red',
  harvested: 'navy',
  dormant: 'gray',
};
