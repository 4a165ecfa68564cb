import { PART_GAP_PT } from '../clips/clipDraft';
import type { Clip } from '../entities/clip';
import { createTemplatePage, DEFAULT_PAGE_COLOR, type Page } from '../entities/page';
import { getUnionRect, type Point, type Rect, type Size } from '../geometry';
import { normalizeRect } from '../pageSpace';

const MARGIN_PT = 14;
const WORKING_HEIGHT_PT = 480;
const MIN_WIDTHS_PT = { narrow: 260, wide: 540 };

/** A clip with the size that it has in its note, in points. */
export type SizedClip = Clip & Size;

export interface QuestionClips {
  /** Never empty. */
  questionParts: readonly SizedClip[];
  passageParts: readonly SizedClip[];
}

export interface ScratchPage {
  page: Page;
  clips: Clip[];
}

interface PositionedClip {
  clip: Clip;
  /** In page points. */
  rect: Rect;
}

function stackClips(clips: readonly SizedClip[], origin: Point): PositionedClip[] {
  let { y } = origin;
  return clips.map(({ width, height, ...clip }) => {
    const rect = { x: origin.x, y, w: width, h: height };
    y += height + PART_GAP_PT;
    return { clip, rect };
  });
}

function getQuestionOrigin(passage: readonly PositionedClip[], isWide: boolean): Point {
  if (passage.length === 0) return { x: MARGIN_PT, y: MARGIN_PT };
  const { x, y, w, h } = getUnionRect(passage.map(({ rect }) => rect));
  return isWide ? { x: x + w + MARGIN_PT, y } : { x, y: y + h + MARGIN_PT };
}

/** Lays a question out on grid paper with room to work. `isWide` puts it beside its passage instead of below it. */
export function createScratchPage(
  id: string,
  { questionParts, passageParts }: QuestionClips,
  isWide: boolean,
): ScratchPage {
  const passage = stackClips(passageParts, { x: MARGIN_PT, y: MARGIN_PT });
  const positionedClips = [...passage, ...stackClips(questionParts, getQuestionOrigin(passage, isWide))];
  const content = getUnionRect(positionedClips.map(({ rect }) => rect));
  const page: Page = {
    ...createTemplatePage(
      { id, documentId: id, index: 0 },
      { templateId: 'grid', size: 'A4', backgroundColor: DEFAULT_PAGE_COLOR },
    ),
    width: Math.max(content.w + 2 * MARGIN_PT, MIN_WIDTHS_PT[isWide ? 'wide' : 'narrow']),
    height: content.h + 2 * MARGIN_PT + WORKING_HEIGHT_PT,
  };
  return {
    page,
    clips: positionedClips.map(({ clip, rect }) => ({ ...clip, ...normalizeRect(rect, page), pageId: id })),
  };
}
