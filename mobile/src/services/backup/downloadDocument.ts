import {
  getEntryHashes,
  getPageEntryName,
  type Manifest,
  type RecordContent,
  STRUCTURE_ENTRY_NAME,
} from '../../domain/backup/backupRecord';
import { createDocumentAdapter } from '../../domain/backup/conflictCopy';
import { decodeAnnotations, decodeStructure, type DocumentStructure } from '../../domain/backup/documentCodec';
import { getItemAt } from '../../domain/collections';
import { type Annotations, NO_ANNOTATIONS } from '../../domain/documentContent';
import { type Document, type DocumentMetadata, documentMetadataSchema } from '../../domain/entities/document';
import { storedFilePathSchema } from '../../domain/entities/fields';
import { downloadEntry, storeDownloadedFile } from './downloadEntries';
import { loadPageHashes, snapshotStructure } from './snapshotDocument';
import type { SyncContext } from './syncContext';

/** A page whose annotations differ from the local ones. They stay on disk until they are written. */
export interface DownloadedPage {
  pageId: string;
  /** Null when the annotations get new ids, and so no longer encode to the downloaded chunks. */
  hashes: string[] | null;
  readAnnotations(): Promise<Annotations>;
}

export interface DownloadedDocument {
  fields: DocumentMetadata & Pick<Document, 'updatedAt' | 'pageCount'>;
  structure: DocumentStructure;
  changedPages: DownloadedPage[];
}

/** Returns a function that gives each entry a context whose progress covers that entry's share of the manifest. */
function divideProgress(context: SyncContext, manifest: Manifest): (hashes: readonly string[]) => SyncContext {
  const chunkCount = Object.values(manifest.entries).flat().length;
  let assignedCount = 0;
  return (hashes) => {
    const startCount = assignedCount;
    assignedCount += hashes.length;
    return {
      ...context,
      reportFraction: (fraction) => context.reportFraction((startCount + fraction * hashes.length) / chunkCount),
    };
  };
}

async function loadStructure(context: SyncContext, documentId: string, hashes: string[]): Promise<DocumentStructure> {
  const localEntry = await snapshotStructure(context, documentId);
  if (localEntry.hashes.join() === hashes.join()) return localEntry.structure;
  return decodeStructure(await context.fileStorage.readBytes(await downloadEntry(context, documentId, hashes)));
}

/** Downloads the files and pages of `manifest` that this device lacks. It changes no row. */
export async function downloadDocument(
  context: SyncContext,
  documentId: string,
  { metadata, updatedAt, manifest }: RecordContent,
): Promise<DownloadedDocument> {
  const { fileStorage } = context;
  const createEntryContext = divideProgress(context, manifest);
  const structureHashes = getEntryHashes(manifest, STRUCTURE_ENTRY_NAME);
  const remoteStructure = await loadStructure(createEntryContext(structureHashes), documentId, structureHashes);
  const { structure, adaptAnnotations } = createDocumentAdapter(documentId, remoteStructure);
  const fields = { ...documentMetadataSchema.parse(metadata), updatedAt, pageCount: structure.pages.length };

  const downloadedPathsByName = new Map<string, string>();
  for (const [name, hashes] of Object.entries(manifest.entries)) {
    const isMissingFile = storedFilePathSchema.safeParse(name).success && (await fileStorage.getSize(name)) === null;
    if (!isMissingFile) continue;
    downloadedPathsByName.set(name, await downloadEntry(createEntryContext(hashes), documentId, hashes));
  }

  const localHashes = await loadPageHashes(context, documentId);
  const changedPages: DownloadedPage[] = [];
  for (const remotePage of remoteStructure.pages) {
    const pageId = getItemAt(structure.pages, remotePage.index).id;
    const hashes = manifest.entries[getPageEntryName(remotePage.id)] ?? [];
    if ((localHashes.get(pageId) ?? []).join() === hashes.join()) continue;

    const path = hashes.length > 0 ? await downloadEntry(createEntryContext(hashes), documentId, hashes) : null;
    changedPages.push({
      pageId,
      hashes: pageId === remotePage.id ? hashes : null,
      readAnnotations: async () =>
        path === null
          ? NO_ANNOTATIONS
          : adaptAnnotations(decodeAnnotations(await fileStorage.readBytes(path), remotePage.id)),
    });
  }

  // Files are stored last, because the next launch deletes a stored file that no row references.
  for (const [name, downloadedPath] of downloadedPathsByName) await storeDownloadedFile(context, downloadedPath, name);
  return { fields, structure, changedPages };
}
