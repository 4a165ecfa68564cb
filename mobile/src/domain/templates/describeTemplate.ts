import type { Clip } from '../entities/clip';
import type { Point, Size } from '../geometry';
import { describeErrorNoteSlot } from './describeErrorNoteSlot';
import { findSlotClip, getSlotFrames, type TemplatePage } from './errorNoteLayout';
import type { TemplateLabels, TemplateLine, TemplateShapes } from './templateShapes';

const POINTS_PER_MM = 72 / 25.4;
export const RULE_SPACING_PT = 8 * POINTS_PER_MM;
const RULE_MARGIN_PT = 36;
export const GRID_SPACING_PT = 5 * POINTS_PER_MM;
const LINE_COLOR = '#D3D6DB';
const LINE_WIDTH_PT = 0.5;

/** What an error-note page prints besides its rules. */
export interface TemplateContent {
  labels: TemplateLabels;
  /** The page's clips, which give each filled slot its source label and arrangement. */
  clips?: readonly Clip[];
  /** The number of reviews of each question, by the id of its first clip. */
  reviewCounts?: ReadonlyMap<string, number>;
}

function createLine(start: Point, end: Point): TemplateLine {
  return { start, end, color: LINE_COLOR, width: LINE_WIDTH_PT };
}

/** Returns evenly spaced positions, centred between `start` and `end`. */
function getLinePositions(start: number, end: number, spacing: number): number[] {
  const gapCount = Math.floor((end - start) / spacing);
  const firstPosition = (start + end - gapCount * spacing) / 2;
  return Array.from({ length: gapCount + 1 }, (_, index) => firstPosition + index * spacing);
}

function createRuledLines({ width, height }: Size): TemplateLine[] {
  return getLinePositions(2 * RULE_MARGIN_PT, height - RULE_MARGIN_PT, RULE_SPACING_PT).map((y) =>
    createLine({ x: RULE_MARGIN_PT, y }, { x: width - RULE_MARGIN_PT, y }),
  );
}

function createGridLines({ width, height }: Size): TemplateLine[] {
  return [
    ...getLinePositions(0, height, GRID_SPACING_PT).map((y) => createLine({ x: 0, y }, { x: width, y })),
    ...getLinePositions(0, width, GRID_SPACING_PT).map((x) => createLine({ x, y: 0 }, { x, y: height })),
  ];
}

/** Returns what a page's template prints over its background colour, for the screen, thumbnails and export. */
export function describeTemplate(
  page: TemplatePage,
  { labels, clips = [], reviewCounts }: TemplateContent,
): TemplateShapes {
  if (page.templateId === 'lined') return { boxes: [], lines: createRuledLines(page), texts: [] };
  if (page.templateId === 'grid') return { boxes: [], lines: createGridLines(page), texts: [] };

  const slots = getSlotFrames(page).map((frame) => {
    const clip = findSlotClip(page, frame, clips);
    const reviewCount = (clip && reviewCounts?.get(clip.firstClipId ?? clip.id)) ?? 0;
    return describeErrorNoteSlot(page, { frame, clip, reviewCount }, labels);
  });
  return {
    boxes: slots.flatMap((slot) => slot.boxes),
    lines: slots.flatMap((slot) => slot.lines),
    texts: slots.flatMap((slot) => slot.texts),
  };
}
