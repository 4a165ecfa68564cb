import { buffer } from 'node:stream/consumers';
import { PAPER_DIMENSIONS } from '@galpi/mobile/src/domain/entities/page';
import type { Point, Rect } from '@galpi/mobile/src/domain/geometry';
import type { Ink } from '@galpi/mobile/src/domain/ink/inkPoint';
import { BODY_FONT, HEADING_FONT } from '../../samplePapers/contentBlocks';
import { createPdfDocument } from '../../samplePapers/createPdfDocument';
import type { SampleDocument, SamplePage } from '../sampleDocument';
import type { Book, BookFigure, BookSection } from './book';
import { createHandwriting, createHighlight, createUnderline, PEN_COLORS } from './inks';

const PAGE_SIZE = PAPER_DIMENSIONS.B5;
const MARGIN_PT = 50;
const TEXT_WIDTH_PT = PAGE_SIZE.width - 2 * MARGIN_PT;
const TEXT_COLOR = '#17181A';
const BODY_TOP_PT = 116;
const FONT_SIZE_PT = 14;
const LINE_HEIGHT_PT = 23;
const MARK_HEIGHT_PT = 18;
const BLOCK_GAP_PT = 12;
const FIGURE_HEIGHT_PT = 180;
const CURVE_SEGMENT_COUNT = 80;
const COVER_RING_RADII_PT = [45, 85, 125, 165, 205, 245, 285];

/** Splits a paragraph into plain and marked spans, keeping the delimiters. */
const MARKED_SPAN_PATTERN = /(==.+?==|__.+?__|\[\[.+?\]\])/;
const DELIMITER_PATTERN = /==|__|\[\[|\]\]/g;

function addPage(pdf: PDFKit.PDFDocument): void {
  pdf.addPage({ size: [PAGE_SIZE.width, PAGE_SIZE.height], margin: 0 });
}

function drawCover(pdf: PDFKit.PDFDocument, { title, coverSubtitle = '', color }: Book): void {
  addPage(pdf);
  pdf.rect(0, 0, PAGE_SIZE.width, PAGE_SIZE.height).fill(color);
  for (const radius of COVER_RING_RADII_PT) pdf.circle(385, 640, radius);
  pdf.lineWidth(2.5).strokeColor('white', 0.35).stroke();
  pdf.fillColor('white').font(HEADING_FONT, 62).text(title.replace(' ', '\n'), MARGIN_PT, 64);
  pdf.fontSize(20).moveDown().text(coverSubtitle, { width: TEXT_WIDTH_PT });
}

/** Sets `text` from `cursor`, which it advances, and returns the box of each line. */
function drawSpan(pdf: PDFKit.PDFDocument, text: string, cursor: Point): Rect[] {
  const measureWidth = (lineText: string): number => pdf.widthOfString(lineText.trimEnd());
  let line = { ...cursor, text: '' };
  const lines = [line];
  for (const word of text.split(/(?<= )/)) {
    if (line.x + measureWidth(line.text + word) > MARGIN_PT + TEXT_WIDTH_PT) {
      line = { x: MARGIN_PT, y: line.y + LINE_HEIGHT_PT, text: '' };
      lines.push(line);
    }
    line.text += word;
  }
  cursor.x = line.x + pdf.widthOfString(line.text);
  cursor.y = line.y;

  const printedLines = lines.filter(({ text: lineText }) => lineText !== '');
  for (const { x, y, text: lineText } of printedLines) {
    pdf.text(lineText, x, y + FONT_SIZE_PT, { lineBreak: false, baseline: 'alphabetic' });
  }
  return printedLines.map(({ x, y, text: lineText }) => ({ x, y, w: measureWidth(lineText), h: MARK_HEIGHT_PT }));
}

