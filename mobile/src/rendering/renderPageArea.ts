import { Skia } from '@shopify/react-native-skia';
import type { Rect } from '../domain/geometry';
import { drawPage, type PageDrawing } from './drawPage';

const PIXELS_PER_POINT = 3;

/** Returns the data URI of a PNG image of `area`, in points, on a template page. */
export function renderPageArea(drawing: PageDrawing, area: Rect): string {
  const width = Math.round(area.w * PIXELS_PER_POINT);
  const height = Math.round(area.h * PIXELS_PER_POINT);
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`failed to create a surface of width ${width} and height ${height}`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(drawing.page.backgroundColor));
    canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
    canvas.translate(-area.x, -area.y);
    drawPage(canvas, drawing);
    const image = surface.makeImageSnapshot();
    const base64 = image.encodeToBase64();
    image.dispose();
    return `data:image/png;base64,${base64}`;
  } finally {
    surface.dispose();
  }
}
