import type { Block, Column, PageLayout } from './pageLayout';
import { isPageNumber, parsePassageRange } from './textPatterns';

/** Shares of the page height, measured from the nearer edge. */
const MARGIN_HEIGHT_RATIO = 0.15;
const PAGE_NUMBER_MARGIN_HEIGHT_RATIO = 0.1;
const SCANNER_MARK_HEIGHT_RATIO = 0.025;
const TITLE_AREA_HEIGHT_RATIO = 0.3;
/** Odd and even pages often have different headers. */
const NEIGHBOUR_OFFSETS = [-2, -1, 1, 2];
const POSITION_TOLERANCE_EM = 0.3;
const MIN_BODY_GAP_EM = 0.8;
const MAX_RULE_HEIGHT_EM = 0.35;

export function isHorizontalRule(block: Block, em: number): boolean {
  return block.h <= MAX_RULE_HEIGHT_EM * em && block.text === '';
}

function isWithinMargin(block: Block, page: PageLayout, marginHeight: number): boolean {
  return block.y + block.h <= marginHeight * page.height || block.y >= (1 - marginHeight) * page.height;
}

function isQuestionContent(block: Block): boolean {
  const hasPunctuatedLabel = block.label !== null && block.label.style !== 'bare';
  return hasPunctuatedLabel || (block.lastChoice > 0 && block.text !== '') || parsePassageRange(block.text) !== null;
}

/** Without text, the first lines of two pages look alike. They differ from a header in how and where they start. */
function isScannedBodyLine(block: Block, { kind, blocks }: Column, em: number): boolean {
  const isAtLeftEdge = blocks.every((other) => block.x - other.x < 3 * em);
  return kind === 'ruled' || (kind === 'plain' && isAtLeftEdge && block.tokenShape !== 'other');
}

function isCenteredFooter(block: Block, { width, height, em }: PageLayout): boolean {
  const isCentered = Math.abs(block.x + block.w / 2 - width / 2) < 2 * em && block.w < 0.65 * width;
  return isCentered && block.y >= (1 - PAGE_NUMBER_MARGIN_HEIGHT_RATIO) * height;
}

/** Drops the page number and the order of the words, which mirrored pages reverse. */
function getTextSignature(block: Block): string {
  return [...block.text.replace(/[\d\s]/g, '')].sort().join('');
}

function isRepetition(block: Block, other: Block, em: number): boolean {
  const tolerance = POSITION_TOLERANCE_EM * em;
  if (Math.abs(block.y - other.y) > tolerance || Math.abs(block.h - other.h) > tolerance) return false;
  if (block.text !== '') return getTextSignature(block) === getTextSignature(other);
  return other.text === '' && Math.abs(block.x - other.x) <= 2 * tolerance && Math.abs(block.w - other.w) <= em;
}

/** Returns how many of `blocks`, which are ordered from the edge of the page, are a header or a footer. */
function countMarginBlocks(
  blocks: readonly Block[],
  page: PageLayout,
  isMarginBlock: (block: Block) => boolean,
): number {
  const { em } = page;
  let count = 0;
  for (const [index, block] of blocks.entries()) {
    if (!isMarginBlock(block)) break;
    const next = blocks[index + 1];
    const gap = next ? Math.max(next.y - block.y - block.h, block.y - next.y - next.h) : Infinity;
    const isBoxed = block.h > 1.6 * em;
    // Bare digits that touch the body are an exponent or a denominator, not a page number.
    const isOuterText = /[^\d\s]/.test(block.text) && isWithinMargin(block, page, PAGE_NUMBER_MARGIN_HEIGHT_RATIO);
    if (gap >= MIN_BODY_GAP_EM * em || isHorizontalRule(block, em) || isBoxed || isOuterText) count = index + 1;
  }
  return count;
}

function isTitleOrFooterArea({ kind, blocks }: Column, page: PageLayout): boolean {
  return (
    kind === 'spanning' &&
    blocks.every((block) => isWithinMargin(block, page, TITLE_AREA_HEIGHT_RATIO) && !isQuestionContent(block))
  );
}

/** Returns `pages` without titles above the columns, running headers, footers and page numbers. */
export function removeHeadersAndFooters(pages: readonly PageLayout[]): PageLayout[] {
  const marginBlocks = pages.map((page) =>
    page.columns.flatMap(({ blocks }) => blocks.filter((block) => isWithinMargin(block, page, MARGIN_HEIGHT_RATIO))),
  );
  return pages.map((page, pageIndex) => {
    function isRepeatedAt(block: Block, offset: number): boolean {
      return (marginBlocks[pageIndex + offset] ?? []).some(
        (other) =>
          isRepetition(block, other, page.em) &&
          // A leading number that does not advance with the page is a question number.
          (!block.label || !other.label || [0, offset].includes(other.label.value - block.label.value)),
      );
    }

    function isMarginBlock(block: Block, column: Column): boolean {
      if (!isWithinMargin(block, page, MARGIN_HEIGHT_RATIO) || isQuestionContent(block)) return false;
      if (block.text === '' && isWithinMargin(block, page, SCANNER_MARK_HEIGHT_RATIO)) return true;
      if (block.text === '' && isScannedBodyLine(block, column, page.em)) return false;
      if (block.text === '' && isCenteredFooter(block, page)) return true;
      if (isPageNumber(block.text) && isWithinMargin(block, page, PAGE_NUMBER_MARGIN_HEIGHT_RATIO)) return true;
      return NEIGHBOUR_OFFSETS.some((offset) => isRepeatedAt(block, offset));
    }

    const columns = page.columns
      .filter((column) => !isTitleOrFooterArea(column, page))
      .map((column) => {
        const headerCount = countMarginBlocks(column.blocks, page, (block) => isMarginBlock(block, column));
        const footerCount = countMarginBlocks([...column.blocks].reverse(), page, (block) =>
          isMarginBlock(block, column),
        );
        return { ...column, blocks: column.blocks.slice(headerCount, column.blocks.length - footerCount) };
      });
    return { ...page, columns };
  });
}
