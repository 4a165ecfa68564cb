import type { PdfPage } from '../../domain/entities/page';
import { getLineRasterSize } from '../../domain/textLines/rasterLines';
import type { TextLineSource } from '../../domain/textLines/textLines';
import type { Services } from '../services';

/** A scan can carry a stamped header or page number, so a page with less text than this is also rasterised. */
const MIN_TEXT_LAYER_LENGTH = 150;

/** Reads what pen gestures and masks snap to. Each request waits for a pause in writing. */
export async function loadTextLineSource(
  { pdfClient, inputActivity }: Pick<Services, 'pdfClient' | 'inputActivity'>,
  page: PdfPage,
  signal?: AbortSignal,
): Promise<TextLineSource> {
  await inputActivity.waitUntilIdle();
  const text = await pdfClient.getText(page, { signal });
  const textLength = text.runs.reduce((length, run) => length + run.text.length, 0);
  if (textLength >= MIN_TEXT_LAYER_LENGTH) return { ...text, raster: null };
  await inputActivity.waitUntilIdle();
  return { ...text, raster: await pdfClient.renderGrayscale(page, getLineRasterSize(page), { signal }) };
}
