import { getDistance, type Point } from '../geometry';
import type { InkPoint } from './inkPoint';

/** The direction between samples that are closer than this is mostly sensor and rounding noise. */
const MIN_SAMPLE_SPACING_PT = 0.5;
/** Samples that are further apart than this describe the shape, and are not averaged. */
const MAX_JITTER_SPAN_PT = 2.5;
/** The largest distance between the interpolated curve and the polyline that approximates it. */
const CURVE_TOLERANCE_PT = 0.04;
/** A curve that stays this close to its chord is within the rounding error of stored points, and is not interpolated. */
const MIN_CURVE_DEVIATION_PT = 0.08;
/** The ratio of chord to path length at a turn of about 75°, beyond which the turn is a corner. */
const CORNER_CHORD_RATIO = 0.8;

/** Drops samples that are too close to their predecessor, keeping both end points and the peak pressure of a dot. */
function dropCloseSamples(points: readonly InkPoint[]): InkPoint[] {
  const samples: InkPoint[] = [];
  let previous: InkPoint | undefined;
  for (const point of points) {
    if (!previous || getDistance(previous, point) >= MIN_SAMPLE_SPACING_PT) {
      previous = point;
      samples.push(point);
    } else if (point.p > previous.p) {
      previous = { x: previous.x, y: previous.y, p: point.p };
      samples[samples.length - 1] = previous;
    }
  }
  const endPoint = points[points.length - 1];
  if (endPoint && previous && samples.length > 1) samples[samples.length - 1] = { ...endPoint, p: previous.p };
  return samples;
}

function averageJitter(samples: readonly InkPoint[]): InkPoint[] {
  let nextDistance = 0;
  return samples.map((sample, index) => {
    const next = samples[index + 1];
    if (!next) return sample;
    const previousDistance = nextDistance;
    nextDistance = getDistance(sample, next);
    const previous = samples[index - 1];
    if (!previous) return sample;
    const p = (previous.p + 2 * sample.p + next.p) / 4;
    if (previousDistance + nextDistance > MAX_JITTER_SPAN_PT) return { x: sample.x, y: sample.y, p };
    return { x: (previous.x + 2 * sample.x + next.x) / 4, y: (previous.y + 2 * sample.y + next.y) / 4, p };
  });
}

/**
 * Returns the curve's direction at the sample between `previous` and `next`, which are `pathLength` apart by way of it.
 * Its length is 1, and falls to 0 at a sharp turn, which keeps corners.
 */
function getTangent(previous: Point, next: Point, pathLength: number): Point {
  const length = Math.max(getDistance(previous, next), pathLength * CORNER_CHORD_RATIO) || 1;
  return { x: (next.x - previous.x) / length, y: (next.y - previous.y) / length };
}

/** Appends the points of the cubic Hermite curve between `start` and `end`, unless its chord is close enough. */
function appendCurve(curve: InkPoint[], start: InkPoint, startTangent: Point, end: InkPoint, endTangent: Point): void {
  const chordX = end.x - start.x;
  const chordY = end.y - start.y;
  // Each cross product is how far a tangent points away from the chord, over the chord's length.
  const startTurn = Math.abs(startTangent.x * chordY - startTangent.y * chordX);
  const endTurn = Math.abs(endTangent.x * chordY - endTangent.y * chordX);
  const deviation = (startTurn + endTurn) / 8;
  if (deviation <= MIN_CURVE_DEVIATION_PT) return;

  const length = getDistance(start, end);
  const startBendX = startTangent.x * length - chordX;
  const startBendY = startTangent.y * length - chordY;
  const endBendX = chordX - endTangent.x * length;
  const endBendY = chordY - endTangent.y * length;
  const stepCount = Math.ceil(Math.sqrt(deviation / CURVE_TOLERANCE_PT));
  for (let step = 1; step < stepCount; step++) {
    const t = step / stepCount;
    const startWeight = t * (1 - t) * (1 - t);
    const endWeight = t * t * (1 - t);
    curve.push({
      x: start.x + chordX * t + startBendX * startWeight + endBendX * endWeight,
      y: start.y + chordY * t + startBendY * startWeight + endBendY * endWeight,
      p: start.p + (end.p - start.p) * t,
    });
  }
}

/** Adds points between sparse samples, which fast writing gives because touch events arrive once a frame. */
export function interpolateCurve(samples: readonly InkPoint[]): InkPoint[] {
  const curve: InkPoint[] = [];
  let previousTangent = { x: 0, y: 0 };
  let previousDistance = 0;
  samples.forEach((sample, index) => {
    const previous = samples[index - 1] ?? sample;
    const next = samples[index + 1] ?? sample;
    const nextDistance = getDistance(sample, next);
    const tangent = getTangent(previous, next, previousDistance + nextDistance);
    appendCurve(curve, previous, previousTangent, sample, tangent);
    curve.push(sample);
    previousTangent = tangent;
    previousDistance = nextDistance;
  });
  return curve;
}

/** Returns the centre line of a stroke: a curve through its samples, without their jitter. */
export function smoothPoints(points: readonly InkPoint[]): InkPoint[] {
  return interpolateCurve(averageJitter(dropCloseSamples(points)));
}
