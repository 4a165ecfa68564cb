import { getItemAt } from '../../domain/collections';
import { type Document, MAX_PAGE_COUNT } from '../../domain/entities/document';
import { createPdfPage } from '../../domain/entities/page';
import type { Size } from '../../domain/geometry';
import {
  assertImportableSize,
  hasPdfHeader,
  hasPdfTrailer,
  HEADER_SEARCH_BYTE_COUNT,
  ImportError,
  MAX_PASSWORD_ATTEMPT_COUNT,
  TRAILER_SEARCH_BYTE_COUNT,
} from '../../domain/importRules';
import { normalizeName } from '../../domain/library/itemNames';
import { isPdfError, PdfError, throwIfCancelled } from '../../domain/pdfError';
import type { PdfOutlineItem } from '../../domain/pdfFile';
import type { PdfRequestOptions } from '../../pdf/pdfClient';
import { savePassword } from '../../pdf/pdfPasswords';
import type { ExternalFile } from '../../platform/fileExchange';
import { createDocument, type NewDocument } from '../documents/createDocument';
import type { Services } from '../services';
import { createTemporaryPath, storeFile } from '../storedFiles';
import { findAcceptedPassword, isPdfLocked } from './unlockPdf';

/** The overall progress when the file has been copied, and when its pages have been read. */
const COPIED_FRACTION = 0.2;
const INSPECTED_FRACTION = 0.9;

export interface PdfImport extends Pick<NewDocument, 'title' | 'folderId' | 'kind' | 'sourcePaperId'> {
  /** A path from `createTemporaryPath`. The import moves or deletes the file. */
  temporaryPath: string;
}

export interface ImportOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Asks the user for the file's password. Null cancels the import. */
  requestPassword?(remainingAttemptCount: number): Promise<string | null>;
}

interface PdfStructure {
  password: string | undefined;
  pageSizes: Size[];
  outline: PdfOutlineItem[];
}

async function assertCompletePdf({ fileStorage }: Services, path: string): Promise<void> {
  const byteCount = (await fileStorage.getSize(path)) ?? 0;
  assertImportableSize(byteCount);
  if (!hasPdfHeader(await fileStorage.readBytes(path, { offset: 0, length: HEADER_SEARCH_BYTE_COUNT }))) {
    throw new ImportError('notPdf', `file at ${path} has no PDF header`);
  }
  const offset = Math.max(0, byteCount - TRAILER_SEARCH_BYTE_COUNT);
  if (!hasPdfTrailer(await fileStorage.readBytes(path, { offset, length: TRAILER_SEARCH_BYTE_COUNT }))) {
    throw new ImportError('damaged', `file at ${path} does not end with a PDF trailer`);
  }
}

async function promptForPassword(services: Services, path: string, options: ImportOptions): Promise<string> {
  const { requestPassword, signal } = options;
  for (let remainingCount = MAX_PASSWORD_ATTEMPT_COUNT; requestPassword && remainingCount > 0; remainingCount -= 1) {
    const typedPassword = await requestPassword(remainingCount);
    if (typedPassword === null) throw new ImportError('cancelled', 'password prompt was dismissed');
    const password = await findAcceptedPassword(services, path, typedPassword, signal);
    if (password !== null) return password;
  }
  throw new ImportError('wrongPassword', `no supplied password opens the file at ${path}`);
}

/** A file whose pages can be read is usable without its outline. */
async function readOutline(
  { pdfClient }: Services,
  path: string,
  options: PdfRequestOptions,
): Promise<PdfOutlineItem[]> {
  try {
    return await pdfClient.getOutline(path, options);
  } catch (error) {
    if (isPdfError(error, 'damaged')) return [];
    throw error;
  }
}

async function readStructure(services: Services, path: string, options: ImportOptions): Promise<PdfStructure> {
  const { pdfClient } = services;
  const { signal, onProgress } = options;
  const isLocked = await isPdfLocked(services, path, { signal });
  const password = isLocked ? await promptForPassword(services, path, options) : undefined;
  const { pageCount } = await pdfClient.getFileInfo(path, { signal, password });
  if (pageCount === 0) throw new ImportError('damaged', `file at ${path} has no pages`);
  if (pageCount > MAX_PAGE_COUNT) {
    throw new ImportError('tooManyPages', `pageCount ${pageCount} exceeds the limit of ${MAX_PAGE_COUNT}`);
  }
  const pageSizes = await pdfClient.getPageSizes(path, {
    signal,
    password,
    onProgress: (fraction) => onProgress?.(COPIED_FRACTION + fraction * (INSPECTED_FRACTION - COPIED_FRACTION)),
  });
  return { password, pageSizes, outline: await readOutline(services, path, { signal, password }) };
}

function createPdfDocument(
  services: Services,
  fields: NewDocument & { filePath: string },
  { pageSizes, outline }: PdfStructure,
): Promise<Document> {
  const { id: documentId, filePath } = fields;
  const pages = pageSizes.map((size, index) =>
    createPdfPage({ id: services.createId(), documentId, index }, { ...size, filePath, sourcePageIndex: index }),
  );
  const outlineEntries = outline.map(({ title, depth, sourcePageIndex }, sortOrder) => ({
    id: services.createId(),
    documentId,
    targetPageId: getItemAt(pages, sourcePageIndex).id,
    title: normalizeName(title.replaceAll('\0', '')),
    depth,
    sortOrder,
  }));
  return createDocument(services, fields, { pages, outlineEntries });
}

/** Adds a PDF to the library. It throws an `ImportError` when the file is refused or the import is cancelled. */
export async function importPdf(
  services: Services,
  { temporaryPath, ...fields }: PdfImport,
  options: ImportOptions = {},
): Promise<Document> {
  try {
    await assertCompletePdf(services, temporaryPath);
    options.onProgress?.(COPIED_FRACTION);
    const structure = await readStructure(services, temporaryPath, options);
    const filePath = await storeFile(services, temporaryPath, 'pdf');
    throwIfCancelled(options.signal);
    if (structure.password) await savePassword(services.secureStorage, filePath, structure.password);
    return await createPdfDocument(services, { ...fields, id: services.createId(), filePath }, structure);
  } catch (error) {
    await services.fileStorage.deleteFile(temporaryPath);
    if (error instanceof PdfError && (error.code === 'cancelled' || error.code === 'damaged')) {
      throw new ImportError(error.code, error.message);
    }
    throw error;
  }
}

/** Copies `file` into file storage and imports it. */
export async function importExternalFile(
  services: Services,
  file: ExternalFile,
  fields: Pick<PdfImport, 'title' | 'folderId'>,
  options: ImportOptions = {},
): Promise<Document> {
  const temporaryPath = createTemporaryPath(services);
  try {
    if (options.signal?.aborted) throw new ImportError('cancelled', 'signal was aborted');
    assertImportableSize(file.byteCount ?? 0);
    await file.saveTo(temporaryPath);
  } catch (error) {
    await services.fileStorage.deleteFile(temporaryPath);
    throw error;
  } finally {
    file.releaseCopy();
  }
  return importPdf(services, { ...fields, temporaryPath, kind: 'pdf', sourcePaperId: null }, options);
}
