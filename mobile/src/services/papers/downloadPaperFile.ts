import { isApiError } from '../../api/apiError';
import { runUntilAborted } from '../../api/requestControl';
import { findFolder } from '../../db/repositories/folderRepository';
import { listPaperCopies } from '../../db/repositories/paperCopyRepository';
import { findPastPaper } from '../../db/repositories/pastPaperRepository';
import { deletePendingDownload, insertPendingDownload } from '../../db/repositories/pendingDownloadRepository';
import { PAST_PAPERS_FOLDER_ID } from '../../domain/entities/folder';
import { type DownloadRequest, findRemoteFile, getPaperFileId, type RemoteFile } from '../../domain/papers/paperFile';
import { importPdf } from '../import/importPdf';
import { runLibraryChange } from '../library/libraryChange';
import { restoreFromTrash } from '../library/trash';
import type { Services } from '../services';
import { createTemporaryPath } from '../storedFiles';
import { refreshCatalogue } from './catalogue';
import { isStaleRecordError, isTransientError, PaperUnavailableError } from './downloadErrors';
import { completePartialFile, type DownloadOptions, getPartialPath } from './partialFile';

/** The delay before each of the three retries. */
const RETRY_DELAYS_MS = [1000, 3000, 6000];

async function getRemoteFile({ database }: Services, { paperId, fileKind }: DownloadRequest): Promise<RemoteFile> {
  const paper = await findPastPaper(database, paperId);
  const file = paper?.isPublished ? findRemoteFile(paper, fileKind) : null;
  if (!file) throw new PaperUnavailableError(`the catalogue has no ${fileKind} file for paperId ${paperId}`);
  return file;
}

async function downloadWithRetries(
  services: Services,
  request: DownloadRequest,
  options: DownloadOptions,
): Promise<void> {
  const fileId = getPaperFileId(request);
  let isRecordStale = false;
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      if (isRecordStale) await refreshCatalogue(services, options.signal);
      return await completePartialFile(services, fileId, await getRemoteFile(services, request), options);
    } catch (error) {
      isRecordStale = isStaleRecordError(error);
      if (isRecordStale) await services.fileStorage.deleteFile(getPartialPath(fileId));
      const delayMs = RETRY_DELAYS_MS[retryCount];
      if (delayMs === undefined || !(isRecordStale || isTransientError(error))) throw error;
      await runUntilAborted(() => new Promise((resolve) => setTimeout(resolve, delayMs)), options.signal);
    }
  }
}

/** Creates the "Past papers" folder, or restores it from Trash without its other contents. */
async function ensurePastPapersFolder(services: Services, name: string): Promise<void> {
  const folder = await findFolder(services.database, PAST_PAPERS_FOLDER_ID);
  if (folder === null) {
    await runLibraryChange(services, ({ timestamp, writeFolders }) =>
      writeFolders([
        {
          id: PAST_PAPERS_FOLDER_ID,
          name,
          parentId: null,
          createdAt: timestamp,
          updatedAt: timestamp,
          deletedAt: null,
        },
      ]),
    );
  } else if (folder.deletedAt !== null) {
    await restoreFromTrash(services, { folderIds: [folder.id], documentIds: [] });
  }
}

async function importDownload(services: Services, request: DownloadRequest, signal: AbortSignal): Promise<string> {
  const sourcePaperId = getPaperFileId(request);
  const kind = request.fileKind === 'questions' ? 'pastPaper' : 'pdf';
  const temporaryPath = createTemporaryPath(services);
  await ensurePastPapersFolder(services, request.folderName);
  await services.fileStorage.moveFile(getPartialPath(sourcePaperId), temporaryPath);
  const document = await importPdf(
    services,
    { temporaryPath, title: request.title, folderId: PAST_PAPERS_FOLDER_ID, kind, sourcePaperId },
    { signal },
  );
  return document.id;
}

/** Deletes a download's partial file and its record. */
export async function discardDownload({ database, fileStorage }: Services, fileId: string): Promise<void> {
  await fileStorage.deleteFile(getPartialPath(fileId));
  await deletePendingDownload(database, fileId);
}

/** Returns whether a download that failed with `error` stays pending, to be resumed later. */
export function isResumableError(error: unknown): boolean {
  return isTransientError(error) || isApiError(error, 'not_authenticated');
}

/**
 * Returns the id of the document that holds the requested file. An existing copy is reused, and restored if it is in
 * Trash; otherwise the file is downloaded, continuing an earlier attempt, into the "Past papers" folder.
 */
export async function downloadPaperFile(
  services: Services,
  request: DownloadRequest,
  options: DownloadOptions,
): Promise<string> {
  const fileId = getPaperFileId(request);
  const copy = (await listPaperCopies(services.database)).get(fileId);
  if (copy) {
    if (copy.isInTrash) await restoreFromTrash(services, { folderIds: [], documentIds: [copy.documentId] });
    await discardDownload(services, fileId);
    return copy.documentId;
  }

  await insertPendingDownload(services.database, request);
  try {
    await downloadWithRetries(services, request, options);
    const documentId = await importDownload(services, request, options.signal);
    await discardDownload(services, fileId);
    return documentId;
  } catch (error) {
    if (options.signal.aborted || !isResumableError(error)) await discardDownload(services, fileId);
    throw error;
  }
}
