import { ClipOp, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { shallow } from 'zustand/shallow';
import { isPdfPage } from '../domain/entities/page';
import type { Stroke } from '../domain/entities/stroke';
import type { Size } from '../domain/geometry';
import { drawAboveInk, drawBelowInk, type PageDrawing } from './drawPage';
import { drawStroke, isHighlight, orderStrokes } from './drawStroke';
import { convertToSkiaRect } from './paints';
import { recordPicture } from './recordPicture';
import { countRecordedStrokes, reconcileBatches, recordBatches, type StrokeBatch } from './strokeBatches';

/** A merge into the base picture redraws the page, so it waits for this many recent strokes and then for a pause. */
export const MIN_MERGED_STROKE_COUNT = 12;
/** This many recent strokes are merged without waiting for a pause. */
export const MAX_RECENT_STROKE_COUNT = 32;

const TIME_SLICE_MS = 6;

/**
 * `base` holds the whole page. `recent` holds the latest few pen strokes, and is displayed on another canvas, so that
 * writing never redraws the ink that is already there. `highlights` takes the highlights of a PDF page from `base`, for
 * a canvas that blends with the PDF view.
 */
export const PICTURE_LAYERS = ['highlights', 'base', 'recent'] as const;
export type PictureLayer = (typeof PICTURE_LAYERS)[number];

interface PageRecorderOptions {
  /** Receives each new picture, and disposes of it. */
  onPicture(layer: PictureLayer, picture: SkPicture): void;
  waitUntilIdle(): Promise<void>;
}

/** Keeps the pictures of one page current, recording only the strokes that changed and yielding every few ms. */
export interface PageRecorder {
  setDrawing(drawing: PageDrawing): void;
  dispose(): void;
}

function recordPagePicture({ width, height }: Size, draw: (canvas: SkCanvas) => void): SkPicture {
  const bounds = { x: 0, y: 0, w: width, h: height };
  return recordPicture(bounds, (canvas) => {
    canvas.clipRect(convertToSkiaRect(bounds), ClipOp.Intersect, false);
    draw(canvas);
  });
}

function drawBatches(canvas: SkCanvas, batches: readonly StrokeBatch[]): void {
  for (const batch of batches) if (batch.picture) canvas.drawPicture(batch.picture);
}

/** A highlight stays in `base` on a page with clips, which would otherwise cover it. */
function splitStrokesByLayer({ page, annotations }: PageDrawing): Record<'highlights' | 'base', Stroke[]> {
  const { strokes, clips } = annotations;
  if (!isPdfPage(page) || clips.length > 0) return { highlights: [], base: orderStrokes(strokes) };
  return { highlights: strokes.filter(isHighlight), base: strokes.filter((stroke) => !isHighlight(stroke)) };
}

/** Returns the pen stroke that `next` adds on top of `previous`, or null when anything else differs. */
function findAppendedStroke(previous: PageDrawing, next: PageDrawing): Stroke | null {
  const { strokes } = next.annotations;
  const lastStroke = strokes.at(-1);
  const isOtherwiseEqual =
    shallow({ ...previous, annotations: null }, { ...next, annotations: null }) &&
    shallow({ ...previous.annotations, strokes }, next.annotations) &&
    strokes.length === previous.annotations.strokes.length + 1 &&
    previous.annotations.strokes.every((stroke, index) => stroke === strokes[index]);
  return isOtherwiseEqual && lastStroke && !isHighlight(lastStroke) ? lastStroke : null;
}

export function createPageRecorder({ onPicture, waitUntilIdle }: PageRecorderOptions): PageRecorder {
  let drawing: PageDrawing | null = null;
  let batches: StrokeBatch[] = [];
  let highlightBatches: StrokeBatch[] = [];
  let recentPictures: SkPicture[] = [];
  let sliceTimer: ReturnType<typeof setTimeout> | undefined;
  let publishedStrokeCount = 0;

  function publishBase(baseDrawing: PageDrawing): void {
    if (isPdfPage(baseDrawing.page)) {
      onPicture(
        'highlights',
        recordPagePicture(baseDrawing.page, (canvas) => drawBatches(canvas, highlightBatches)),
      );
    }
    const picture = recordPagePicture(baseDrawing.page, (canvas) => {
      drawBelowInk(canvas, baseDrawing);
      drawBatches(canvas, batches);
      drawAboveInk(canvas, baseDrawing);
    });
    onPicture('base', picture);
  }

  function publishRecent(pageSize: Size): void {
    const picture = recordPagePicture(pageSize, (canvas) => {
      for (const recentPicture of recentPictures) canvas.drawPicture(recentPicture);
    });
    onPicture('recent', picture);
  }

  /** `mergedCount` is the number of recent strokes that `baseDrawing` includes. */
  function recordSlice(baseDrawing: PageDrawing, mergedCount: number): void {
    const allBatches = [...highlightBatches, ...batches];
    const isComplete = recordBatches(allBatches, baseDrawing.page, TIME_SLICE_MS);
    const strokeCount = countRecordedStrokes(allBatches);
    // Each picture redraws all the ink so far, so publishing every slice would cost quadratic time.
    if (isComplete || strokeCount > 2 * publishedStrokeCount) {
      publishedStrokeCount = strokeCount;
      publishBase(baseDrawing);
    }
    if (!isComplete) {
      sliceTimer = setTimeout(() => recordSlice(baseDrawing, mergedCount));
      return;
    }
    for (const picture of recentPictures.splice(0, mergedCount)) picture.dispose();
    if (mergedCount > 0) publishRecent(baseDrawing.page);
  }

  function recordBase(baseDrawing: PageDrawing): void {
    clearTimeout(sliceTimer);
    const strokesByLayer = splitStrokesByLayer(baseDrawing);
    highlightBatches = reconcileBatches(highlightBatches, strokesByLayer.highlights);
    batches = reconcileBatches(batches, strokesByLayer.base);
    recordSlice(baseDrawing, recentPictures.length);
  }

  async function recordRecentStroke(stroke: Stroke, strokeDrawing: PageDrawing): Promise<void> {
    const { page, annotations } = strokeDrawing;
    recentPictures.push(recordPagePicture(page, (canvas) => drawStroke(canvas, stroke, page)));
    publishRecent(page);
    // A mask covers only the ink of the base picture.
    if (recentPictures.length < MIN_MERGED_STROKE_COUNT && annotations.masks.length === 0) return;
    if (recentPictures.length < MAX_RECENT_STROKE_COUNT) await waitUntilIdle();
    if (drawing === strokeDrawing) recordBase(strokeDrawing);
  }

  return {
    setDrawing(nextDrawing) {
      const appendedStroke = drawing && findAppendedStroke(drawing, nextDrawing);
      drawing = nextDrawing;
      if (appendedStroke) void recordRecentStroke(appendedStroke, nextDrawing);
      else recordBase(nextDrawing);
    },
    dispose() {
      clearTimeout(sliceTimer);
      drawing = null;
      highlightBatches = reconcileBatches(highlightBatches, []);
      batches = reconcileBatches(batches, []);
      for (const picture of recentPictures) picture.dispose();
      recentPictures = [];
    },
  };
}
