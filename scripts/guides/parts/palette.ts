/** The tones of one material. The light comes from the upper left. */
export interface Palette {
  light: string;
  base: string;
  dark: string;
}

export const LEAF = { light: '#6cc05a', base: '#3d9c47', dark: '#27773a' };
export const DARK_LEAF = { light: '#46a04d', base: '#2c8040', dark: '#1f6535' };
export const YOUNG_LEAF = {
  light: '#a9dc6c',
  base: '#74bf4f',
  dark: '#4c9a3f',
};
export const UNDERSIDE = { light: '#93c484', base: '#6fab6c', dark: '#4f8c58' };
export const LIME = { light: '#e2f59a', base: '#b7de5c', dark: '#7fae35' };
export const YELLOW = { light: '#fbe777', base: '#ecc93e', dark: '#c79f22' };
export const GOLD = { light: '#ffd75e', base: '#f2b31c', dark: '#d18f0c' };
export const ORANGE = { light: '#ffab47', base: '#f97c1b', dark: '#d35a10' };
export const RED = { light: '#f9604a', base: '#dc2a26', dark: '#a81a1f' };
export const DARK_RED = { light: '#c22a2a', base: '#9c1c22', dark: '#74141b' };
export const PINK = { light: '#ffd0c2', base: '#f7a090', dark: '#d9736a' };
export const CLAY = { light: '#eb9563', base: '#d2713f', dark: '#ab532e' };
export const SOIL = { light: '#87593a', base: '#684129', dark: '#4c2e1e' };
export const BROWN = { light: '#c79455', base: '#a06c38', dark: '#764a26' };
export const STRAW = { light: '#fdeebb', base: '#f0d488', dark: '#c9a253' };
export const CREAM = { light: '#fffdf3', base: '#f9efd3', dark: '#dfcda0' };
export const PAPER = { light: '#ffffff', base: '#f3f6fa', dark: '#c9d5e3' };
export const GLASS = { light: '#f2faff', base: '#d3eafa', dark: '#9cc6e6' };
export const WATER = { light: '#9ad5fa', base: '#55aae6', dark: '#3583c4' };
export const NAVY = { light: '#5480b5', base: '#365a8a', dark: '#254168' };
export const CHARCOAL = { light: '#66707f', base: '#363c48', dark: '#1c2029' };
export const WHITE = '#ffffff';
export const VEIN = '#c4e89c';

/** From no heat to the hottest. */
export const HEAT_PALETTES = [LEAF, GOLD, ORANGE, RED, DARK_RED];
