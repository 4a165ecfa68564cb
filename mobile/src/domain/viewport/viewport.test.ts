import { PAPER_DIMENSIONS } from '../entities/page';
import { planFling } from './fling';
import { arrangePages, resolvePageLayout } from './pageArrangement';
import { findDetailRegion, limitViewWidth } from './pageResolution';
import { findSnapViewport, INITIAL_VIEWPORT, MAX_ZOOM, moveViewport, projectFrame } from './viewport';
import { getAnchoredViewport, getCurrentRange, getVisibleRange } from './visiblePages';

const { A4, B5 } = PAPER_DIMENSIONS;
const MIXED_PAGES = [A4, B5, { width: 1190.55, height: 841.89 }, A4];
const LANDSCAPE_PANE = { width: 1194, height: 778 };
const PORTRAIT_PANE = { width: 1024, height: 1310 };
const PHONE_PANE = { width: 390, height: 740 };

const buildPages = (pageCount: number) => Array.from({ length: pageCount }, () => A4);

describe('arrangement', () => {
  test.each([
    [899, 2],
    [900, 4],
  ])('on a screen of %i dp the four-page layout has %i pages', (screenWidth, expectedLayout) => {
    expect(resolvePageLayout(4, screenWidth)).toBe(expectedLayout);
  });

  test.each([1, 2, 4] as const)('keeps the aspect ratios of mixed sizes in layout %i', (layout) => {
    const { contentFrames } = arrangePages(MIXED_PAGES, LANDSCAPE_PANE, layout);
    const expectedRatios = MIXED_PAGES.map((page) => expect.closeTo(page.width / page.height));
    expect(contentFrames.map((frame) => frame.w / frame.h)).toEqual(expectedRatios);
  });

  test.each([LANDSCAPE_PANE, PORTRAIT_PANE])('fits four whole pages into $width × $height', (paneSize) => {
    for (const { x, y, w, h } of arrangePages(MIXED_PAGES, paneSize, 4).contentFrames) {
      expect(Math.min(x, y, paneSize.width - x - w, paneSize.height - y - h)).toBeGreaterThan(0);
    }
  });

  test('displays exactly one spread on a tall phone', () => {
    const arrangement = arrangePages(buildPages(10), PHONE_PANE, 2);
    const viewport = getAnchoredViewport(arrangement, { pageIndex: 5, offsetY: 0.5 }, 1);
    expect(getVisibleRange(arrangement, viewport)).toEqual({ start: 4, end: 6 });
  });

  test('makes the last page current at the end of the document', () => {
    const arrangement = arrangePages(buildPages(10), PHONE_PANE, 1);
    const viewport = getAnchoredViewport(arrangement, { pageIndex: 9, offsetY: 0 }, 1);
    expect(getCurrentRange(arrangement, viewport).start).toBe(9);
  });

  test('positions page 5,000 at maximum zoom exactly in 32-bit floats', () => {
    const arrangement = arrangePages(buildPages(5000), LANDSCAPE_PANE, 1);
    const viewport = getAnchoredViewport(arrangement, { pageIndex: 4999, offsetY: 0 }, MAX_ZOOM);
    const frame = projectFrame(arrangement.contentFrames[4999]!, { ...viewport, y: viewport.y + 0.25 });
    expect(Math.fround(frame.y)).toBeCloseTo(arrangement.margin * MAX_ZOOM - 0.25);
  });
});

describe('movement', () => {
  const column = arrangePages(buildPages(10), LANDSCAPE_PANE, 1);
  const spreads = arrangePages(buildPages(10), LANDSCAPE_PANE, 2);
  const focus = { x: 300, y: 200 };

  test('keeps the content under a pinch in position', () => {
    expect(moveViewport(INITIAL_VIEWPORT, { from: focus, to: focus, scale: 3 }, column)).toEqual({
      x: 600,
      y: 400,
      zoom: 3,
    });
  });

  test('limits the zoom to 500%', () => {
    expect(moveViewport(INITIAL_VIEWPORT, { from: focus, to: focus, scale: 9 }, column).zoom).toBe(5);
  });

  test('snaps a zoom that is close to 100%', () => {
    expect(findSnapViewport({ x: 20, y: 500, zoom: 1.04 }, 0, column)).toMatchObject({ x: 0, zoom: 1 });
  });

  test.each([
    [0, 0],
    [9000, LANDSCAPE_PANE.height],
  ])('snaps a short drag released at %i dp per second to offset %i', (velocityY, expectedOffset) => {
    expect(findSnapViewport({ x: 0, y: 60, zoom: 1 }, velocityY, spreads)?.y).toBe(expectedOffset);
  });

  test('stops a fling at the end of the content', () => {
    expect(planFling(900, 5000, [0, 1000])?.targetOffset).toBe(1000);
  });

  test('plans no fling past the start of the content', () => {
    expect(planFling(0, -5000, [0, 1000])).toBeNull();
  });
});

describe('resolution', () => {
  test('limits a view to its pixel count', () => {
    expect(limitViewWidth(2000, { width: 100, height: 400 }, 2, 4_000_000)).toBe(500);
  });

  test('requests the visible part of a zoomed page in physical pixels', () => {
    const detail = findDetailRegion({ x: -400, y: -1000, w: 1600, h: 2000 }, 400, { width: 400, height: 500 }, 2);
    expect(detail).toEqual({ region: { x: 0.25, y: 0.5, w: 0.25, h: 0.25 }, width: 800, height: 1000 });
  });

  test('requests no detail for a page at the size of its view', () => {
    expect(findDetailRegion({ x: 0, y: 0, w: 400, h: 500 }, 400, PHONE_PANE, 2)).toBeNull();
  });
});
