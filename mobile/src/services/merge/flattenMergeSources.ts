import {
  listDocumentFilePaths,
  listFileOwnerIds,
  listPageUsages,
  replacePageSource,
} from '../../db/repositories/fileUsageRepository';
import { getItemAt } from '../../domain/collections';
import { isPdfError } from '../../domain/pdfError';
import { MAX_OUTPUT_BYTE_COUNT, type PdfPageReference } from '../../domain/pdfFile';
import type { Services } from '../services';
import { createTemporaryPath, storeFile } from '../storedFiles';

const SAMPLE_RASTER_SIZE = { width: 256, height: 256 };

/** Out of 255. Allows for rounding between two renderings of the same content. */
const MAX_PIXEL_DIFFERENCE = 16;

async function canFlattenFile(
  { pdfClient, fileStorage }: Services,
  filePath: string,
  usedPageCount: number,
): Promise<boolean> {
  const { pageCount, isEncrypted } = await pdfClient.getFileInfo(filePath);
  const estimatedByteCount = (((await fileStorage.getSize(filePath)) ?? 0) * usedPageCount) / pageCount;
  // A copy of an encrypted file would lose its password, and a copy of every page would equal the file.
  return !isEncrypted && usedPageCount < pageCount && estimatedByteCount <= MAX_OUTPUT_BYTE_COUNT;
}

async function verifyCopy({ pdfClient }: Services, copyPath: string, sources: PdfPageReference[]): Promise<void> {
  const { pageCount } = await pdfClient.getFileInfo(copyPath);
  if (pageCount !== sources.length) throw new Error(`flattened pageCount ${pageCount} is not ${sources.length}`);
  const sampleIndex = Math.floor(pageCount / 2);
  const expected = await pdfClient.renderGrayscale(getItemAt(sources, sampleIndex), SAMPLE_RASTER_SIZE);
  const actual = await pdfClient.renderGrayscale(
    { filePath: copyPath, sourcePageIndex: sampleIndex },
    SAMPLE_RASTER_SIZE,
  );
  const isDifferent = expected.pixels.some(
    (value, index) => Math.abs(value - getItemAt(actual.pixels, index)) > MAX_PIXEL_DIFFERENCE,
  );
  if (isDifferent) throw new Error(`flattened page at index ${sampleIndex} renders differently from its source`);
}

async function storeVerifiedCopy(services: Services, sources: PdfPageReference[]): Promise<string> {
  const temporaryPath = createTemporaryPath(services);
  try {
    await services.pdfClient.writePdf(sources, temporaryPath);
    await verifyCopy(services, temporaryPath, sources);
    return await storeFile(services, temporaryPath, 'pdf');
  } finally {
    await services.fileStorage.deleteFile(temporaryPath);
  }
}

async function flattenFile(services: Services, filePath: string, deletedIds: ReadonlySet<string>): Promise<void> {
  const { database, events } = services;
  const hasRemainingOwner = (await listFileOwnerIds(database, filePath)).some((id) => !deletedIds.has(id));
  if (hasRemainingOwner) return;
  const usages = (await listPageUsages(database, filePath)).filter((usage) => !deletedIds.has(usage.documentId));
  const usedIndexes = new Set(usages.map((usage) => usage.sourcePageIndex));
  if (usedIndexes.size === 0 || !(await canFlattenFile(services, filePath, usedIndexes.size))) return;

  const sources = [...usedIndexes].map((sourcePageIndex) => ({ filePath, sourcePageIndex }));
  const copyPath = await storeVerifiedCopy(services, sources);
  await database.runTransaction(async (transaction) => {
    for (const [index, source] of sources.entries()) {
      await replacePageSource(transaction, source, { filePath: copyPath, sourcePageIndex: index });
    }
  });
  for (const documentId of new Set(usages.map((usage) => usage.documentId)))
    events.emit('documentReplaced', { documentId });
  events.emit('recordsChanged', ['document', 'page']);
}

/**
 * Call it before permanently deleting `documentIds`. It copies the pages that other documents merged from them into a
 * new file, so that the rest of each source file can be freed. Where that is not possible, the merged pages keep the
 * source file. The pages look the same afterwards, so neither `updatedAt` nor a backup version changes.
 */
export async function flattenMergeSources(services: Services, documentIds: readonly string[]): Promise<void> {
  const deletedIds = new Set(documentIds);
  for (const filePath of await listDocumentFilePaths(services.database, documentIds)) {
    try {
      await flattenFile(services, filePath, deletedIds);
    } catch (error) {
      const isExpected = isPdfError(error, 'passwordRequired') || isPdfError(error, 'outputTooLarge');
      if (!isExpected) services.reportError(error);
    }
  }
}
