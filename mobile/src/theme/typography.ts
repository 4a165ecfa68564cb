import playfairSemiBold from '@expo-google-fonts/playfair-display/600SemiBold/PlayfairDisplay_600SemiBold.ttf';
import pretendardBold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import pretendardRegular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import pretendardSemiBold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';
import { StyleSheet } from 'react-native';

export const fontFamilies = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
  serif: 'PlayfairDisplay-SemiBold',
} as const;

export const fontAssets = {
  [fontFamilies.regular]: pretendardRegular,
  [fontFamilies.semiBold]: pretendardSemiBold,
  [fontFamilies.bold]: pretendardBold,
  [fontFamilies.serif]: playfairSemiBold,
};

export const textStyles = StyleSheet.create({
  display: { fontFamily: fontFamilies.serif, fontSize: 30, lineHeight: 38, fontVariant: ['lining-nums'] },
  heading: { fontFamily: fontFamilies.serif, fontSize: 22, lineHeight: 30, fontVariant: ['lining-nums'] },
  title: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof textStyles;
