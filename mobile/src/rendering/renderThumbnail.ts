import { ImageFormat, type SkCanvas, Skia } from '@shopify/react-native-skia';
import { listDisplayedAnnotations } from '../db/repositories/annotationRepository';
import { splitIntoBatches } from '../domain/collections';
import { flattenAnnotations } from '../domain/documentContent';
import { isPdfPage, type Page } from '../domain/entities/page';
import type { Size } from '../domain/geometry';
import { describeTemplate } from '../domain/templates/describeTemplate';
import type { TemplateLabels } from '../domain/templates/templateShapes';
import { thickenLines } from '../domain/templates/thickenLines';
import type { Services } from '../services/services';
import { decodeImage, loadClipImages } from './clipImages';
import { drawAboveInk, drawBelowInk, drawImage, type PageDrawing } from './drawPage';
import { drawStroke, orderStrokes } from './drawStroke';
import { drawTemplate } from './drawTemplate';
import type { PageFonts } from './pageFonts';

const LONG_SIDE_PX = 560;
const JPEG_QUALITY = 85;
const STROKES_PER_TASK = 40;

type RenderServices = Pick<Services, 'database' | 'fileStorage' | 'pdfClient' | 'inputActivity'>;

interface RenderOptions {
  labels: TemplateLabels;
  /** Called only for a page that has text to draw. */
  loadFonts(): Promise<PageFonts>;
  signal: AbortSignal;
}

function getImageSize({ width, height }: Size): Size {
  const scale = LONG_SIDE_PX / Math.max(width, height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Lets pending input run, waits until it ends, and throws when `signal` was aborted meanwhile. */
async function yieldToInput({ inputActivity }: RenderServices, signal: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve));
  await inputActivity.waitUntilIdle();
  if (signal.aborted) throw new Error('signal was aborted');
}

function drawBackground(canvas: SkCanvas, page: Page, pdfImageBytes: Uint8Array | null): void {
  canvas.clear(Skia.Color(page.backgroundColor));
  if (!pdfImageBytes) return;
  const image = decodeImage(pdfImageBytes);
  drawImage(canvas, image, { x: 0, y: 0, w: page.width, h: page.height });
  image.dispose();
}

/** Returns a small JPEG of the page with its annotations, without the ink of OMR attempts. */
export async function renderThumbnail(
  services: RenderServices,
  page: Page,
  { labels, loadFonts, signal }: RenderOptions,
): Promise<Uint8Array> {
  const size = getImageSize(page);
  const pdfImageBytes = isPdfPage(page)
    ? await services.pdfClient.renderImage(page, { ...size, format: 'jpg' }, { signal })
    : null;
  await yieldToInput(services, signal);
  const annotations = await listDisplayedAnnotations(services.database, page.id);
  if (pdfImageBytes && flattenAnnotations(annotations).length === 0) return pdfImageBytes;

  const template = describeTemplate(page, { labels, clips: annotations.clips });
  const hasText = annotations.memos.length > 0 || template.texts.length > 0;
  const fonts = hasText ? await loadFonts() : null;
  const clipImages = await loadClipImages(
    services.fileStorage,
    annotations.clips.map((clip) => clip.imagePath),
  );
  const drawing: PageDrawing = { page, annotations, labels, fonts, clipImages };
  // A CPU surface needs no graphics context, and no read back from the GPU before encoding.
  const surface = Skia.Surface.Make(size.width, size.height);
  try {
    if (!surface) throw new Error(`failed to create a surface of width ${size.width} and height ${size.height}`);
    const canvas = surface.getCanvas();
    canvas.scale(size.width / page.width, size.height / page.height);
    await yieldToInput(services, signal);
    drawBackground(canvas, page, pdfImageBytes);
    drawTemplate(canvas, thickenLines(template), null);
    drawBelowInk(canvas, drawing);
    for (const strokes of splitIntoBatches(orderStrokes(annotations.strokes), STROKES_PER_TASK)) {
      for (const stroke of strokes) drawStroke(canvas, stroke, page);
      await yieldToInput(services, signal);
    }
    drawAboveInk(canvas, drawing);
    const image = surface.makeImageSnapshot();
    const bytes = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
    image.dispose();
    return bytes;
  } finally {
    surface?.dispose();
    for (const image of clipImages.values()) image.dispose();
  }
}
