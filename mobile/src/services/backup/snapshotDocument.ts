import { listAnnotations } from '../../db/repositories/annotationRepository';
import { listAttachments } from '../../db/repositories/attachmentRepository';
import {
  findFileHashes,
  listPageHashes,
  saveFileHashes,
  savePageHashes,
} from '../../db/repositories/chunkCacheRepository';
import { listDocumentClips } from '../../db/repositories/clipRepository';
import { findPage, listPages } from '../../db/repositories/pageRepository';
import { getVersion } from '../../db/repositories/recordVersionRepository';
import { CHUNK_SIZE_BYTES, getPageEntryName, STRUCTURE_ENTRY_NAME } from '../../domain/backup/backupRecord';
import { type DocumentStructure, encodeAnnotations, encodeStructure } from '../../domain/backup/documentCodec';
import { flattenAnnotations } from '../../domain/documentContent';
import type { Document } from '../../domain/entities/document';
import type { SyncContext } from './syncContext';

/** One manifest entry, with a way to read its chunks again when the server lacks them. */
export interface SnapshotEntry {
  name: string;
  hashes: string[];
  /** Only a PDF or clip image has one. */
  fileSizeBytes?: number;
  readChunk(chunkIndex: number): Promise<Uint8Array>;
}

function sliceChunk(bytes: Uint8Array, chunkIndex: number): Uint8Array {
  return bytes.slice(chunkIndex * CHUNK_SIZE_BYTES, (chunkIndex + 1) * CHUNK_SIZE_BYTES);
}

async function hashChunks(
  context: SyncContext,
  sizeBytes: number,
  readChunk: SnapshotEntry['readChunk'],
): Promise<string[]> {
  const hashes: string[] = [];
  for (let chunkIndex = 0; chunkIndex * CHUNK_SIZE_BYTES < sizeBytes; chunkIndex += 1) {
    await context.yieldToInput();
    hashes.push(await context.hashBytes(await readChunk(chunkIndex)));
  }
  return hashes;
}

async function hashPage(context: SyncContext, pageId: string): Promise<string[]> {
  const { database } = context;
  // The version is read first, so that an edit in between leaves the cache entry outdated instead of wrong.
  const pageVersion = await getVersion(database, 'page', pageId);
  const annotations = await listAnnotations(database, [pageId]);
  const bytes = flattenAnnotations(annotations).length > 0 ? encodeAnnotations(annotations) : new Uint8Array();
  const hashes = await hashChunks(context, bytes.length, async (chunkIndex) => sliceChunk(bytes, chunkIndex));
  await database.runTransaction(async (transaction) => {
    if (await findPage(transaction, pageId)) await savePageHashes(transaction, [{ id: pageId, pageVersion, hashes }]);
  });
  return hashes;
}

/** Returns the chunk hashes of each annotated page by id, reading only the pages whose hashes are not cached. */
export async function loadPageHashes(context: SyncContext, documentId: string): Promise<Map<string, string[]>> {
  const hashesByPageId = new Map<string, string[]>();
  for (const [pageId, cachedHashes] of await listPageHashes(context.database, documentId)) {
    const hashes = cachedHashes ?? (await hashPage(context, pageId));
    if (hashes.length > 0) hashesByPageId.set(pageId, hashes);
  }
  return hashesByPageId;
}

async function snapshotPages(context: SyncContext, documentId: string): Promise<SnapshotEntry[]> {
  return [...(await loadPageHashes(context, documentId))].map(([pageId, hashes]) => ({
    name: getPageEntryName(pageId),
    hashes,
    readChunk: async (chunkIndex) =>
      sliceChunk(encodeAnnotations(await listAnnotations(context.database, [pageId])), chunkIndex),
  }));
}

async function snapshotFile(context: SyncContext, path: string): Promise<SnapshotEntry> {
  const { database, fileStorage } = context;
  const readChunk = (chunkIndex: number): Promise<Uint8Array> =>
    fileStorage.readBytes(path, { offset: chunkIndex * CHUNK_SIZE_BYTES, length: CHUNK_SIZE_BYTES });

  const fileSizeBytes = await fileStorage.getSize(path);
  if (fileSizeBytes === null) throw new Error(`no file exists at path ${path}`);
  let hashes = await findFileHashes(database, path);
  if (!hashes) {
    hashes = await hashChunks(context, fileSizeBytes, readChunk);
    await saveFileHashes(database, path, hashes);
  }
  return { name: path, hashes, fileSizeBytes, readChunk };
}

export async function snapshotStructure(
  context: SyncContext,
  documentId: string,
): Promise<SnapshotEntry & { structure: DocumentStructure }> {
  const { database } = context;
  const structure = {
    documentId,
    pages: await listPages(database, documentId),
    ...(await listAttachments(database, documentId)),
  };
  const bytes = encodeStructure(structure);
  const readChunk = async (chunkIndex: number): Promise<Uint8Array> => sliceChunk(bytes, chunkIndex);
  return {
    structure,
    name: STRUCTURE_ENTRY_NAME,
    hashes: await hashChunks(context, bytes.length, readChunk),
    readChunk,
  };
}

/**
 * Describes a document's content as chunks, reading only the pages that changed since the last snapshot. It holds no
 * transaction, so the caller must check that the document's version is unchanged afterwards.
 */
export async function snapshotDocument(context: SyncContext, document: Document): Promise<SnapshotEntry[]> {
  const structureEntry = await snapshotStructure(context, document.id);
  // Pages come first, so that they upload before a further edit can outdate them.
  const entries = [...(await snapshotPages(context, document.id)), structureEntry];

  const clips = await listDocumentClips(context.database, document.id);
  const pagePaths = structureEntry.structure.pages.map((page) => page.filePath);
  for (const path of new Set([document.filePath, ...pagePaths, ...clips.map((clip) => clip.imagePath)])) {
    if (path !== null) entries.push(await snapshotFile(context, path));
  }
  return entries;
}
