import { getDistance, type Point } from '../geometry';
import type { PointerAction, PointerSample } from './pointerTypes';

/** A pointer that stays this close to where it landed is a tap or a resting palm, and scrolls nothing. */
export const TOUCH_SLOP_DP = 12;
export const MAX_TAP_DURATION_MS = 500;

const VELOCITY_WINDOW_MS = 100;
const MIN_FLING_SPEED_DP_PER_SEC = 60;
const MIN_PINCH_SPAN_DP = 1;

interface TrackedPointer {
  downSample: PointerSample;
  lastSample: PointerSample;
}

/** A scroll, pinch or tap by one or two pointers. */
export interface NavigationGesture {
  type: 'navigation';
  pointers: TrackedPointer[];
  startTime: number;
  /** How many pointers have landed during the gesture. */
  downCount: number;
  hasMoved: boolean;
  canBeTap: boolean;
  /** The latest positions of a single dragging pointer. */
  recentSamples: PointerSample[];
}

export interface NavigationResult {
  gesture: NavigationGesture | null;
  actions: PointerAction[];
}

export function beginNavigation(sample: PointerSample, canBeTap: boolean): NavigationGesture {
  'worklet';
  return {
    type: 'navigation',
    pointers: [{ downSample: sample, lastSample: sample }],
    startTime: sample.timestamp,
    downCount: 1,
    hasMoved: false,
    canBeTap,
    recentSamples: [],
  };
}

/** A third pointer only rules out a tap. */
export function addPointer(gesture: NavigationGesture, sample: PointerSample): NavigationGesture {
  'worklet';
  const pointers = [...gesture.pointers, { downSample: sample, lastSample: sample }].slice(0, 2);
  return { ...gesture, pointers, downCount: gesture.downCount + 1, recentSamples: [] };
}

function getRecentSamples({ recentSamples }: NavigationGesture, timestamp: number): PointerSample[] {
  'worklet';
  return recentSamples.filter((sample) => timestamp - sample.timestamp <= VELOCITY_WINDOW_MS);
}

function calculateVelocity(samples: PointerSample[]): Point {
  'worklet';
  const first = samples[0];
  const last = samples[samples.length - 1];
  if (!first || !last || first.timestamp === last.timestamp) return { x: 0, y: 0 };
  const durationSec = (last.timestamp - first.timestamp) / 1000;
  if (getDistance(first, last) / durationSec < MIN_FLING_SPEED_DP_PER_SEC) return { x: 0, y: 0 };
  return { x: (last.x - first.x) / durationSec, y: (last.y - first.y) / durationSec };
}

function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function getSpan(first: Point, second: Point): number {
  'worklet';
  return Math.max(getDistance(first, second), MIN_PINCH_SPAN_DP);
}

function movePointer(gesture: NavigationGesture, pointer: TrackedPointer, sample: PointerSample): NavigationResult {
  'worklet';
  const { downSample, lastSample } = pointer;
  const otherSample = gesture.pointers.find((other) => other !== pointer)?.lastSample;
  const hasMoved = gesture.hasMoved || getDistance(downSample, sample) > TOUCH_SLOP_DP;
  const move = otherSample
    ? {
        from: getMidpoint(lastSample, otherSample),
        to: getMidpoint(sample, otherSample),
        scale: getSpan(sample, otherSample) / getSpan(lastSample, otherSample),
      }
    : { from: lastSample, to: sample, scale: 1 };
  return {
    gesture: {
      ...gesture,
      hasMoved,
      pointers: gesture.pointers.map((other) => (other === pointer ? { downSample, lastSample: sample } : other)),
      recentSamples: gesture.downCount === 1 ? [...getRecentSamples(gesture, sample.timestamp), sample] : [],
    },
    actions: hasMoved ? [{ type: 'moveViewport', move }] : [],
  };
}

function removePointer(gesture: NavigationGesture, pointer: TrackedPointer, sample: PointerSample): NavigationResult {
  'worklet';
  const isLifted = sample.phase === 'up';
  const canBeTap = gesture.canBeTap && isLifted;
  const pointers = gesture.pointers.filter((other) => other !== pointer);
  if (pointers.length > 0) return { gesture: { ...gesture, pointers, canBeTap }, actions: [] };

  const flingSamples = isLifted && gesture.hasMoved ? getRecentSamples(gesture, sample.timestamp) : [];
  const actions: PointerAction[] = [{ type: 'releaseViewport', velocity: calculateVelocity(flingSamples) }];
  const isTap = canBeTap && !gesture.hasMoved && sample.timestamp - gesture.startTime <= MAX_TAP_DURATION_MS;
  if (isTap && gesture.downCount === 1) actions.push({ type: 'tap', sample });
  if (isTap && gesture.downCount === 2) actions.push({ type: 'twoFingerTap' });
  return { gesture: null, actions };
}

/** Handles a move, up or cancel event. An event of a pointer that is not part of the gesture changes nothing. */
export function continueNavigation(gesture: NavigationGesture, sample: PointerSample): NavigationResult {
  'worklet';
  const pointer = gesture.pointers.find(({ downSample }) => downSample.id === sample.id);
  if (!pointer) return { gesture, actions: [] };
  return sample.phase === 'move' ? movePointer(gesture, pointer, sample) : removePointer(gesture, pointer, sample);
}
