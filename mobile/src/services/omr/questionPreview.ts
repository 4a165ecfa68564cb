import { listDisplayedStrokes } from '../../db/repositories/omrSessionRepository';
import { encodeBase64 } from '../../domain/base64';
import type { PdfPage } from '../../domain/entities/page';
import type { Stroke } from '../../domain/entities/stroke';
import { intersectsRect, type Rect } from '../../domain/geometry';
import { getStrokeBounds } from '../../domain/ink/strokeOutline';
import { normalizeRect } from '../../domain/pageSpace';
import type { Services } from '../services';

const PREVIEW_WIDTH_PX = 480;

/** Returns a data URI of `rect`, which is in page points. */
export async function renderQuestionPreview(
  { pdfClient }: Pick<Services, 'pdfClient'>,
  page: PdfPage,
  rect: Rect,
  signal: AbortSignal,
): Promise<string> {
  const size = { width: PREVIEW_WIDTH_PX, height: Math.ceil((PREVIEW_WIDTH_PX * rect.h) / rect.w) };
  const bytes = await pdfClient.renderImage(
    page,
    { ...size, region: normalizeRect(rect, page), format: 'jpg' },
    { signal },
  );
  return `data:image/jpeg;base64,${encodeBase64(bytes)}`;
}

/** Returns the ink that attempt `sessionId` displays in `rect`, which is in page points. */
export async function listPreviewStrokes(
  { database }: Pick<Services, 'database'>,
  page: PdfPage,
  rect: Rect,
  sessionId: string,
): Promise<Stroke[]> {
  const strokes = await listDisplayedStrokes(database, page.id, sessionId);
  return strokes.filter((stroke) => intersectsRect(getStrokeBounds(stroke, page), rect));
}
