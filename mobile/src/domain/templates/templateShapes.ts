import type { Point, Rect } from '../geometry';

// All coordinates and sizes are page points from the top left.

export interface TemplateLine {
  start: Point;
  end: Point;
  color: string;
  width: number;
}

export interface TemplateBox extends Rect {
  cornerRadius: number;
  fillColor: string | null;
  strokeColor: string | null;
  strokeWidth: number;
}

/** One line of semi-bold text, centred vertically in its rectangle and truncated with an ellipsis to its width. */
export interface TemplateText extends Rect {
  text: string;
  fontSize: number;
  color: string;
  align: 'left' | 'right';
}

/** Drawn in this order: boxes, lines, texts. */
export interface TemplateShapes {
  boxes: TemplateBox[];
  lines: TemplateLine[];
  texts: TemplateText[];
}

/** The printed labels of the error-note template, in the user's language. */
export type TemplateLabels = Record<
  'source' | 'reviewed' | 'question' | 'solution' | 'reason' | 'passage' | 'notes',
  string
>;
