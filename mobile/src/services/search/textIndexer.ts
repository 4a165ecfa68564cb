import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  findNewestPageId,
  insertPageTexts,
  listUnindexedFiles,
  listUnindexedPages,
  type PageText,
} from '../../db/repositories/pageTextRepository';
import { splitIntoBatches } from '../../domain/collections';
import { isPdfError } from '../../domain/pdfError';
import type { PdfPageReference } from '../../domain/pdfFile';
import { joinTextRuns } from '../../domain/search/pageMatches';
import { isStorageFullError } from '../../domain/storageErrors';
import type { Services } from '../services';

/** The most text that is held in memory, and the most work that a restart repeats. */
export const PAGES_PER_COMMIT = 16;

/** Each `recordsChanged` event restarts the open searches, which need time to finish in between. */
const CHANGE_EVENT_INTERVAL_MS = 2000;

export interface IndexProgress {
  processedPageCount: number;
  totalPageCount: number;
}

/** Extracts the text of PDF pages in the background. Its promises resolve when it is idle, and never reject. */
export interface TextIndexer {
  /** `progress` is null while there is nothing to index. */
  store: StoreApi<{ progress: IndexProgress | null }>;
  /** Indexes every page that has no stored text, starting with those of `priorityDocumentId`. */
  indexPages(priorityDocumentId?: string): Promise<void>;
  /** Calls `indexPages` only when a page was added since it last ran, and so is cheap enough to follow every edit. */
  indexAddedPages(): Promise<void>;
}

type IndexerServices = Pick<
  Services,
  'database' | 'fileStorage' | 'pdfClient' | 'inputActivity' | 'events' | 'clock' | 'reportError'
>;

export function createTextIndexer(services: IndexerServices): TextIndexer {
  const { database, fileStorage, pdfClient, inputActivity, events, clock, reportError } = services;
  const store: TextIndexer['store'] = createStore(() => ({ progress: null as IndexProgress | null }));
  /** Pages that crashed the worker. They are tried again at the next launch. */
  const failedPageKeys = new Set<string>();
  let activeRun: Promise<void> | null = null;
  let isPassRequested = false;
  let priorityDocumentId: string | undefined;
  let newestPageId: string | null = null;
  let changeEmittedAt = 0;

  /** Returns null when the worker fails on the page. */
  async function extractText(page: PdfPageReference): Promise<string | null> {
    const pageKey = `${page.filePath}#${page.sourcePageIndex}`;
    if (failedPageKeys.has(pageKey)) return null;
    await inputActivity.waitUntilIdle();
    try {
      return joinTextRuns((await pdfClient.getText(page, { priority: 'background' })).runs).text;
    } catch (error) {
      if (isPdfError(error, 'damaged')) return '';
      if (!isPdfError(error, 'workerFailed')) throw error;
      failedPageKeys.add(pageKey);
      reportError(error);
      return null;
    }
  }

  function emitTextChange(): void {
    changeEmittedAt = clock.getTime();
    events.emit('recordsChanged', ['pageText']);
  }

  async function indexBatch(pages: readonly PdfPageReference[]): Promise<void> {
    const texts: PageText[] = [];
    for (const page of pages) {
      const text = await extractText(page);
      if (text !== null) texts.push({ ...page, text });
    }
    await inputActivity.waitUntilIdle();
    await database.runTransaction((transaction) => insertPageTexts(transaction, texts));
    store.setState(({ progress }) => ({
      progress: progress && { ...progress, processedPageCount: progress.processedPageCount + pages.length },
    }));
    if (clock.getTime() - changeEmittedAt >= CHANGE_EVENT_INTERVAL_MS) emitTextChange();
  }

  /** Leaves a missing, locked or unreadable file for a later pass. */
  async function indexFile(filePath: string): Promise<void> {
    if ((await fileStorage.getSize(filePath)) === null) return;
    try {
      for (const pages of splitIntoBatches(await listUnindexedPages(database, filePath), PAGES_PER_COMMIT)) {
        await indexBatch(pages);
        if (isPassRequested) return;
      }
    } catch (error) {
      if (isStorageFullError(error)) throw error;
      if (!isPdfError(error, 'passwordRequired')) reportError(error);
    }
  }

  /** Ends early when another pass is requested, so that the new priority applies at once. */
  async function runPass(): Promise<void> {
    await inputActivity.waitUntilIdle();
    isPassRequested = false;
    newestPageId = await findNewestPageId(database);
    const files = await listUnindexedFiles(database);
    if (files.length === 0) return;
    const priorityFiles = priorityDocumentId ? await listUnindexedFiles(database, priorityDocumentId) : [];
    const processedPageCount = store.getState().progress?.processedPageCount ?? 0;
    const totalPageCount = files.reduce((sum, file) => sum + file.pageCount, processedPageCount);
    store.setState({ progress: { processedPageCount, totalPageCount } });
    for (const filePath of new Set([...priorityFiles, ...files].map((file) => file.filePath))) {
      await indexFile(filePath);
      if (isPassRequested) break;
    }
    emitTextChange();
  }

  async function runRequestedPasses(): Promise<void> {
    try {
      while (isPassRequested) await runPass();
    } catch (error) {
      // Pages remain unindexed, so the next `indexAddedPages` must start a pass although no page was added.
      newestPageId = null;
      reportError(error);
    }
    activeRun = null;
    store.setState({ progress: null });
  }

  function indexPages(documentId?: string): Promise<void> {
    priorityDocumentId = documentId ?? priorityDocumentId;
    isPassRequested = true;
    activeRun ??= runRequestedPasses();
    return activeRun;
  }

  async function indexAddedPages(): Promise<void> {
    await inputActivity.waitUntilIdle();
    if ((await findNewestPageId(database)) !== newestPageId) await indexPages();
  }

  return { store, indexPages, indexAddedPages: () => indexAddedPages().catch(reportError) };
}
