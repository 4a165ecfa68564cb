import { ROWS_PER_STATEMENT } from '../../db/batchStatements';
import {
  type DocumentSummary,
  listDocumentsByIds,
  listDocumentSummaries,
} from '../../db/repositories/libraryRepository';
import { groupByKey } from '../../domain/collections';
import type { Document } from '../../domain/entities/document';
import type { PageMatch } from '../../domain/search/matchNavigation';
import { createSearchKey } from '../../domain/search/searchKey';
import type { Services } from '../services';
import { loadPagePreview, type PagePreview, searchPages } from './searchPages';

/** A common word is found in the first few pages. The limit doubles while nothing is found, to save round trips. */
const INITIAL_PAGES_PER_STATEMENT = 500;
/** Bounds how long one statement occupies the database's queue, and so delays the search for the next keystroke. */
const MAX_PAGES_PER_STATEMENT = 4000;

/** Bounds the number of previews that are read before any result is displayed. */
export const MAX_DOCUMENTS_PER_RESULT_BATCH = 4;
const MAX_RESULTS_PER_DOCUMENT = 3;

type SearchServices = Pick<Services, 'database' | 'inputActivity'>;

export type SearchResult =
  | { kind: 'title'; document: Document }
  | { kind: 'page'; document: DocumentSummary; pageId: string; pageIndex: number; preview: PagePreview | null }
  /** Stands for the document's remaining `pageCount` matching pages, of which `pageId` is the first. */
  | { kind: 'morePages'; document: DocumentSummary; pageId: string; pageCount: number };

export interface SearchResultBatch {
  results: SearchResult[];
  /** The documents whose pages the next batch searches. */
  remainingDocuments: readonly DocumentSummary[];
}

interface SearchOptions {
  /** Continues a search from the value in its previous batch. */
  remainingDocuments?: readonly DocumentSummary[];
  signal?: AbortSignal;
}

function takeBatch(documents: readonly DocumentSummary[], maxPageCount: number): DocumentSummary[] {
  const batch: DocumentSummary[] = [];
  let pageCount = 0;
  for (const document of documents) {
    pageCount += document.pageCount;
    if (batch.length === ROWS_PER_STATEMENT || (batch.length > 0 && pageCount > maxPageCount)) break;
    batch.push(document);
  }
  return batch;
}

async function searchTitles({ database }: SearchServices, searchKey: string): Promise<SearchResultBatch> {
  const documents = await listDocumentSummaries(database, { kind: 'all' });
  const ids = documents.filter(({ title }) => createSearchKey(title).includes(searchKey)).map(({ id }) => id);
  const matchingDocuments = await listDocumentsByIds(database, ids);
  return { results: matchingDocuments.map((document) => ({ kind: 'title', document })), remainingDocuments: documents };
}

async function loadDocumentResults(
  services: SearchServices,
  document: DocumentSummary,
  matches: readonly PageMatch[],
  searchKey: string,
): Promise<SearchResult[]> {
  const results: SearchResult[] = [];
  for (const { pageId, pageIndex } of matches.slice(0, MAX_RESULTS_PER_DOCUMENT)) {
    const preview = await loadPagePreview(services, pageId, searchKey);
    results.push({ kind: 'page', document, pageId, pageIndex, preview });
  }
  const otherMatches = matches.slice(MAX_RESULTS_PER_DOCUMENT);
  if (otherMatches[0]) {
    results.push({ kind: 'morePages', document, pageId: otherMatches[0].pageId, pageCount: otherMatches.length });
  }
  return results;
}

async function searchContent(
  services: SearchServices,
  documents: readonly DocumentSummary[],
  searchKey: string,
  maxPageCount: number,
): Promise<SearchResultBatch> {
  const documentIds = takeBatch(documents, maxPageCount).map(({ id }) => id);
  const matches = await searchPages(services, documentIds, searchKey);
  const matchesByDocumentId = groupByKey(matches, (match) => match.documentId);
  const matchingDocuments = documents.filter(({ id }) => matchesByDocumentId.has(id));
  const results: SearchResult[] = [];
  for (const document of matchingDocuments.slice(0, MAX_DOCUMENTS_PER_RESULT_BATCH)) {
    const documentMatches = matchesByDocumentId.get(document.id) ?? [];
    results.push(...(await loadDocumentResults(services, document, documentMatches, searchKey)));
  }
  const deferredDocuments = matchingDocuments.slice(MAX_DOCUMENTS_PER_RESULT_BATCH);
  return { results, remainingDocuments: [...deferredDocuments, ...documents.slice(documentIds.length)] };
}

/**
 * Returns the next results: matching titles first, then pages, with the most recently opened documents first. It stops
 * as soon as it has any, so the first results do not wait for the rest of the library.
 */
export async function searchLibrary(
  services: SearchServices,
  searchKey: string,
  { remainingDocuments, signal }: SearchOptions = {},
): Promise<SearchResultBatch> {
  let batch: SearchResultBatch = remainingDocuments
    ? { results: [], remainingDocuments }
    : await searchTitles(services, searchKey);
  let maxPageCount = INITIAL_PAGES_PER_STATEMENT;
  while (batch.results.length === 0 && batch.remainingDocuments.length > 0 && !signal?.aborted) {
    batch = await searchContent(services, batch.remainingDocuments, searchKey, maxPageCount);
    maxPageCount = Math.min(2 * maxPageCount, MAX_PAGES_PER_STATEMENT);
  }
  return batch;
}
