import { listDisplayedAnnotations } from '../../db/repositories/annotationRepository';
import { getItemAt, splitIntoBatches } from '../../domain/collections';
import { type Annotations, NO_ANNOTATIONS } from '../../domain/documentContent';
import { isPdfPage, type Page } from '../../domain/entities/page';
import { selectOutline } from '../../domain/export/exportOutline';
import { getExportFileName, splitIntoParts } from '../../domain/export/exportParts';
import type { PageGraphics } from '../../domain/export/pageGraphics';
import type { OutlineItem } from '../../domain/outline';
import { isPdfError } from '../../domain/pdfError';
import type { OutputPage } from '../../domain/pdfFile';
import type { Services } from '../services';
import { createTemporaryPath } from '../storedFiles';

export interface ExportPlan {
  /** The pages of each output file. A part that turns out too large is split again while it is written. */
  parts: Page[][];
  /** Whether any page comes from an encrypted file. The output is never encrypted. */
  hasEncryptedSource: boolean;
}

export interface ExportOptions {
  title: string;
  outline: readonly OutlineItem[];
  includesAnnotations: boolean;
  describePage(page: Page, annotations: Annotations): PageGraphics;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1 at each new whole percent. */
  onProgress?(fraction: number): void;
}

export interface ExportedFile {
  /** A temporary path. The caller deletes the file. */
  path: string;
  fileName: string;
  pages: readonly Page[];
  byteCount: number;
}

/** One page exceeds the output limit, so splitting the export cannot help. */
export class PageTooLargeError extends Error {
  constructor(readonly pageIndex: number) {
    super(`page at pageIndex ${pageIndex} exceeds the output limit`);
  }
}

export async function planExport(
  { pdfClient, fileStorage }: Pick<Services, 'pdfClient' | 'fileStorage'>,
  pages: readonly Page[],
  signal?: AbortSignal,
): Promise<ExportPlan> {
  const bytesPerPage = new Map<string | null, number>();
  let hasEncryptedSource = false;
  for (const filePath of new Set(pages.filter(isPdfPage).map((page) => page.filePath))) {
    const { pageCount, isEncrypted } = await pdfClient.getFileInfo(filePath, { signal });
    bytesPerPage.set(filePath, ((await fileStorage.getSize(filePath)) ?? 0) / pageCount);
    hasEncryptedSource ||= isEncrypted;
  }
  return { parts: splitIntoParts(pages, (page) => bytesPerPage.get(page.filePath) ?? 0), hasEncryptedSource };
}

function getOutputPage(page: Page): OutputPage {
  const { width, height } = page;
  return isPdfPage(page) ? { filePath: page.filePath, sourcePageIndex: page.sourcePageIndex } : { width, height };
}

async function loadPageGraphics({ database }: Services, page: Page, options: ExportOptions): Promise<PageGraphics> {
  const annotations = options.includesAnnotations ? await listDisplayedAnnotations(database, page.id) : NO_ANNOTATIONS;
  return options.describePage(page, annotations);
}

export async function deleteExportedFiles(
  { fileStorage }: Pick<Services, 'fileStorage'>,
  files: readonly Pick<ExportedFile, 'path'>[],
): Promise<void> {
  for (const { path } of files) await fileStorage.deleteFile(path);
}

/** Writes `page` alone and discards it, because only that shows how much of its file's shared resources it needs. */
async function assertPageFits(services: Services, page: Page, signal: AbortSignal | undefined): Promise<void> {
  const path = createTemporaryPath(services);
  try {
    await services.pdfClient.writePdf([getOutputPage(page)], path, { signal });
  } catch (error) {
    throw isPdfError(error, 'outputTooLarge') ? new PageTooLargeError(page.index) : error;
  }
  await services.fileStorage.deleteFile(path);
}

/** Writes the planned pages as one or more PDFs. After a failure or cancellation, no file is left. */
export async function exportPages(
  services: Services,
  plan: ExportPlan,
  options: ExportOptions,
): Promise<ExportedFile[]> {
  const totalPageCount = plan.parts.flat().length;
  const files: Omit<ExportedFile, 'fileName'>[] = [];
  let writtenPageCount = 0;
  let reportedPercent = 0;

  /** A part that is split or replayed starts again from 0, which must not move the progress back. */
  function reportProgress(pageCount: number): void {
    const percent = Math.floor((100 * pageCount) / totalPageCount);
    if (percent <= reportedPercent) return;
    reportedPercent = percent;
    options.onProgress?.(percent / 100);
  }

  async function writePart(pages: Page[]): Promise<void> {
    const path = createTemporaryPath(services);
    try {
      const byteCount = await services.pdfClient.writePdf(pages.map(getOutputPage), path, {
        signal: options.signal,
        outline: selectOutline(options.outline, pages),
        loadGraphics: (pageIndex) => loadPageGraphics(services, getItemAt(pages, pageIndex), options),
        onProgress: (fraction) => reportProgress(writtenPageCount + fraction * pages.length),
      });
      files.push({ path, byteCount, pages });
      writtenPageCount += pages.length;
    } catch (error) {
      if (!isPdfError(error, 'outputTooLarge')) throw error;
      const firstPage = getItemAt(pages, 0);
      if (pages.length === 1) throw new PageTooLargeError(firstPage.index);
      // When no page fits, this fails at once instead of after halving the part down to one page.
      await assertPageFits(services, firstPage, options.signal);
      for (const half of splitIntoBatches(pages, Math.ceil(pages.length / 2))) await writePart(half);
    }
  }

  try {
    for (const pages of plan.parts) await writePart(pages);
  } catch (error) {
    await deleteExportedFiles(services, files);
    throw error;
  }
  return files.map((file, index) => ({ ...file, fileName: getExportFileName(options.title, index, files.length) }));
}
