import type { Size } from '../geometry';

/** Gives about 12 pixels to a character of an exam paper, whatever its paper size. */
const RASTER_LONG_SIDE_PX = 1120;

/** Returns the size in pixels at which to render a page for question detection. */
export function getDetectionRasterSize(pageSize: Size): Size {
  const scale = RASTER_LONG_SIDE_PX / Math.max(pageSize.width, pageSize.height);
  return {
    width: Math.max(1, Math.round(pageSize.width * scale)),
    height: Math.max(1, Math.round(pageSize.height * scale)),
  };
}
