import type { Rect, Size } from './geometry';

/** A run of text, with its box in points from the top left of the displayed (cropped and rotated) page. */
export interface TextRun extends Rect {
  text: string;
}

/** The text layer of one page, in content order. The size is the displayed size in points. */
export interface PositionedText extends Size {
  runs: TextRun[];
}

/** A raster of one displayed page: one byte per pixel, row by row, from 0 (black) to 255 (white). */
export interface GrayscaleRaster extends Size {
  pixels: Uint8Array;
}
