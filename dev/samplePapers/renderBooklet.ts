import { buffer } from 'node:stream/consumers';
import { BODY_FONT, COLUMN_WIDTH_PT, type ContentBlock, HEADING_FONT } from './contentBlocks';
import { createPdfDocument } from './createPdfDocument';
import type { SamplePaper } from './samplePaper';

const PAGE_WIDTH_PT = 595.28;
const MARGIN_PT = 48;
const HEADER_RULE_Y_PT = 100;
const COLUMN_TOP_PT = 116;
const COLUMN_BOTTOM_PT = 785;
const COLUMN_HEIGHT_PT = COLUMN_BOTTOM_PT - COLUMN_TOP_PT;
const MIN_BLOCK_GAP_PT = 18;

interface BookletOptions {
  createBlocks(pdf: PDFKit.PDFDocument, paper: SamplePaper): ContentBlock[];
  maxBlocksPerColumn: number;
}

export interface Booklet {
  bytes: Buffer;
  /** The 1-based, inclusive pages of each paper. */
  pageRanges: { firstPage: number; lastPage: number }[];
}

function splitIntoColumns(blocks: ContentBlock[], maxBlocksPerColumn: number): ContentBlock[][] {
  const columns: ContentBlock[][] = [];
  for (const block of blocks) {
    const column = columns.at(-1);
    const hasSpace =
      column && column.length < maxBlocksPerColumn && calculateGap([...column, block]) >= MIN_BLOCK_GAP_PT;
    if (hasSpace) column.push(block);
    else columns.push([block]);
  }
  return columns;
}

/** Returns the space below each block when the column's unused height is shared evenly. */
function calculateGap(column: ContentBlock[]): number {
  return column.reduce((unusedHeight, block) => unusedHeight - block.height, COLUMN_HEIGHT_PT) / column.length;
}

function addPage(pdf: PDFKit.PDFDocument, { year, subject, language }: SamplePaper, pageNumber: number): void {
  const centered = { width: PAGE_WIDTH_PT, align: 'center' } as const;
  const caption = language === 'ko' ? `${year}학년도 갈피 샘플 문제지` : `Galpi sample paper ${year}`;
  pdf.addPage({ size: 'A4', margin: 0 });
  pdf.font(BODY_FONT, 11).text(caption, 0, 38, centered);
  pdf.font(HEADING_FONT, 24).text(subject, 0, 58, centered);
  pdf.font(BODY_FONT, 9).text(String(pageNumber), 0, COLUMN_BOTTOM_PT + 14, centered);
  pdf.lineWidth(0.8);
  pdf.moveTo(MARGIN_PT, HEADER_RULE_Y_PT).lineTo(PAGE_WIDTH_PT - MARGIN_PT, HEADER_RULE_Y_PT);
  pdf.moveTo(PAGE_WIDTH_PT / 2, HEADER_RULE_Y_PT).lineTo(PAGE_WIDTH_PT / 2, COLUMN_BOTTOM_PT);
  pdf.stroke();
}

function drawColumn(column: ContentBlock[], x: number): void {
  const gap = calculateGap(column);
  let y = COLUMN_TOP_PT;
  for (const block of column) {
    block.draw(x, y);
    y += block.height + gap;
  }
}

/** Typesets `papers` in two columns as one PDF. Each starts on a new page. */
export async function renderBooklet(
  papers: SamplePaper[],
  { createBlocks, maxBlocksPerColumn }: BookletOptions,
): Promise<Booklet> {
  const pdf = createPdfDocument();
  let pageCount = 0;
  const pageRanges = papers.map((paper) => {
    const firstPage = ++pageCount;
    // PDFKit measures text against the current page, so one must exist before the blocks do.
    addPage(pdf, paper, firstPage);
    splitIntoColumns(createBlocks(pdf, paper), maxBlocksPerColumn).forEach((column, index) => {
      const isLeftColumn = index % 2 === 0;
      if (isLeftColumn && index > 0) addPage(pdf, paper, ++pageCount);
      drawColumn(column, isLeftColumn ? MARGIN_PT : PAGE_WIDTH_PT - MARGIN_PT - COLUMN_WIDTH_PT);
    });
    return { firstPage, lastPage: pageCount };
  });
  pdf.end();
  return { bytes: await buffer(pdf), pageRanges };
}
