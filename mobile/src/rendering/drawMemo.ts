import { Skia, type SkCanvas, type SkParagraph } from '@shopify/react-native-skia';
import type { Memo } from '../domain/entities/memo';
import type { Size } from '../domain/geometry';
import { denormalizeRect } from '../domain/pageSpace';
import { fontFamilies } from '../theme/typography';
import { layOutParagraph, type PageFonts } from './pageFonts';

/** The line height as a multiple of the font size. */
export const MEMO_LINE_HEIGHT = 1.4;

type MemoText = Pick<Memo, 'text' | 'color' | 'fontSize'>;

/** The caller disposes of the paragraph. */
export function layOutMemo({ text, color, fontSize }: MemoText, width: number, fonts: PageFonts): SkParagraph {
  const textStyle = {
    color: Skia.Color(color),
    fontFamilies: [fontFamilies.regular],
    fontSize,
    heightMultiplier: MEMO_LINE_HEIGHT,
    halfLeading: true,
  };
  return layOutParagraph(text, fonts, { width, textStyle });
}

/** Returns `memo` with the height of its wrapped text. */
export function fitMemoHeight(memo: Memo, pageSize: Size, fonts: PageFonts): Memo {
  const paragraph = layOutMemo(memo, memo.w * pageSize.width, fonts);
  const h = paragraph.getHeight() / pageSize.height;
  paragraph.dispose();
  // Text below the page would be clipped, so the memo moves up instead.
  return { ...memo, h, y: Math.max(0, Math.min(memo.y, 1 - h)) };
}

export function drawMemo(canvas: SkCanvas, memo: Memo, pageSize: Size, fonts: PageFonts): void {
  const { x, y, w } = denormalizeRect(memo, pageSize);
  const paragraph = layOutMemo(memo, w, fonts);
  paragraph.paint(canvas, x, y);
  paragraph.dispose();
}
