import { Skia, type SkCanvas, type SkParagraph, TextAlign } from '@shopify/react-native-skia';
import type { Point } from '../domain/geometry';
import type { TemplateShapes, TemplateText } from '../domain/templates/templateShapes';
import { fontFamilies } from '../theme/typography';
import { layOutParagraph, type PageFonts } from './pageFonts';
import { drawBox, drawWithPaint } from './paints';

export const LABEL_ELLIPSIS = '…';

/** The caller disposes of the paragraph. */
export function layOutLabel(label: TemplateText, fonts: PageFonts): { paragraph: SkParagraph; origin: Point } {
  const paragraph = layOutParagraph(label.text, fonts, {
    width: label.w,
    textStyle: { color: Skia.Color(label.color), fontFamilies: [fontFamilies.semiBold], fontSize: label.fontSize },
    paragraphStyle: {
      maxLines: 1,
      ellipsis: LABEL_ELLIPSIS,
      textAlign: label.align === 'right' ? TextAlign.Right : TextAlign.Left,
    },
  });
  return { paragraph, origin: { x: label.x, y: label.y + (label.h - paragraph.getHeight()) / 2 } };
}

function drawLabel(canvas: SkCanvas, label: TemplateText, fonts: PageFonts): void {
  const { paragraph, origin } = layOutLabel(label, fonts);
  paragraph.paint(canvas, origin.x, origin.y);
  paragraph.dispose();
}

export function drawTemplate(canvas: SkCanvas, { boxes, lines, texts }: TemplateShapes, fonts: PageFonts | null): void {
  for (const box of boxes) drawBox(canvas, box, box);
  for (const { start, end, color, width } of lines) {
    drawWithPaint({ color, strokeWidth: width }, (paint) => canvas.drawLine(start.x, start.y, end.x, end.y, paint));
  }
  if (fonts) for (const label of texts) drawLabel(canvas, label, fonts);
}