function drawFigure(pdf: PDFKit.PDFDocument, { caption, curves }: BookFigure, top: number, color: string): void {
  const plot = { left: MARGIN_PT + 44, bottom: top + 142, width: TEXT_WIDTH_PT - 140, height: 122 };
  pdf.roundedRect(MARGIN_PT, top, TEXT_WIDTH_PT, FIGURE_HEIGHT_PT, 8).fillColor(color, 0.07).fill();
  pdf.fillColor(TEXT_COLOR, 1).fontSize(10);
  pdf.text(caption, MARGIN_PT, plot.bottom + 12, { width: TEXT_WIDTH_PT, align: 'center' });
  pdf.moveTo(plot.left, plot.bottom - plot.height).lineTo(plot.left, plot.bottom);
  pdf.lineTo(plot.left + plot.width, plot.bottom).lineWidth(0.8);
  pdf.stroke(TEXT_COLOR);
  for (const [label, getValue] of Object.entries(curves)) {
    const getY = (fraction: number): number => plot.bottom - getValue(fraction) * plot.height;
    pdf.moveTo(plot.left, getY(0));
    for (let index = 1; index <= CURVE_SEGMENT_COUNT; index += 1) {
      const fraction = index / CURVE_SEGMENT_COUNT;
      pdf.lineTo(plot.left + fraction * plot.width, getY(fraction));
    }
    pdf.lineWidth(1.6).stroke(color);
    pdf.text(label, plot.left + plot.width + 8, getY(1) - 8, { lineBreak: false });
  }
}

function drawSection(pdf: PDFKit.PDFDocument, section: BookSection, color: string): SamplePage {
  const noteStyle = { color: PEN_COLORS.red, fontSize: 19 };
  const inks: Ink[] = createHandwriting(section.handwrittenNote ?? '', { x: 292, y: 88 }, noteStyle);
  const masks: Rect[] = [];
  pdf.fillColor(TEXT_COLOR).font(HEADING_FONT, 25).text(section.title, MARGIN_PT, 68);

  let top = BODY_TOP_PT;
  for (const block of section.blocks) {
    pdf.font(BODY_FONT, FONT_SIZE_PT);
    if (typeof block === 'string') {
      const cursor = { x: MARGIN_PT, y: top };
      for (const span of block.split(MARKED_SPAN_PATTERN)) {
        const lineRects = drawSpan(pdf, span.replace(DELIMITER_PATTERN, ''), cursor);
        if (span.startsWith('==')) inks.push(...lineRects.map((rect) => createHighlight(rect)));
        if (span.startsWith('__')) inks.push(...lineRects.map(createUnderline));
        if (span.startsWith('[[')) masks.push(...lineRects);
      }
      top = cursor.y + LINE_HEIGHT_PT + BLOCK_GAP_PT;
    } else {
      drawFigure(pdf, block, top, color);
      inks.push(...createHandwriting(block.handwrittenNote ?? '', { x: 270, y: top + 118 }));
      top += FIGURE_HEIGHT_PT + 1.5 * BLOCK_GAP_PT;
    }
  }
  return { inks, masks, isBookmarked: section.isBookmarked };
}

/** Typesets `book` as a PDF with an outline, and positions the student's marks on its pages. */
export async function renderBook(book: Book): Promise<Pick<SampleDocument, 'title' | 'source' | 'pages'>> {
  const pdf = createPdfDocument();
  const pages: SamplePage[] = [];
  if (book.coverSubtitle) {
    drawCover(pdf, book);
    pages.push({ inks: [] });
  }
  for (const chapter of book.chapters) {
    let chapterOutline: PDFKit.PDFOutline | undefined;
    for (const section of chapter.sections) {
      addPage(pdf);
      // An outline item points to the page that is current when it is added.
      chapterOutline ??= pdf.outline.addItem(chapter.title);
      chapterOutline.addItem(section.title);
      pdf.fillColor(book.color).font(HEADING_FONT, 10);
      pdf.text(chapter.title.toUpperCase(), MARGIN_PT, MARGIN_PT);
      pages.push(drawSection(pdf, section, book.color));
      pdf
        .fontSize(10)
        .text(String(pages.length), 0, PAGE_SIZE.height - 36, { width: PAGE_SIZE.width, align: 'center' });
    }
  }
  pdf.end();
  return { title: book.title, source: { kind: 'pdf', base64: (await buffer(pdf)).toString('base64') }, pages };
}
