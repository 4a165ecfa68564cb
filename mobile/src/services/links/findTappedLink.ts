import { listPages } from '../../db/repositories/pageRepository';
import type { Annotations } from '../../domain/documentContent';
import type { ReadingPosition } from '../../domain/entities/document';
import { isPdfPage, type Page, type PdfPage } from '../../domain/entities/page';
import { containsPoint, type Point, type Rect } from '../../domain/geometry';
import type { Services } from '../services';
import { type PageTarget, resolvePageTarget } from './resolvePageTarget';

type LinkServices = Pick<Services, 'database' | 'pdfClient'>;

export interface PageTap {
  page: Page;
  annotations: Pick<Annotations, 'links' | 'clips'>;
  /** In 0–1 coordinates over `page`. */
  point: Point;
}

export interface TappedLink extends Pick<ReadingPosition, 'offsetY'> {
  /** Null when the linked page no longer exists. */
  target: PageTarget | null;
  /** The region of the target page that a clip was taken from. */
  rect?: Rect;
}

/** `records` are in stacking order, so the last match is on top. */
function findTopmostRecord<Item extends Rect>(records: readonly Item[], point: Point): Item | undefined {
  return records.findLast((record) => containsPoint(record, point));
}

/** Returns the page that shows `sourcePageIndex` of the file of `page`, in its document or else in its merge source. */
async function findFilePage(
  { database }: LinkServices,
  page: PdfPage,
  sourcePageIndex: number,
): Promise<Page | undefined> {
  const isMatch = (candidate: Page): boolean =>
    candidate.filePath === page.filePath && candidate.sourcePageIndex === sourcePageIndex;
  // A file that was merged twice has two matches. The one in the same copy as `page` is nearest to this index.
  const expectedIndex = page.index + sourcePageIndex - page.sourcePageIndex;
  const [nearestMatch] = (await listPages(database, page.documentId))
    .filter(isMatch)
    .sort((first, second) => Math.abs(first.index - expectedIndex) - Math.abs(second.index - expectedIndex));
  if (nearestMatch || page.sourceDocId === null) return nearestMatch;
  return (await listPages(database, page.sourceDocId)).find(isMatch);
}

async function findTappedPdfLink(services: LinkServices, page: PdfPage, point: Point): Promise<TappedLink | null> {
  const link = findTopmostRecord(await services.pdfClient.getLinks(page, { priority: 'visible' }), point);
  if (!link) return null;
  const targetPage = await findFilePage(services, page, link.targetSourcePageIndex);
  return { target: targetPage ? await resolvePageTarget(services, targetPage.id) : null, offsetY: link.targetOffsetY };
}

/** Returns where a tap leads: to the target of a link, the source of a clip or the target of the PDF's own link. */
export async function findTappedLink(
  services: LinkServices,
  { page, annotations, point }: PageTap,
): Promise<TappedLink | null> {
  const link = findTopmostRecord(annotations.links, point);
  if (link) return { target: await resolvePageTarget(services, link.targetPageId), offsetY: 0 };
  const clip = findTopmostRecord(annotations.clips, point);
  if (clip) {
    const rect = clip.sourceRect;
    return { target: await resolvePageTarget(services, clip.fromPageId), offsetY: rect.y, rect };
  }
  return isPdfPage(page) ? findTappedPdfLink(services, page, point) : null;
}
