import { ROWS_PER_STATEMENT } from '../../db/batchStatements';
import {
  type DocumentSummary,
  listDocumentsByIds,
  listDocumentSummaries,
} from '../../db/repositories/libraryRepository';
import { groupByKey } from '../../domain/collections';
import type { Document } from '../../domain/entities/document';
import { createSearchKey } from '../../domain/search/searchKey';
import type { Services } from '../services';
import { searchPages } from './searchPages';

/** Keeps each statement short, because saving ink shares the database's queue. */
const PAGES_PER_BATCH = 500;

const MAX_RESULTS_PER_DOCUMENT = 3;

type SearchServices = Pick<Services, 'database' | 'inputActivity'>;

export type SearchResult =
  | { kind: 'title'; document: Document }
  | { kind: 'page'; document: DocumentSummary; pageId: string; pageIndex: number }
  /** Stands for the document's remaining `pageCount` matching pages, of which `pageId` is the first. */
  | { kind: 'morePages'; document: DocumentSummary; pageId: string; pageCount: number };

export interface SearchResultBatch {
  results: SearchResult[];
  /** The documents whose content has not been searched yet. */
  remainingDocuments: readonly DocumentSummary[];
}

interface SearchOptions {
  /** Continues a search from the value in its previous batch. */
  remainingDocuments?: readonly DocumentSummary[];
  signal?: AbortSignal;
}

function takeBatch(documents: readonly DocumentSummary[]): DocumentSummary[] {
  const batch: DocumentSummary[] = [];
  let pageCount = 0;
  for (const document of documents) {
    pageCount += document.pageCount;
    if (batch.length === ROWS_PER_STATEMENT || (batch.length > 0 && pageCount > PAGES_PER_BATCH)) break;
    batch.push(document);
  }
  return batch;
}

async function searchTitles(
  { database }: SearchServices,
  documents: readonly DocumentSummary[],
  searchKey: string,
): Promise<SearchResult[]> {
  const ids = documents.filter(({ title }) => createSearchKey(title).includes(searchKey)).map(({ id }) => id);
  return (await listDocumentsByIds(database, ids)).map((document) => ({ kind: 'title', document }));
}

async function searchContent(
  services: SearchServices,
  documents: readonly DocumentSummary[],
  searchKey: string,
): Promise<SearchResult[]> {
  const documentIds = documents.map(({ id }) => id);
  const matchesByDocumentId = groupByKey(
    await searchPages(services, documentIds, searchKey),
    (match) => match.documentId,
  );
  return documents.flatMap((document) => {
    const matches = matchesByDocumentId.get(document.id) ?? [];
    return matches
      .slice(0, MAX_RESULTS_PER_DOCUMENT + 1)
      .map(({ pageId, pageIndex }, index): SearchResult =>
        index < MAX_RESULTS_PER_DOCUMENT
          ? { kind: 'page', document, pageId, pageIndex }
          : { kind: 'morePages', document, pageId, pageCount: matches.length - index },
      );
  });
}

/**
 * Returns the next results: matching titles first, then pages, with the most recently opened documents first. It stops
 * as soon as it has any, so the first results do not wait for the rest of the library.
 */
export async function searchLibrary(
  services: SearchServices,
  searchKey: string,
  options: SearchOptions = {},
): Promise<SearchResultBatch> {
  let remainingDocuments =
    options.remainingDocuments ?? (await listDocumentSummaries(services.database, { kind: 'all' }));
  let results = options.remainingDocuments ? [] : await searchTitles(services, remainingDocuments, searchKey);
  while (results.length === 0 && remainingDocuments.length > 0 && !options.signal?.aborted) {
    const batch = takeBatch(remainingDocuments);
    results = await searchContent(services, batch, searchKey);
    remainingDocuments = remainingDocuments.slice(batch.length);
  }
  return { results, remainingDocuments };
}
