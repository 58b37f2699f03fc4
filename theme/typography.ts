import type { TextStyle } from 'react-native';

// Android ignores `fontWeight` for a loaded font, so each weight is a family.
export const FONT_FAMILY = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const TYPOGRAPHY = {
  metricLarge: {
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  pageTitle: {
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.5,
  },
  metric: {
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  dialogTitle: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  listTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 15, lineHeight: 20 },
  rowTitle: { fontFamily: FONT_FAMILY.semiBold, fontSize: 15, lineHeight: 20 },
  article: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 21 },
  bodyStrong: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 14,
    lineHeight: 20,
  },
  chip: { fontFamily: FONT_FAMILY.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 12,
    lineHeight: 17,
  },
  sectionTitle: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  label: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;
/** For text in a container that cannot grow, such as a tab or a calendar day. */
export const FIXED_LAYOUT_FONT_SCALE = 1.3;
