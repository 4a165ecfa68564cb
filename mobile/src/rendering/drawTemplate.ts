import { Skia, type SkCanvas, TextAlign } from '@shopify/react-native-skia';
import type { TemplateShapes, TemplateText } from '../domain/templates/templateShapes';
import { fontFamilies } from '../theme/typography';
import { layOutParagraph, type PageFonts } from './pageFonts';
import { drawBox, drawWithPaint } from './paints';

function drawLabel(canvas: SkCanvas, label: TemplateText, fonts: PageFonts): void {
  const paragraph = layOutParagraph(label.text, fonts, {
    width: label.w,
    textStyle: { color: Skia.Color(label.color), fontFamilies: [fontFamilies.semiBold], fontSize: label.fontSize },
    paragraphStyle: {
      maxLines: 1,
      ellipsis: '…',
      textAlign: label.align === 'right' ? TextAlign.Right : TextAlign.Left,
    },
  });
  paragraph.paint(canvas, label.x, label.y + (label.h - paragraph.getHeight()) / 2);
  paragraph.dispose();
}

export function drawTemplate(canvas: SkCanvas, { boxes, lines, texts }: TemplateShapes, fonts: PageFonts | null): void {
  for (const box of boxes) drawBox(canvas, box, box);
  for (const { start, end, color, width } of lines) {
    drawWithPaint({ color, strokeWidth: width }, (paint) => canvas.drawLine(start.x, start.y, end.x, end.y, paint));
  }
  if (fonts) for (const label of texts) drawLabel(canvas, label, fonts);
}
