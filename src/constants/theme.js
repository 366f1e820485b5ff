export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { input: 14, button: 16, card: 20, hero: 24, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const fonts = {
  medium: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  question: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 27 },
  bodyLarge: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
};

/** Centres content and limits its width on tablets. */
export const contentColumn = { width: '100%', maxWidth: 720, alignSelf: 'center' };
