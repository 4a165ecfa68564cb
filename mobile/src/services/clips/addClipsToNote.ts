import type { Queryable } from '../../db/database';
import { listDisplayedAnnotations } from '../../db/repositories/annotationRepository';
import { listDocumentClips } from '../../db/repositories/clipRepository';
import { listPages } from '../../db/repositories/pageRepository';
import type { ClipDraft } from '../../domain/clips/clipDraft';
import { findDropTarget } from '../../domain/clips/dropTarget';
import { createFlowLayout, type FlowStart } from '../../domain/clips/flowLayout';
import { getContentBottom, listFreeSlots } from '../../domain/clips/pageOccupancy';
import { planClips } from '../../domain/clips/planClips';
import { createSlotLayout, type FreeSlot } from '../../domain/clips/slotLayout';
import type { Clip } from '../../domain/entities/clip';
import type { Page } from '../../domain/entities/page';
import type { Point } from '../../domain/geometry';
import { getSlotFrames, isErrorNotePage } from '../../domain/templates/errorNoteLayout';
import { applyDocumentEdit, DocumentNotFoundError } from '../documents/applyDocumentEdit';
import type { Services } from '../services';

export interface ClipDrop {
  pageId: string;
  /** In page points. */
  point: Point;
}

export interface AddClipsInput {
  documentId: string;
  drafts: readonly ClipDraft[];
  /** Without it, the clips go after the note's existing content. */
  drop?: ClipDrop;
}

type Destination = { freeSlots: FreeSlot[] } | { flowStart: FlowStart };

/** Returns the free slots from the last page that has a used slot to the end of the note. */
async function listTrailingSlots(database: Queryable, pages: readonly Page[]): Promise<FreeSlot[]> {
  const trailingSlots: FreeSlot[] = [];
  for (const page of pages.filter(isErrorNotePage).reverse()) {
    const freeSlots = listFreeSlots(page, await listDisplayedAnnotations(database, page.id));
    trailingSlots.unshift(...freeSlots);
    if (freeSlots.length < getSlotFrames(page).length) break;
  }
  return trailingSlots;
}

async function findEndDestination(database: Queryable, pages: readonly Page[], lastPage: Page): Promise<Destination> {
  if (pages.some(isErrorNotePage)) return { freeSlots: await listTrailingSlots(database, pages) };
  const contentBottom = getContentBottom(lastPage, await listDisplayedAnnotations(database, lastPage.id));
  return { flowStart: { page: lastPage, contentBottom } };
}

async function findDropDestination(
  database: Queryable,
  pages: readonly Page[],
  page: Page,
  dropPoint: Point,
): Promise<Destination> {
  const target = findDropTarget(page, await listDisplayedAnnotations(database, page.id), dropPoint);
  if ('area' in target) return { flowStart: { page, dropPoint, area: target.area } };
  return { freeSlots: [...target.freeSlots, ...(await listTrailingSlots(database, pages.slice(page.index + 1)))] };
}

/** Adds `drafts` to a document as one edit, with any pages that they need, and returns the new clips in order. */
export async function addClipsToNote(
  services: Pick<Services, 'database' | 'clock' | 'events' | 'createId'>,
  { documentId, drafts, drop }: AddClipsInput,
): Promise<Clip[]> {
  const { database, clock, createId } = services;
  const pages = await listPages(database, documentId);
  const lastPage = pages.at(-1);
  if (!lastPage) throw new DocumentNotFoundError(documentId);

  const dropPage = pages.find((page) => page.id === drop?.pageId);
  const destination =
    drop && dropPage
      ? await findDropDestination(database, pages, dropPage, drop.point)
      : await findEndDestination(database, pages, lastPage);
  const fillsSlots = 'freeSlots' in destination;
  const layout = fillsSlots
    ? createSlotLayout(destination.freeSlots, lastPage, createId)
    : createFlowLayout(destination.flowStart, createId);

  const existingClips = await listDocumentClips(database, documentId);
  const clips = planClips(drafts, { layout, fillsSlots, existingClips, createId, createdAt: clock.getTime() });
  if (clips.length === 0) return [];
  const changedPages = layout.listChangedPages();
  const changedPageIds = new Set(changedPages.map((page) => page.id));
  await applyDocumentEdit(services, {
    documentId,
    before: { pages: pages.filter((page) => changedPageIds.has(page.id)) },
    after: { pages: changedPages, clips },
  });
  return clips;
}
