import type { SkParagraph } from '@shopify/react-native-skia';
import { encodeBase64 } from '../domain/base64';
import type { Annotations } from '../domain/documentContent';
import type { Memo } from '../domain/entities/memo';
import { isPdfPage, type Page } from '../domain/entities/page';
import type { Stroke } from '../domain/entities/stroke';
import type { InkShape, PageGraphics, TextLine } from '../domain/export/pageGraphics';
import type { Point } from '../domain/geometry';
import { denormalizeRect } from '../domain/pageSpace';
import { describeTemplate, type TemplateContent } from '../domain/templates/describeTemplate';
import type { TemplateText } from '../domain/templates/templateShapes';
import { layOutMemo } from './drawMemo';
import { isHighlight, orderStrokes } from './drawStroke';
import { LABEL_ELLIPSIS, layOutLabel } from './drawTemplate';
import { HIGHLIGHTER_OPACITY } from './inkStyle';
import type { PageFonts } from './pageFonts';

type StyledText = Pick<TextLine, 'text' | 'color' | 'fontSize' | 'fontWeight'>;

/** Returns the lines of `paragraph` that are not blank, and disposes of it. */
function extractLines(
  paragraph: SkParagraph,
  origin: Point,
  { text, color, fontSize, fontWeight }: StyledText,
): TextLine[] {
  const lines = paragraph.getLineMetrics().map(({ startIndex, endExcludingWhitespaces, left, baseline, width }) => ({
    text: text.slice(startIndex, endExcludingWhitespaces),
    x: origin.x + left,
    baselineY: origin.y + baseline,
    width,
    color,
    fontSize,
    fontWeight,
  }));
  paragraph.dispose();
  return lines.filter((line) => line.text.trim() !== '');
}

function describeMemo(memo: Memo, page: Page, fonts: PageFonts): TextLine[] {
  const rect = denormalizeRect(memo, page);
  return extractLines(layOutMemo(memo, rect.w, fonts), rect, { ...memo, fontWeight: 'regular' });
}

function describeLabel(label: TemplateText, fonts: PageFonts): TextLine[] {
  const { paragraph, origin } = layOutLabel(label, fonts);
  return extractLines(paragraph, origin, { ...label, fontWeight: 'semiBold' }).map((line) =>
    line.text === label.text.trimEnd() ? line : { ...line, text: line.text + LABEL_ELLIPSIS },
  );
}

function describeStroke(stroke: Stroke): InkShape {
  const { tool, color, width, points } = stroke;
  return {
    tool,
    color,
    width,
    encodedPoints: encodeBase64(points),
    opacity: isHighlight(stroke) ? HIGHLIGHTER_OPACITY : 1,
  };
}

/** Describes for export what `drawPage` draws. Links and masks work only in the app, and are left out. */
export function describePageGraphics(
  page: Page,
  { strokes, memos, clips }: Annotations,
  { fonts, ...templateContent }: Omit<TemplateContent, 'clips'> & { fonts: PageFonts },
): PageGraphics {
  const { boxes, lines, texts } = describeTemplate(page, { ...templateContent, clips });
  return {
    pageSize: { width: page.width, height: page.height },
    backgroundColor: isPdfPage(page) ? null : page.backgroundColor,
    boxes,
    lines,
    labelLines: texts.flatMap((label) => describeLabel(label, fonts)),
    images: clips.map((clip) => ({ ...denormalizeRect(clip, page), imagePath: clip.imagePath })),
    inkShapes: orderStrokes(strokes).map(describeStroke),
    memoLines: memos.flatMap((memo) => describeMemo(memo, page, fonts)),
  };
}
