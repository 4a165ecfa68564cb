import pLimit, { type LimitFunction } from 'p-limit';
import { getVersion } from '../../db/repositories/recordVersionRepository';
import {
  deleteThumbnail,
  findThumbnail,
  listExcessThumbnails,
  listOrphanedThumbnails,
  saveThumbnail,
  setDocumentThumbnail,
  type ThumbnailFile,
} from '../../db/repositories/thumbnailRepository';
import type { Page } from '../../domain/entities/page';
import type { Services } from '../services';
import { createTemporaryPath } from '../storedFiles';

export const THUMBNAIL_DIRECTORY = 'thumbnails';

/** The cache also keeps the first page of every document. */
export const MAX_THUMBNAIL_COUNT = 2000;

type ThumbnailServices = Pick<Services, 'database' | 'fileStorage' | 'clock' | 'createId' | 'inputActivity'>;

interface ThumbnailRequest {
  page: Page;
  /** The language of the labels that a template prints. */
  language: string;
  /** Returns the bytes of a JPEG file. It is called only when the cache has no current image. */
  renderImage(): Promise<Uint8Array>;
  signal?: AbortSignal;
}

export interface ThumbnailCache {
  /** Returns the path of an image of the page's current version. A first page's image becomes `Document.thumbPath`. */
  loadThumbnail(request: ThumbnailRequest): Promise<string>;
}

function getThumbnailPath({ page, language }: ThumbnailRequest, version: number): string {
  const templateParts = page.templateId ? [page.templateId, page.size, page.backgroundColor.slice(1), language] : [];
  return `${THUMBNAIL_DIRECTORY}/${[page.id, version, ...templateParts].join('-')}.jpg`;
}

async function deleteThumbnails(
  { database, fileStorage }: Pick<Services, 'database' | 'fileStorage'>,
  files: readonly ThumbnailFile[],
): Promise<void> {
  for (const { pageId, path } of files) {
    await fileStorage.deleteFile(path);
    await deleteThumbnail(database, pageId);
  }
}

function enqueueUnlessAborted<Result>(
  enqueue: LimitFunction,
  { page, signal }: ThumbnailRequest,
  task: () => Promise<Result>,
): Promise<Result> {
  return enqueue(() => {
    if (signal?.aborted) throw new Error(`the thumbnail request for pageId ${page.id} was aborted`);
    return task();
  });
}

export function createThumbnailCache(services: ThumbnailServices): ThumbnailCache {
  const { database, fileStorage, clock, inputActivity } = services;
  // A screen of thumbnails must not fill the database's queue, and a cached image must not wait for a rendering.
  const enqueueLookup = pLimit(2);
  const enqueueRendering = pLimit(2);

  async function recordFirstPage(page: Page, path: string): Promise<void> {
    if (page.index === 0) await setDocumentThumbnail(database, page.documentId, path);
  }

  async function lookUpImage(request: ThumbnailRequest): Promise<{ path: string; isCached: boolean }> {
    const { page } = request;
    await inputActivity.waitUntilIdle();
    const path = getThumbnailPath(request, await getVersion(database, 'page', page.id));
    if ((await fileStorage.getSize(path)) === null) return { path, isCached: false };
    if (page.index > 0) await saveThumbnail(database, { pageId: page.id, path, usedAt: clock.getTime() });
    await recordFirstPage(page, path);
    return { path, isCached: true };
  }

  async function storeImage({ page, renderImage }: ThumbnailRequest, path: string): Promise<void> {
    await inputActivity.waitUntilIdle();
    const temporaryPath = createTemporaryPath(services);
    await fileStorage.writeBytes(temporaryPath, await renderImage());
    const previousThumbnail = await findThumbnail(database, page.id);
    if (previousThumbnail && previousThumbnail.path !== path) await fileStorage.deleteFile(previousThumbnail.path);
    // The row precedes its file, so that an interruption cannot leave a file that eviction never finds.
    await saveThumbnail(database, { pageId: page.id, path, usedAt: clock.getTime() });
    await fileStorage.moveFile(temporaryPath, path);
    await recordFirstPage(page, path);
    await deleteThumbnails(services, await listExcessThumbnails(database, MAX_THUMBNAIL_COUNT));
  }

  return {
    async loadThumbnail(request) {
      const { path, isCached } = await enqueueUnlessAborted(enqueueLookup, request, () => lookUpImage(request));
      if (!isCached) await enqueueUnlessAborted(enqueueRendering, request, () => storeImage(request, path));
      return path;
    },
  };
}

/** Deletes the thumbnails of pages that no longer exist. */
export async function deleteOrphanedThumbnails(services: Pick<Services, 'database' | 'fileStorage'>): Promise<void> {
  await deleteThumbnails(services, await listOrphanedThumbnails(services.database));
}
