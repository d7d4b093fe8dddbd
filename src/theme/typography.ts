import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export const fontAssets = {
  [fontFamilies.regular]: require('../../assets/fonts/Figtree-Regular.ttf'),
  [fontFamilies.semiBold]: require('../../assets/fonts/Figtree-SemiBold.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/Figtree-Bold.ttf'),
};

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 56, lineHeight: 64 },
  displaySmall: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 21, lineHeight: 26 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 21 },
  control: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  tag: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 17 },
  tab: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
