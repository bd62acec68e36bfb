export const fontFamily = {
  heading: 'Montserrat_700Bold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

export const typography = {
  hero: { fontFamily: fontFamily.heading, fontSize: 44, lineHeight: 52 },
  display: { fontFamily: fontFamily.heading, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fontFamily.heading, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamily.heading, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fontFamily.heading, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: fontFamily.medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fontFamily.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamily.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamily.semibold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fontFamily.semibold, fontSize: 11, lineHeight: 14 },
};

/** A formatted amount with more characters takes a smaller variant, to fit at 320 points. */
export const LONG_AMOUNT_LENGTH = 11;
