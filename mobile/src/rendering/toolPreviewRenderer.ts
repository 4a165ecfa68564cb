import { Skia, type SkCanvas, type SkPath } from '@shopify/react-native-skia';
import type { Point } from '../domain/geometry';
import type { Ink, InkPoint } from '../domain/ink/inkPoint';
import { getInkOutline } from '../domain/ink/strokeOutline';
import type { ToolPreview } from '../domain/tools/tool';
import { drawInkPath } from './drawStroke';
import { drawWithPaint } from './paints';

/** Pages keep their colours in both themes, so the marks over them do too. */
export const SELECTION_COLOR = '#2563EB';
export const SELECTION_FILL_COLOR = '#2563EB12';
const CURSOR_COLOR = '#56585A';
const CURSOR_FILL_COLOR = '#FFFFFF99';
const LINE_WIDTH_DP = 1.5;
const DASH_LENGTH_DP = 5;

/** A live stroke is outlined in segments of this many points, so that a move costs the same at any length. */
const SEGMENT_POINT_COUNT = 96;
/** Segments overlap, which hides their end caps inside each other. */
const SEGMENT_OVERLAP_COUNT = 4;

export interface ToolPreviewRenderer {
  /** Draws in page points. `scale` is the dp per page point. */
  drawPreview(canvas: SkCanvas, preview: ToolPreview, scale: number): void;
}

function drawDashedPolygon(canvas: SkCanvas, points: readonly Point[], isClosed: boolean, scale: number): void {
  const path = Skia.Path.Polygon([...points], isClosed);
  const dashEffect = Skia.PathEffect.MakeDash([DASH_LENGTH_DP / scale, DASH_LENGTH_DP / scale]);
  drawWithPaint({ color: SELECTION_FILL_COLOR }, (paint) => canvas.drawPath(path, paint));
  drawWithPaint({ color: SELECTION_COLOR, strokeWidth: LINE_WIDTH_DP / scale }, (paint) => {
    paint.setPathEffect(dashEffect);
    canvas.drawPath(path, paint);
  });
  dashEffect.dispose();
  path.dispose();
}

function outlineSegment(ink: Ink, segmentIndex: number): SkPath {
  const start = segmentIndex * SEGMENT_POINT_COUNT;
  const points = ink.points.slice(Math.max(0, start - SEGMENT_OVERLAP_COUNT), start + SEGMENT_POINT_COUNT);
  return Skia.Path.Polygon(getInkOutline({ ...ink, points }), true);
}

export function createToolPreviewRenderer(): ToolPreviewRenderer {
  /** Identifies the stroke that `completedSegments` belong to. */
  let startPoint: InkPoint | undefined;
  const completedSegments: SkPath[] = [];

  /** The segments are filled as one path, so that a highlight has an even colour where they overlap. */
  function drawInk(canvas: SkCanvas, ink: Ink): void {
    while ((completedSegments.length + 1) * SEGMENT_POINT_COUNT < ink.points.length) {
      completedSegments.push(outlineSegment(ink, completedSegments.length));
    }
    const lastSegment = outlineSegment(ink, completedSegments.length);
    const builder = Skia.PathBuilder.Make();
    for (const segment of [...completedSegments, lastSegment]) builder.addPath(segment);
    const path = builder.build();
    drawInkPath(canvas, path, ink);
    for (const resource of [path, builder, lastSegment]) resource.dispose();
  }

  return {
    drawPreview(canvas, { ink, lasso, region, cursor }, scale) {
      if (ink?.points[0] !== startPoint) {
        startPoint = ink?.points[0];
        for (const segment of completedSegments.splice(0)) segment.dispose();
      }
      if (ink) drawInk(canvas, ink);
      if (lasso) drawDashedPolygon(canvas, lasso, false, scale);
      if (region) {
        const { x, y, w, h } = region;
        const corners = [
          { x, y },
          { x: x + w, y },
          { x: x + w, y: y + h },
          { x, y: y + h },
        ];
        drawDashedPolygon(canvas, corners, true, scale);
      }
      if (cursor) {
        for (const style of [
          { color: CURSOR_FILL_COLOR },
          { color: CURSOR_COLOR, strokeWidth: LINE_WIDTH_DP / scale },
        ]) {
          drawWithPaint(style, (paint) => canvas.drawCircle(cursor.x, cursor.y, cursor.radius, paint));
        }
      }
    },
  };
}
