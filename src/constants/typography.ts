/** One family per weight: Android falls back to the system font when given `fontWeight`. */
const FONTS = {
  regular: 'Literata-Regular',
  medium: 'Literata-Medium',
  semiBold: 'Literata-SemiBold',
  bold: 'Literata-Bold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 38, lineHeight: 48 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 29 },
  section: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  lead: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 25 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 17 },
  tab: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Text follows the system size up to 200%, and headings up to this many points. */
const MAX_FONT_SIZE = 42;

export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(2, MAX_FONT_SIZE / TEXT_VARIANTS[variant].fontSize);
}
