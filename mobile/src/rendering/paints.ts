import { PaintStyle, Skia, type SkCanvas, type SkPaint, type SkRect } from '@shopify/react-native-skia';
import type { Rect } from '../domain/geometry';

export interface BoxStyle {
  cornerRadius: number;
  fillColor: string | null;
  strokeColor: string | null;
  strokeWidth: number;
}

export function convertToSkiaRect({ x, y, w, h }: Rect): SkRect {
  return { x, y, width: w, height: h };
}

/** Calls `draw` with a temporary paint, which strokes when `strokeWidth` is given and fills otherwise. */
export function drawWithPaint(
  { color, strokeWidth }: { color: string; strokeWidth?: number },
  draw: (paint: SkPaint) => void,
): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
  }
  draw(paint);
  paint.dispose();
}

export function drawBox(
  canvas: SkCanvas,
  rect: Rect,
  { cornerRadius, fillColor, strokeColor, strokeWidth }: BoxStyle,
): void {
  const drawShape = (paint: SkPaint): void =>
    canvas.drawRRect({ rect: convertToSkiaRect(rect), rx: cornerRadius, ry: cornerRadius }, paint);
  if (fillColor) drawWithPaint({ color: fillColor }, drawShape);
  if (strokeColor) drawWithPaint({ color: strokeColor, strokeWidth }, drawShape);
}
