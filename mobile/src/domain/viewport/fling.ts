import { clampValue } from '../geometry';
import type { ScrollRange } from './viewport';

/** The speed of a fling falls by a factor of e in this time. */
const TIME_CONSTANT_MS = 400;
const STOP_SPEED_DP_PER_SEC = 30;

export interface FlingPlan {
  targetOffset: number;
  durationMs: number;
}

/**
 * Returns where and when a fling along one axis stops, or null when it moves nothing. `velocity` is in dp of offset
 * per second. Unlike Reanimated's `withDecay`, the result does not depend on the frame rate.
 */
export function planFling(offset: number, velocity: number, range: ScrollRange): FlingPlan | null {
  'worklet';
  if (Math.abs(velocity) <= STOP_SPEED_DP_PER_SEC) return null;
  const limitDistance = (velocity * TIME_CONSTANT_MS) / 1000;
  const freeDistance = limitDistance * (1 - STOP_SPEED_DP_PER_SEC / Math.abs(velocity));
  const targetOffset = clampValue(offset + freeDistance, range[0], range[1]);
  const travelledFraction = (targetOffset - offset) / limitDistance;
  return travelledFraction > 0
    ? { targetOffset, durationMs: -TIME_CONSTANT_MS * Math.log(1 - travelledFraction) }
    : null;
}

/** Returns the fraction of its distance that a fling has covered after `timeFraction` of `durationMs`. */
export function getFlingProgress(timeFraction: number, durationMs: number): number {
  'worklet';
  return Math.expm1((-timeFraction * durationMs) / TIME_CONSTANT_MS) / Math.expm1(-durationMs / TIME_CONSTANT_MS);
}
