import type { PDFPageProxy } from 'pdfjs-dist';
import { encodeBase64 } from '../src/domain/base64';
import { getItemAt } from '../src/domain/collections';
import type { Rect, Size } from '../src/domain/geometry';
import type { PdfImageOptions } from '../src/domain/pdfFile';
import type { Base64 } from '../src/pdf/protocol';
import { encodeCanvas, runWithCanvas } from './canvas';
import { getPageViewport } from './pageViewport';

const WHOLE_PAGE: Rect = { x: 0, y: 0, w: 1, h: 1 };

function drawRegion(page: PDFPageProxy, canvas: HTMLCanvasElement, region: Rect): Promise<void> {
  const pageWidth = canvas.width / region.w;
  const pageHeight = canvas.height / region.h;
  const viewport = getPageViewport(page, pageWidth / getPageViewport(page).width);
  const transform = [1, 0, 0, pageHeight / viewport.height, -region.x * pageWidth, -region.y * pageHeight];
  return page.render({ canvas, viewport, transform }).promise;
}

export function renderImage(
  page: PDFPageProxy,
  { region = WHOLE_PAGE, format, ...size }: PdfImageOptions,
): Promise<Base64> {
  return runWithCanvas(size, async ({ canvas }) => {
    await drawRegion(page, canvas, region);
    return encodeCanvas(canvas, format);
  });
}

export function renderGrayscale(page: PDFPageProxy, size: Size): Promise<Base64> {
  return runWithCanvas(size, async (context) => {
    await drawRegion(page, context.canvas, WHOLE_PAGE);
    const { data } = context.getImageData(0, 0, size.width, size.height);
    const pixels = new Uint8Array(size.width * size.height).map((_, index) => {
      const offset = index * 4;
      // The Rec. 601 luma weights, in 256ths.
      return (77 * getItemAt(data, offset) + 150 * getItemAt(data, offset + 1) + 29 * getItemAt(data, offset + 2)) >> 8;
    });
    return encodeBase64(pixels);
  });
}
