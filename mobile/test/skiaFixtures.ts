import { AlphaType, ColorType, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { type Annotations, NO_ANNOTATIONS } from '../src/domain/documentContent';
import type { Page } from '../src/domain/entities/page';
import type { Rect } from '../src/domain/geometry';
import { templateLabels } from '../src/i18n/strings';
import type { PageDrawing } from '../src/rendering/drawPage';
import { PAGE_FONT_FAMILIES } from '../src/rendering/pageFonts';

const NO_CLIP_IMAGES = new Map();

export function loadTestFonts() {
  const fonts = Skia.TypefaceFontProvider.Make();
  for (const family of PAGE_FONT_FAMILIES) {
    const bytes = new Uint8Array(readFileSync(require.resolve(`pretendard/dist/public/static/${family}.otf`)));
    fonts.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes))!, family);
  }
  return fonts;
}

export function buildDrawing(page: Page, annotations: Partial<Annotations>): PageDrawing {
  return {
    page,
    annotations: { ...NO_ANNOTATIONS, ...annotations },
    labels: templateLabels.en,
    fonts: null,
    clipImages: NO_CLIP_IMAGES,
  };
}

/** Draws on white at one pixel per point, and returns the RGBA values of the pixels in `rect`. */
export function renderPixels({ x, y, w, h }: Rect, draw: (canvas: SkCanvas) => void): number[] {
  const surface = Skia.Surface.Make(w, h)!;
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.translate(-x, -y);
  draw(canvas);
  const imageInfo = { width: w, height: h, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return [...surface.makeImageSnapshot().readPixels(0, 0, imageInfo)!];
}
