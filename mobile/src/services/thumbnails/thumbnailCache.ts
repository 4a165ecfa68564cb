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

/** Returns the path of an image of the page's current version. A first page's image becomes `Document.thumbPath`. */
export async function loadThumbnail(services: ThumbnailServices, request: ThumbnailRequest): Promise<string> {
  const { database, fileStorage, clock, inputActivity } = services;
  const { page } = request;
  await inputActivity.waitUntilIdle();
  const path = getThumbnailPath(request, await getVersion(database, 'page', page.id));
  const thumbnail = { pageId: page.id, path, usedAt: clock.getTime() };

  if ((await fileStorage.getSize(path)) === null) {
    const temporaryPath = createTemporaryPath(services);
    await fileStorage.writeBytes(temporaryPath, await request.renderImage());
    const previousThumbnail = await findThumbnail(database, page.id);
    if (previousThumbnail && previousThumbnail.path !== path) await fileStorage.deleteFile(previousThumbnail.path);
    // The row precedes its file, so that an interruption cannot leave a file that eviction never finds.
    await saveThumbnail(database, thumbnail);
    await fileStorage.moveFile(temporaryPath, path);
    await deleteThumbnails(services, await listExcessThumbnails(database, MAX_THUMBNAIL_COUNT));
  } else if (page.index > 0) {
    await saveThumbnail(database, thumbnail);
  }
  if (page.index === 0) await setDocumentThumbnail(database, page.documentId, path);
  return path;
}

/** Deletes the thumbnails of pages that no longer exist. */
export async function deleteOrphanedThumbnails(services: Pick<Services, 'database' | 'fileStorage'>): Promise<void> {
  await deleteThumbnails(services, await listOrphanedThumbnails(services.database));
}
