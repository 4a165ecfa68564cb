import type { PageViewport, PDFPageProxy } from 'pdfjs-dist';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';
import { getBoundingRect, intersectsRect, type Point, type Rect } from '../src/domain/geometry';
import type { PositionedText } from '../src/domain/pageText';
import { getPageViewport } from './pageViewport';

/** The part of the em square above the baseline. The ascents that embedded fonts declare are unreliable. */
const ASCENT_RATIO = 0.85;

type Matrix = [number, number, number, number, number, number];

function getRunRect(item: TextItem, isVertical: boolean, viewport: PageViewport): Rect {
  const [a, b, c, d, originX, originY] = item.transform as Matrix;
  const fontWidth = Math.hypot(a, b);
  const fontHeight = Math.hypot(c, d);
  const left = isVertical ? -item.width / 2 : 0;
  const top = isVertical ? 0 : fontHeight * ASCENT_RATIO;
  const right = left + item.width;
  const bottom = top - (isVertical ? item.height : fontHeight);

  function toPagePoint(advance: number, rise: number): Point {
    const [x, y] = viewport.convertToViewportPoint(
      originX + (advance * a) / fontWidth + (rise * c) / fontHeight,
      originY + (advance * b) / fontWidth + (rise * d) / fontHeight,
    );
    return { x, y };
  }

  return getBoundingRect([left, right].flatMap((advance) => [toPagePoint(advance, top), toPagePoint(advance, bottom)]));
}

/** Returns the runs of `page` that are inside its crop box and not blank. A horizontal run is one em tall. */
export async function extractPositionedText(page: PDFPageProxy): Promise<PositionedText> {
  const viewport = getPageViewport(page);
  const { width, height } = viewport;
  const { items, styles } = await page.getTextContent();
  const runs = items
    .filter((item): item is TextItem => 'str' in item && item.str.trim() !== '')
    .map((item) => ({ text: item.str, ...getRunRect(item, Boolean(styles[item.fontName]?.vertical), viewport) }))
    .filter((run) => intersectsRect(run, { x: 0, y: 0, w: width, h: height }));
  return { width, height, runs };
}
