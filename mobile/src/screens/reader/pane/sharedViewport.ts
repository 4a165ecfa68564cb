import {
  cancelAnimation,
  Easing,
  makeMutable,
  ReduceMotion,
  type SharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Point, Rect } from '../../../domain/geometry';
import { getFlingProgress, planFling } from '../../../domain/viewport/fling';
import type { ScrollBounds } from '../../../domain/viewport/pageArrangement';
import {
  findSnapViewport,
  getScrollRanges,
  moveViewport,
  projectFrame,
  type ScrollRange,
  type Viewport,
  type ViewportMove,
} from '../../../domain/viewport/viewport';
import { TRANSITION_DURATION_MS } from '../../../theme/tokens';

const SNAP_ANIMATION = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** The viewport as shared values, which gestures change and views follow on the UI thread. */
export interface SharedViewport {
  x: SharedValue<number>;
  y: SharedValue<number>;
  zoom: SharedValue<number>;
  /** When the current fling has visibly stopped, on the clock of `performance.now`. */
  flingEndTime: SharedValue<number>;
  bounds: SharedValue<ScrollBounds>;
  /** The content frames of the mounted pages, by page id. */
  contentFrames: SharedValue<Record<string, Rect>>;
  /** Counts the jumps that the JavaScript thread has requested, so that it can discard reports from before one. */
  revision: SharedValue<number>;
}

export function createSharedViewport(): SharedViewport {
  const bounds: ScrollBounds = { paneSize: { width: 0, height: 0 }, contentHeight: 0, minZoom: 1, pagesPerSpread: 1 };
  return {
    x: makeMutable(0),
    y: makeMutable(0),
    zoom: makeMutable(1),
    flingEndTime: makeMutable(0),
    bounds: makeMutable(bounds),
    contentFrames: makeMutable({}),
    revision: makeMutable(0),
  };
}

export function readViewport(shared: SharedViewport): Viewport {
  'worklet';
  return { x: shared.x.get(), y: shared.y.get(), zoom: shared.zoom.get() };
}

export function writeViewport(shared: SharedViewport, { x, y, zoom }: Viewport): void {
  'worklet';
  shared.x.set(x);
  shared.y.set(y);
  shared.zoom.set(zoom);
}

export function applyViewportMove(shared: SharedViewport, move: ViewportMove): void {
  'worklet';
  writeViewport(shared, moveViewport(readViewport(shared), move, shared.bounds.get()));
}

/** Returns the rectangle of a mounted page in the pane, or null for any other page. */
export function readPageFrame(shared: SharedViewport, pageId: string): Rect | null {
  'worklet';
  const contentFrame = shared.contentFrames.get()[pageId];
  return contentFrame ? projectFrame(contentFrame, readViewport(shared)) : null;
}

export function stopScrolling(shared: SharedViewport): void {
  'worklet';
  cancelAnimation(shared.x);
  cancelAnimation(shared.y);
  cancelAnimation(shared.zoom);
  shared.flingEndTime.set(0);
}

function flingAxis(shared: SharedViewport, offset: SharedValue<number>, velocity: number, range: ScrollRange): void {
  'worklet';
  const plan = planFling(offset.get(), velocity, range);
  if (!plan) return;
  const { targetOffset, durationMs } = plan;
  function getProgress(timeFraction: number): number {
    'worklet';
    return getFlingProgress(timeFraction, durationMs);
  }
  // The system's own scroll views keep their inertia under reduced motion.
  offset.set(withTiming(targetOffset, { duration: durationMs, easing: getProgress, reduceMotion: ReduceMotion.Never }));
  shared.flingEndTime.set(Math.max(shared.flingEndTime.get(), performance.now() + durationMs));
}

/** Continues a drag that ended at `velocity`, in dp per second. */
export function startFling(shared: SharedViewport, velocity: Point): void {
  'worklet';
  const bounds = shared.bounds.get();
  const viewport = readViewport(shared);
  const snapViewport = findSnapViewport(viewport, -velocity.y, bounds);
  if (snapViewport) {
    shared.x.set(withTiming(snapViewport.x, SNAP_ANIMATION));
    shared.y.set(withTiming(snapViewport.y, SNAP_ANIMATION));
    shared.zoom.set(withTiming(snapViewport.zoom, SNAP_ANIMATION));
    return;
  }
  const ranges = getScrollRanges(viewport.zoom, bounds);
  flingAxis(shared, shared.x, -velocity.x, ranges.x);
  flingAxis(shared, shared.y, -velocity.y, ranges.y);
}
