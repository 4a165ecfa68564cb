// pdf.js calls these, and Node 20 lacks them.
import 'core-js/actual/array-buffer/transfer-to-fixed-length';
import 'core-js/actual/promise/with-resolvers';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { type Canvas, createCanvas } from '@napi-rs/canvas';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { extractPositionedText } from '../../mobile/pdf-worker/extractPositionedText';
import type { Size } from '../../mobile/src/domain/geometry';
import type { GrayscaleRaster, PositionedText } from '../../mobile/src/domain/pageText';
import { getDetectionRasterSize } from '../../mobile/src/domain/questions/rasterSize';

const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));

export async function openPdf(filePath: string): Promise<PDFDocumentProxy> {
  const data = new Uint8Array(await readFile(filePath));
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loadingTask = getDocument({
    data,
    verbosity: VerbosityLevel.ERRORS,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
  });
  try {
    return await loadingTask.promise;
  } catch (error) {
    const isEncrypted = error instanceof Error && error.name === 'PasswordException';
    const reason = isEncrypted ? 'needs a password' : 'is not a PDF, or is damaged';
    throw new Error(`${filePath} ${reason}`, { cause: error });
  }
}

/** Renders the whole of `page` at `size` pixels. */
export async function renderPage(page: PDFPageProxy, size: Size): Promise<Canvas> {
  const viewport = page.getViewport({ scale: 1 });
  const canvas = createCanvas(size.width, size.height);
  await page.render({
    // pdf.js draws on this canvas in Node, but declares only the DOM type.
    canvas: canvas as unknown as HTMLCanvasElement,
    viewport,
    transform: [size.width / viewport.width, 0, 0, size.height / viewport.height, 0, 0],
  }).promise;
  page.cleanup();
  return canvas;
}

/** Returns the text and the raster that the app's PDF worker gives the detector. */
export async function readPage(page: PDFPageProxy): Promise<{ text: PositionedText; raster: GrayscaleRaster }> {
  const text = await extractPositionedText(page);
  const size = getDetectionRasterSize(text);
  const canvas = await renderPage(page, size);
  const { data } = canvas.getContext('2d').getImageData(0, 0, size.width, size.height);
  const pixels = new Uint8Array(size.width * size.height);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = (77 * data[4 * index]! + 150 * data[4 * index + 1]! + 29 * data[4 * index + 2]!) >> 8;
  }
  return { text, raster: { ...size, pixels } };
}
