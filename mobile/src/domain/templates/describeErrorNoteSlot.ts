import type { Clip } from '../entities/clip';
import { getUnionRect, type Rect } from '../geometry';
import { AREA_LABEL_HEIGHT_PT, AREA_PADDING_PT, getSlotAreas, type TemplatePage } from './errorNoteLayout';
import type { TemplateBox, TemplateLabels, TemplateLine, TemplateShapes, TemplateText } from './templateShapes';

const RULE_COLOR = '#BFC2C7';
const RULE_WIDTH_PT = 0.75;
const HEADER_COLOR = '#F3F2EE';
const LABEL_COLOR = '#66686B';
const SOURCE_COLOR = '#17181A';
const CORNER_RADIUS_PT = 6;
const LABEL_FONT_SIZE_PT = 8;
const SOURCE_FONT_SIZE_PT = 9;
const SOURCE_LABEL_WIDTH_PT = 42;
const REVIEWED_LABEL_WIDTH_PT = 56;
const REVIEW_MARK_COUNT = 3;
const REVIEW_MARK_SIZE_PT = 7;
const REVIEW_MARK_PITCH_PT = 11;

export interface ErrorNoteSlot {
  frame: Rect;
  clip: Clip | undefined;
  reviewCount: number;
}

function createRule(rect: Rect, edge: 'top' | 'left'): TemplateLine {
  const end = edge === 'top' ? { x: rect.x + rect.w, y: rect.y } : { x: rect.x, y: rect.y + rect.h };
  return { start: { x: rect.x, y: rect.y }, end, color: RULE_COLOR, width: RULE_WIDTH_PT };
}

function createLabel(text: string, rect: Rect): TemplateText {
  return { ...rect, text, fontSize: LABEL_FONT_SIZE_PT, color: LABEL_COLOR, align: 'left' };
}

function createAreaLabel(text: string, area: Rect): TemplateText {
  return createLabel(text, {
    x: area.x + AREA_PADDING_PT,
    y: area.y,
    w: area.w - 2 * AREA_PADDING_PT,
    h: AREA_LABEL_HEIGHT_PT,
  });
}

function createFrameBoxes(frame: Rect, header: Rect): TemplateBox[] {
  const headerFill = { fillColor: HEADER_COLOR, strokeColor: null, strokeWidth: 0 };
  return [
    { ...header, ...headerFill, cornerRadius: CORNER_RADIUS_PT },
    // Squares the header's bottom corners.
    { ...header, ...headerFill, y: header.y + header.h / 2, h: header.h / 2, cornerRadius: 0 },
    { ...frame, cornerRadius: CORNER_RADIUS_PT, fillColor: null, strokeColor: RULE_COLOR, strokeWidth: RULE_WIDTH_PT },
  ];
}

function createReviewMarks(header: Rect, left: number, reviewCount: number): TemplateBox[] {
  return Array.from({ length: REVIEW_MARK_COUNT }, (_, index) => ({
    x: left + (index + 1) * REVIEW_MARK_PITCH_PT - REVIEW_MARK_SIZE_PT,
    y: header.y + (header.h - REVIEW_MARK_SIZE_PT) / 2,
    w: REVIEW_MARK_SIZE_PT,
    h: REVIEW_MARK_SIZE_PT,
    cornerRadius: REVIEW_MARK_SIZE_PT / 2,
    fillColor: index < reviewCount ? SOURCE_COLOR : null,
    strokeColor: LABEL_COLOR,
    strokeWidth: RULE_WIDTH_PT,
  }));
}

export function describeErrorNoteSlot(
  page: TemplatePage,
  { frame, clip, reviewCount }: ErrorNoteSlot,
  labels: TemplateLabels,
): TemplateShapes {
  const isWide = clip?.isWide ?? false;
  const { header, question, solution, reason } = getSlotAreas(page, frame, isWide);
  const sourceLeft = header.x + AREA_PADDING_PT + SOURCE_LABEL_WIDTH_PT;
  const marksLeft = header.x + header.w - AREA_PADDING_PT - REVIEW_MARK_COUNT * REVIEW_MARK_PITCH_PT;
  const reviewedLeft = marksLeft - REVIEWED_LABEL_WIDTH_PT;

  const boxes = createFrameBoxes(frame, header);
  const lines = [
    createRule({ ...frame, y: question.y }, 'top'),
    createRule(getUnionRect([solution, reason]), isWide ? 'top' : 'left'),
  ];
  const texts = [createLabel(labels.source, { ...header, x: header.x + AREA_PADDING_PT, w: SOURCE_LABEL_WIDTH_PT })];
  if (clip) {
    const sourceRect = { ...header, x: sourceLeft, w: reviewedLeft - sourceLeft };
    texts.push({ ...createLabel(clip.sourceLabel, sourceRect), fontSize: SOURCE_FONT_SIZE_PT, color: SOURCE_COLOR });
  }

  if (clip?.role === 'passage') {
    texts.push(createAreaLabel(labels.passage, question), createAreaLabel(labels.notes, solution));
  } else {
    boxes.push(...createReviewMarks(header, marksLeft, reviewCount));
    lines.push(createRule(reason, isWide ? 'left' : 'top'));
    texts.push(
      { ...createLabel(labels.reviewed, { ...header, x: reviewedLeft, w: REVIEWED_LABEL_WIDTH_PT }), align: 'right' },
      createAreaLabel(labels.question, question),
      createAreaLabel(labels.solution, solution),
      createAreaLabel(labels.reason, reason),
    );
  }
  return { boxes, lines, texts };
}
