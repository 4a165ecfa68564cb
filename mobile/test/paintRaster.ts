import type { Rect, Size } from '../src/domain/geometry';
import type { GrayscaleRaster } from '../src/domain/pageText';

/** Returns a white raster of a page, with `rects` (in points) in black. */
export function paintRaster(pageSize: Size, rasterSize: Size, rects: readonly Rect[]): GrayscaleRaster {
  const [width, height] = [Math.round(rasterSize.width), Math.round(rasterSize.height)];
  const scale = height / pageSize.height;
  const pixels = new Uint8Array(width * height).fill(255);
  for (const rect of rects) {
    const left = Math.round(rect.x * scale);
    const right = Math.min(width, Math.round((rect.x + rect.w) * scale));
    for (let y = Math.round(rect.y * scale); y < Math.round((rect.y + rect.h) * scale); y++) {
      pixels.fill(0, y * width + left, y * width + right);
    }
  }
  return { width, height, pixels };
}
