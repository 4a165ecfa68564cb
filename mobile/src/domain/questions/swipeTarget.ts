import { containsPoint, getDistance, type Point } from '../geometry';
import type { DetectedQuestion, QuestionRegion } from './detectedQuestion';

/** In 0–1 page coordinates: about half a line of text. */
const SAMPLE_SPACING = 0.005;

export type SwipeTarget =
  { kind: 'question'; question: DetectedQuestion } | { kind: 'passage'; regions: QuestionRegion[] };

/** Returns evenly spaced points along the path, so that the speed of the pen does not affect the result. */
function samplePath(points: readonly Point[]): Point[] {
  const samples = points.slice(0, 1);
  for (const point of points) {
    let sample = samples.at(-1) ?? point;
    while (getDistance(sample, point) >= SAMPLE_SPACING) {
      const fraction = SAMPLE_SPACING / getDistance(sample, point);
      sample = { x: sample.x + (point.x - sample.x) * fraction, y: sample.y + (point.y - sample.y) * fraction };
      samples.push(sample);
    }
  }
  return samples;
}

/** Returns the question or passage that holds the longest part of the swipe, or null when it touches none. */
export function findSwipeTarget(
  questions: readonly DetectedQuestion[],
  pageIndex: number,
  swipePoints: readonly Point[],
): SwipeTarget | null {
  const samples = samplePath(swipePoints);
  function countSamples(regions: readonly QuestionRegion[]): number {
    const pageRegions = regions.filter((region) => region.pageIndex === pageIndex);
    return pageRegions.flatMap((region) => samples.filter((sample) => containsPoint(region, sample))).length;
  }

  let target: SwipeTarget | null = null;
  let highestCount = 0;
  for (const question of questions) {
    for (const regions of [question.regions, question.passageRegions]) {
      const sampleCount = countSamples(regions);
      if (sampleCount <= highestCount) continue;
      highestCount = sampleCount;
      target = regions === question.regions ? { kind: 'question', question } : { kind: 'passage', regions };
    }
  }
  return target;
}
