import { createHash } from 'node:crypto';
import { PAPER_CATEGORIES } from '@galpi/mobile/src/domain/entities/pastPaper';
import { createPaperSearch } from '@galpi/mobile/src/domain/papers/paperFilter';
import { type Context, Hono } from 'hono';
import { etag } from 'hono/etag';
import parseRange from 'range-parser';
import { z } from 'zod';
import type { PaperSource } from '../samplePapers/generateSamplePapers';
import { requireSession } from './authentication';
import type { BackendState, ServedFile } from './backendState';
import { createHttpError, parseInput } from './responses';

const querySchema = z.object({
  category: z.enum(PAPER_CATEGORIES).nullable(),
  year: z.coerce.number().int().nullable(),
});

function hashContent(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

function storeFile({ filesByUrl }: BackendState, url: string, bytes: Uint8Array): string {
  const sha256 = hashContent(bytes);
  filesByUrl.set(url, { bytes, sha256 });
  return sha256;
}

/** Adds a paper to the catalogue, or replaces the one with its id. */
export function publishPaper(state: BackendState, { fields, file, explanationFile }: PaperSource): void {
  const fileUrl = `/files/${fields.id}.pdf`;
  const explanationFileUrl = `/files/explanations/${fields.id}.pdf`;
  state.papersById.set(fields.id, {
    ...fields,
    fileUrl,
    sizeBytes: file.length,
    fileSha256: storeFile(state, fileUrl, file),
    ...(explanationFile && {
      explanationFileUrl,
      explanationSizeBytes: explanationFile.length,
      explanationFileSha256: storeFile(state, explanationFileUrl, explanationFile),
    }),
  });
}

export function unpublishPaper({ papersById, filesByUrl }: BackendState, paperId: string): void {
  const paper = papersById.get(paperId);
  if (!paper) throw new Error(`paperId ${paperId} is not published`);
  papersById.delete(paperId);
  filesByUrl.delete(paper.fileUrl);
  if (paper.explanationFileUrl) filesByUrl.delete(paper.explanationFileUrl);
}

function sendFile(context: Context, { bytes, sha256 }: ServedFile): Response {
  const headers = { 'Content-Type': 'application/pdf', 'Accept-Ranges': 'bytes', ETag: `"${sha256}"` };
  const rangeHeader = context.req.header('Range');
  const isSameVersion = (context.req.header('If-Range') ?? headers.ETag) === headers.ETag;
  if (!rangeHeader || !isSameVersion) return context.body(bytes.slice(), 200, headers);

  const ranges = parseRange(bytes.length, rangeHeader);
  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  if (!range) return context.body(null, 416, { 'Content-Range': `bytes */${bytes.length}` });
  const contentRange = `bytes ${range.start}-${range.end}/${bytes.length}`;
  return context.body(bytes.slice(range.start, range.end + 1), 206, { ...headers, 'Content-Range': contentRange });
}

export function createPaperRoutes(state: BackendState): Hono {
  const routes = new Hono();

  routes.get('/papers', etag(), (context) => {
    requireSession(state, context);
    const { category, year, q: query = '' } = context.req.query();
    const filter = parseInput(querySchema, { category: category || null, year: year || null });
    const papers = createPaperSearch([...state.papersById.values()])({ ...filter, query });
    papers.sort((first, second) => second.year - first.year || first.id.localeCompare(second.id));
    return context.json(papers, 200, { ETag: `"${hashContent(JSON.stringify(papers))}"` });
  });

  routes.get('/files/*', (context) => {
    requireSession(state, context);
    const file = state.filesByUrl.get(context.req.path);
    if (!file) throw createHttpError(404, 'not_found');
    return sendFile(context, file);
  });

  return routes;
}
