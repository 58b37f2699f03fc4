import type { PodColor } from '@/domain/cultivar';

export type ToneName = 'navy' | 'green' | 'amber' | 'orange' | 'red' | 'gray';

interface Tone {
  /** Readable on `tint`, on a card and on the page. */
  text: string;
  tint: string;
  /** For bars and markers, never for text. */
  solid: string;
}

interface Fill {
  main: string;
  /** Text and icons on `main`. */
  contrast: string;
}

export interface ThemeColors {
  background: { page: string; card: string; backdrop: string };
  border: { default: string; strong: string };
  text: { title: string; body: string; caption: string };
  primary: Fill;
  accent: Fill;
  danger: Fill;
  banner: Fill & { caption: string };
  tone: Record<ToneName, Tone>;
  /** Icons on a tone's `solid`, and switch and slider thumbs. */
  onSolid: string;
}

const NAVY = '#182d49';
const WHITE = '#ffffff';
const ACCENT: Fill = { main: '#e9ad14', contrast: NAVY };
const DANGER: Fill = { main: '#dc2626', contrast: WHITE };

export const LIGHT_COLORS: ThemeColors = {
  background: { page: '#f8fafc', card: WHITE, backdrop: '#0b121e80' },
  border: { default: '#e5e7eb', strong: '#cbd5e1' },
  text: { title: '#121212', body: '#374151', caption: '#6b7280' },
  primary: { main: NAVY, contrast: WHITE },
  accent: ACCENT,
  danger: DANGER,
  banner: { main: NAVY, contrast: WHITE, caption: '#c8d8e8' },
  tone: {
    navy: { text: NAVY, tint: '#e8edf3', solid: NAVY },
    green: { text: '#065f46', tint: '#d1fae5', solid: '#059669' },
    amber: { text: '#92400e', tint: '#fef3c7', solid: '#d97706' },
    orange: { text: '#9a3412', tint: '#ffedd5', solid: '#ea580c' },
    red: { text: '#b91c1c', tint: '#fee2e2', solid: '#dc2626' },
    gray: { text: '#374151', tint: '#e5e7eb', solid: '#6b7280' },
  },
  onSolid: WHITE,
};

export const DARK_COLORS: ThemeColors = {
  background: { page: '#0b121e', card: '#111925', backdrop: '#000000b3' },
  border: { default: '#263548', strong: '#44566e' },
  text: { title: '#f1f5f9', body: '#c8d8e8', caption: '#abbfcd' },
  primary: { main: '#4a9eda', contrast: '#0b121e' },
  accent: ACCENT,
  danger: DANGER,
  banner: { main: '#1a3352', contrast: WHITE, caption: '#c8d8e8' },
  tone: {
    navy: { text: '#93c5fd', tint: '#1a3352', solid: '#3b82c4' },
    green: { text: '#6ee7b7', tint: '#062a1a', solid: '#059669' },
    amber: { text: '#f0c04a', tint: '#2d2600', solid: '#d97706' },
    orange: { text: '#fdba74', tint: '#2d1a00', solid: '#ea580c' },
    red: { text: '#fca5a5', tint: '#3b1215', solid: '#dc2626' },
    gray: { text: '#c8d8e8', tint: '#263548', solid: '#6b7280' },
  },
  onSolid: WHITE,
};

/** From no heat to the hottest. */
export const HEAT_GRADIENT = [
  '#10b981',
  '#e9ad14',
  '#f97316',
  '#dc2626',
  '#7f1d1d',
] as const;

export const POD_SWATCHES: Record<PodColor, string> = {
  red: '#dc2626',
  orange: '#f97316',
  yellow: '#f5c518',
  brown: '#7c3f22',
  peach: '#f7a878',
  purple: '#7e3a8c',
  pink: '#ec7fa9',
  white: '#d9c98f',
};

export const SEEDLING_COLORS = {
  leaf: '#4caf50',
  darkLeaf: '#2e8b3d',
  vein: '#b7e4a8',
  pot: '#c2653a',
  potRim: '#d97a4c',
  soil: '#5b3a29',
} as const;

/** Returns the six-digit `hexColor` with an `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
