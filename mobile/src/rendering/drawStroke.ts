import { BlendMode, Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Stroke } from '../domain/entities/stroke';
import type { Size } from '../domain/geometry';
import { getStrokeOutline } from '../domain/ink/strokeOutline';
import { HIGHLIGHTER_OPACITY } from './inkStyle';
import { drawWithPaint } from './paints';

export function isHighlight(stroke: Stroke): boolean {
  return stroke.tool === 'highlighter';
}

/** Returns `strokes` in drawing order: every highlight is under all other ink. */
export function orderStrokes(strokes: readonly Stroke[]): Stroke[] {
  return [...strokes.filter(isHighlight), ...strokes.filter((stroke) => !isHighlight(stroke))];
}

/** A stroke is one filled path, so a highlight that crosses itself covers each pixel once. */
export function drawStroke(canvas: SkCanvas, stroke: Stroke, pageSize: Size): void {
  const path = Skia.Path.Polygon(getStrokeOutline(stroke, pageSize), true);
  drawWithPaint({ color: stroke.color }, (paint) => {
    if (isHighlight(stroke)) {
      paint.setAlphaf(HIGHLIGHTER_OPACITY);
      paint.setBlendMode(BlendMode.Multiply);
    }
    canvas.drawPath(path, paint);
  });
  path.dispose();
}
