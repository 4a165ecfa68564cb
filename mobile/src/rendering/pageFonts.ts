import {
  loadData,
  Skia,
  type SkParagraph,
  type SkParagraphStyle,
  type SkTextStyle,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { fontAssets, fontFamilies } from '../theme/typography';

export type PageFonts = SkTypefaceFontProvider;

export const PAGE_FONT_FAMILIES = [fontFamilies.regular, fontFamilies.semiBold] as const;

/** Loads the bundled typefaces of memos and template labels into Skia. */
export async function loadPageFonts(): Promise<PageFonts> {
  const fonts = Skia.TypefaceFontProvider.Make();
  for (const family of PAGE_FONT_FAMILIES) {
    const typeface = await loadData(fontAssets[family], (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
    if (!typeface) throw new Error(`failed to decode the font of family ${family}`);
    fonts.registerFont(typeface, family);
  }
  return fonts;
}

interface ParagraphOptions {
  width: number;
  textStyle: SkTextStyle;
  paragraphStyle?: SkParagraphStyle;
}

/** The caller disposes of the paragraph. */
export function layOutParagraph(
  text: string,
  fonts: PageFonts,
  { width, textStyle, paragraphStyle = {} }: ParagraphOptions,
): SkParagraph {
  const builder = Skia.ParagraphBuilder.Make(paragraphStyle, fonts);
  const paragraph = builder.pushStyle(textStyle).addText(text).build();
  // The native builder lacks the `dispose` method that its type declares.
  builder.dispose?.();
  paragraph.layout(width);
  return paragraph;
}
