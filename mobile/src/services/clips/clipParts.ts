import type { ClipPart } from '../../domain/clips/clipDraft';
import { isPdfPage, type Page } from '../../domain/entities/page';
import type { Rect, Size } from '../../domain/geometry';
import { denormalizeRect } from '../../domain/pageSpace';
import type { Services } from '../services';
import { storeBytes } from '../storedFiles';

/** 216 dpi. */
const PIXELS_PER_POINT = 3;

/** A texture size that every GPU supports. Only a region over 52 cm long falls below 200 dpi. */
const MAX_IMAGE_SIDE_PX = 4096;

/** A page wider than A2 is nearly always a scan that was saved at one point per pixel. */
const MAX_PAPER_WIDTH_PT = 1200;
const A3_WIDTH_PT = 842;

/** Returns the size at which `page` is printed. An oversized scan counts as A3, so that its clips fit a note's paper. */
function getPrintedSize({ width, height }: Size): Size {
  const shortSide = Math.min(width, height);
  const scale = shortSide > MAX_PAPER_WIDTH_PT ? A3_WIDTH_PT / shortSide : 1;
  return { width: width * scale, height: height * scale };
}

/** Stores `pngBytes` as the image of a 0–1 rectangle over `page`. */
export async function storeClipPart(
  services: Pick<Services, 'fileStorage' | 'createId'>,
  page: Page,
  { x, y, w, h }: Rect,
  pngBytes: Uint8Array,
): Promise<ClipPart> {
  const printedSize = getPrintedSize(page);
  return {
    imagePath: await storeBytes(services, pngBytes, 'png'),
    fromDocId: page.documentId,
    fromPageId: page.id,
    sourceRect: { x, y, w, h },
    width: w * printedSize.width,
    height: h * printedSize.height,
  };
}

/** Renders `region`, a 0–1 rectangle over `page`, from the page's PDF file and stores the image. */
export async function renderClipPart(
  services: Pick<Services, 'pdfClient' | 'fileStorage' | 'createId'>,
  page: Page,
  region: Rect,
  signal?: AbortSignal,
): Promise<ClipPart> {
  if (!isPdfPage(page)) throw new TypeError(`page ${page.id} has source ${page.source}, expected pdf`);
  const { w, h } = denormalizeRect(region, page);
  const scale = Math.min(PIXELS_PER_POINT, MAX_IMAGE_SIDE_PX / Math.max(w, h));
  const size = { width: Math.round(w * scale), height: Math.round(h * scale) };
  const pngBytes = await services.pdfClient.renderImage(page, { ...size, region, format: 'png' }, { signal });
  return storeClipPart(services, page, region, pngBytes);
}
