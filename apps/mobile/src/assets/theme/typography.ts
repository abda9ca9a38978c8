// Each weight is a family of its own. Adding `fontWeight` would make Android drop the font.
export const fonts = {
  regular: 'Montserrat-Regular',
  medium: 'Montserrat-Medium',
  semiBold: 'Montserrat-SemiBold',
  bold: 'Montserrat-Bold',
};

export const textStyles = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  header: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
};

export type TextVariant = keyof typeof textStyles;

/** Text in a cell that cannot widen (a day of the grid, a tab) grows no further than this. */
export const TIGHT_FONT_SCALE = 1.2;
