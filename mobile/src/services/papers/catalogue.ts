import {
  type CachedPaper,
  findCatalogueEntityTag,
  listPastPapers,
  replaceCatalogue,
} from '../../db/repositories/pastPaperRepository';
import { PAPER_CATEGORIES, type PastPaper, pastPaperSchema } from '../../domain/entities/pastPaper';
import type { Services } from '../services';

export type CatalogueServices = Pick<Services, 'apiClient' | 'database' | 'events'>;

/** Updates the cached catalogue. An unchanged catalogue costs one request with an empty response. */
export async function refreshCatalogue(
  { apiClient, database, events }: CatalogueServices,
  signal?: AbortSignal,
): Promise<void> {
  const header = { 'If-None-Match': await findCatalogueEntityTag(database) };
  const { data, response } = await apiClient.sendRequest((api) => api.GET('/papers', { params: { header } }), {
    signal,
  });
  if (response.status === 304) return;
  const papers = pastPaperSchema.array().parse(data satisfies PastPaper[]);
  await database.runTransaction((transaction) => replaceCatalogue(transaction, papers, response.headers.get('ETag')));
  events.emit('recordsChanged', ['pastPaper']);
}

/** Returns the cached papers: latest year first, then by category and id. */
export async function loadCatalogue({ database }: Pick<Services, 'database'>): Promise<CachedPaper[]> {
  const papers = await listPastPapers(database);
  const getCategoryIndex = (paper: PastPaper): number => PAPER_CATEGORIES.indexOf(paper.category);
  return papers.sort((first, second) => second.year - first.year || getCategoryIndex(first) - getCategoryIndex(second));
}
