import { BlendMode, Skia, type SkCanvas, type SkPath } from '@shopify/react-native-skia';
import type { Stroke } from '../domain/entities/stroke';
import type { Size } from '../domain/geometry';
import type { InkStyle } from '../domain/ink/inkPoint';
import { getStrokeOutline } from '../domain/ink/strokeOutline';
import { HIGHLIGHTER_OPACITY } from './inkStyle';
import { drawWithPaint } from './paints';

export function isHighlight(stroke: InkStyle): boolean {
  return stroke.tool === 'highlighter';
}

/** Returns `strokes` in drawing order: every highlight is under all other ink. */
export function orderStrokes(strokes: readonly Stroke[]): Stroke[] {
  return [...strokes.filter(isHighlight), ...strokes.filter((stroke) => !isHighlight(stroke))];
}

export function drawInkPath(canvas: SkCanvas, path: SkPath, style: InkStyle): void {
  drawWithPaint({ color: style.color }, (paint) => {
    if (isHighlight(style)) {
      paint.setAlphaf(HIGHLIGHTER_OPACITY);
      paint.setBlendMode(BlendMode.Multiply);
    }
    canvas.drawPath(path, paint);
  });
}

/** A stroke is one filled path, so a highlight that crosses itself covers each pixel once. */
export function drawStroke(canvas: SkCanvas, stroke: Stroke, pageSize: Size): void {
  const path = Skia.Path.Polygon(getStrokeOutline(stroke, pageSize), true);
  drawInkPath(canvas, path, stroke);
  path.dispose();
}
