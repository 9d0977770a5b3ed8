export const fontFamilies = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
};

export const fontAssets = {
  [fontFamilies.regular]: require('../assets/fonts/Figtree-Regular.ttf'),
  [fontFamilies.medium]: require('../assets/fonts/Figtree-Medium.ttf'),
  [fontFamilies.semiBold]: require('../assets/fonts/Figtree-SemiBold.ttf'),
  [fontFamilies.bold]: require('../assets/fonts/Figtree-Bold.ttf'),
  [fontFamilies.extraBold]: require('../assets/fonts/Figtree-ExtraBold.ttf'),
};

export const typography = {
  display: { fontSize: 34, lineHeight: 42, fontFamily: fontFamilies.extraBold },
  headline: { fontSize: 28, lineHeight: 36, fontFamily: fontFamilies.extraBold },
  title: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.bold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.bold },
  strong: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.bold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.semiBold },
  detail: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.bold },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium },
};

/** Upper limits of the system's text scaling. `compact` is for text in fixed-width columns. */
export const fontScaleLimits = { standard: 2, compact: 1.3 };
