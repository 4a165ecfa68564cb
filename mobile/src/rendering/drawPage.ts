import { FilterMode, MipmapMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import type { Annotations } from '../domain/documentContent';
import type { Page } from '../domain/entities/page';
import type { Rect } from '../domain/geometry';
import { denormalizeRect } from '../domain/pageSpace';
import { describeTemplate, type TemplateContent } from '../domain/templates/describeTemplate';
import type { ClipImages } from './clipImages';
import { drawMemo } from './drawMemo';
import { drawStroke, orderStrokes } from './drawStroke';
import { drawTemplate } from './drawTemplate';
import type { PageFonts } from './pageFonts';
import { type BoxStyle, drawBox, drawWithPaint } from './paints';

const LINK_STYLE: BoxStyle = { cornerRadius: 3, fillColor: '#1D4ED814', strokeColor: '#1D4ED899', strokeWidth: 0.75 };
const MASK_STYLE: BoxStyle = { cornerRadius: 2, fillColor: '#FFB98A', strokeColor: null, strokeWidth: 0 };
const REVEALED_MASK_STYLE: BoxStyle = {
  cornerRadius: 2,
  fillColor: '#FFB98A26',
  strokeColor: '#F08A45',
  strokeWidth: 0.75,
};
const UNLOADED_CLIP_STYLE: BoxStyle = { cornerRadius: 2, fillColor: '#17181A0D', strokeColor: null, strokeWidth: 0 };

/** Everything that is drawn over a page's background colour or PDF content. */
export interface PageDrawing extends Omit<TemplateContent, 'clips'> {
  page: Page;
  annotations: Annotations;
  /** Null while the fonts load, which omits all text. */
  fonts: PageFonts | null;
  clipImages: ClipImages;
  revealedMaskIds?: ReadonlySet<string>;
}

/** Draws the whole of `image` into `rect`. */
export function drawImage(canvas: SkCanvas, image: SkImage, rect: Rect): void {
  // `drawImageRect` ignores mipmaps, which makes the print of a reduced clip break up.
  canvas.save();
  canvas.translate(rect.x, rect.y);
  canvas.scale(rect.w / image.width(), rect.h / image.height());
  drawWithPaint({ color: 'black' }, (paint) =>
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint),
  );
  canvas.restore();
}

/** Draws the template and the clips. */
export function drawBelowInk(canvas: SkCanvas, drawing: PageDrawing): void {
  const { page, annotations, labels, reviewCounts, fonts, clipImages } = drawing;
  drawTemplate(canvas, describeTemplate(page, { labels, reviewCounts, clips: annotations.clips }), fonts);
  for (const clip of annotations.clips) {
    const image = clipImages.get(clip.imagePath);
    if (image) drawImage(canvas, image, denormalizeRect(clip, page));
    else drawBox(canvas, denormalizeRect(clip, page), UNLOADED_CLIP_STYLE);
  }
}

/** Draws the memos, links and masks. */
export function drawAboveInk(canvas: SkCanvas, { page, annotations, fonts, revealedMaskIds }: PageDrawing): void {
  if (fonts) for (const memo of annotations.memos) drawMemo(canvas, memo, page, fonts);
  for (const link of annotations.links) drawBox(canvas, denormalizeRect(link, page), LINK_STYLE);
  for (const mask of annotations.masks) {
    drawBox(canvas, denormalizeRect(mask, page), revealedMaskIds?.has(mask.id) ? REVEALED_MASK_STYLE : MASK_STYLE);
  }
}

/** Draws a page's template and annotations in page points, over whatever `canvas` already holds. */
export function drawPage(canvas: SkCanvas, drawing: PageDrawing): void {
  drawBelowInk(canvas, drawing);
  for (const stroke of orderStrokes(drawing.annotations.strokes)) drawStroke(canvas, stroke, drawing.page);
  drawAboveInk(canvas, drawing);
}
