import type { Stroke } from '../entities/stroke';
import type { Rect, Size } from '../geometry';
import type { TemplateBox, TemplateLine } from '../templates/templateShapes';

export type FontWeight = 'regular' | 'semiBold';

/** One line of text, as the screen lays it out. */
export interface TextLine {
  text: string;
  x: number;
  baselineY: number;
  width: number;
  fontSize: number;
  fontWeight: FontWeight;
  color: string;
}

export interface InkShape extends Pick<Stroke, 'tool' | 'color' | 'width'> {
  /** `Stroke.points` in base64. */
  encodedPoints: string;
  /** Ink below full opacity is multiplied with the page, which keeps the text under it dark. */
  opacity: number;
}

export interface PlacedImage extends Rect {
  imagePath: string;
}

/** What an export draws on one page, in this order, in page points from the top left. */
export interface PageGraphics {
  pageSize: Size;
  backgroundColor: string | null;
  boxes: TemplateBox[];
  lines: TemplateLine[];
  labelLines: TextLine[];
  images: PlacedImage[];
  inkShapes: InkShape[];
  memoLines: TextLine[];
}
