import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { clampValue, getBoundingRect, type Point } from '../src/domain/geometry';
import type { PdfLink, PdfOutlineItem } from '../src/domain/pdfFile';
import { getPageViewport } from './pageViewport';

/** A name, or an array of the page, the fit mode and that mode's coordinates. */
type Destination = string | unknown[] | null | undefined;
type ExplicitDestination = [number | { num: number; gen: number }, { name: string }, ...(number | null)[]];

interface OutlineNode {
  title: string;
  dest: Destination;
  items: OutlineNode[];
}

interface LinkAnnotation {
  dest: Destination;
  rect: [number, number, number, number];
}

/** Converts a point in PDF user space to 0–1 coordinates over the displayed page. */
function normalizePoint(page: PDFPageProxy, userX: number, userY: number): Point {
  const viewport = getPageViewport(page);
  const [x, y] = viewport.convertToViewportPoint(userX, userY);
  return { x: x / viewport.width, y: y / viewport.height };
}

function getOffsetY(page: PDFPageProxy, [, fitMode, first, second, , fourth]: ExplicitDestination): number {
  const top = { XYZ: second, FitH: first, FitBH: first, FitR: fourth }[fitMode.name];
  if (typeof top !== 'number' || page.rotate !== 0) return 0;
  return clampValue(normalizePoint(page, 0, top).y, 0, 1);
}

/** Returns null for a destination that names no page of the file, which is common after pages were removed. */
async function resolveDestination(
  pdf: PDFDocumentProxy,
  destination: Destination,
): Promise<{ pageIndex: number; offsetY: number } | null> {
  const resolved = typeof destination === 'string' ? await pdf.getDestination(destination) : destination;
  if (!resolved) return null;
  const explicitDestination = resolved as ExplicitDestination;
  const [target] = explicitDestination;
  const pageIndex = typeof target === 'number' ? target : await pdf.getPageIndex(target).catch(() => -1);
  if (pageIndex < 0 || pageIndex >= pdf.numPages) return null;
  return { pageIndex, offsetY: getOffsetY(await pdf.getPage(pageIndex + 1), explicitDestination) };
}

async function flattenOutline(pdf: PDFDocumentProxy, nodes: OutlineNode[], depth: number): Promise<PdfOutlineItem[]> {
  const branches = nodes.map(async ({ title, dest, items }) => {
    const descendants = await flattenOutline(pdf, items, depth + 1);
    // A heading without a destination leads to its first descendant.
    const sourcePageIndex = (await resolveDestination(pdf, dest))?.pageIndex ?? descendants[0]?.sourcePageIndex;
    return sourcePageIndex === undefined ? [] : [{ title, depth, sourcePageIndex }, ...descendants];
  });
  return (await Promise.all(branches)).flat();
}

export async function extractOutline(pdf: PDFDocumentProxy): Promise<PdfOutlineItem[]> {
  return flattenOutline(pdf, (await pdf.getOutline()) ?? [], 0);
}

export async function extractLinks(pdf: PDFDocumentProxy, pageIndex: number): Promise<PdfLink[]> {
  const page = await pdf.getPage(pageIndex + 1);
  const annotations: LinkAnnotation[] = await page.getAnnotations();
  const links = annotations.map(async ({ dest, rect: [left, bottom, right, top] }) => {
    const target = await resolveDestination(pdf, dest);
    if (!target) return [];
    const bounds = getBoundingRect([normalizePoint(page, left, bottom), normalizePoint(page, right, top)]);
    return [{ ...bounds, targetSourcePageIndex: target.pageIndex, targetOffsetY: target.offsetY }];
  });
  return (await Promise.all(links)).flat();
}
