import { listFolders } from '../../db/repositories/folderRepository';
import { countDocumentsByFolder, listDocuments } from '../../db/repositories/libraryRepository';
import { findPage } from '../../db/repositories/pageRepository';
import { hasCardClips } from '../../db/repositories/reviewRepository';
import type { Document } from '../../domain/entities/document';
import { buildFolderTree, type FolderNode } from '../../domain/library/folderTree';
import type { Services } from '../services';

export interface ReadingProgress {
  document: Document;
  pageIndex: number;
}

export interface LibraryOverview {
  folderTree: FolderNode[];
  documentCount: number;
  /** The position in the document that was opened last. */
  readingProgress: ReadingProgress | null;
  /** Known long before the review queue, so that the Review card does not move the list by appearing late. */
  hasReviewCards: boolean;
}

async function findReadingProgress({ database }: Pick<Services, 'database'>): Promise<ReadingProgress | null> {
  const [document] = await listDocuments(database, { scope: { kind: 'recent' }, sortOrder: 'lastOpened', limit: 1 });
  if (!document) return null;
  const page = document.readingPosition && (await findPage(database, document.readingPosition.pageId));
  return { document, pageIndex: page?.index ?? 0 };
}

export async function loadLibraryOverview(services: Pick<Services, 'database'>): Promise<LibraryOverview> {
  const [folders, documentCounts, readingProgress, hasReviewCards] = await Promise.all([
    listFolders(services.database),
    countDocumentsByFolder(services.database),
    findReadingProgress(services),
    hasCardClips(services.database),
  ]);
  const documentCount = [...documentCounts.values()].reduce((sum, count) => sum + count, 0);
  return { folderTree: buildFolderTree(folders, documentCounts), documentCount, readingProgress, hasReviewCards };
}
