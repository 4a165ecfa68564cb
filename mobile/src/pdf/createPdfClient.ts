import { decodeBase64 } from '../domain/base64';
import type { Size } from '../domain/geometry';
import { isPdfError, PdfError, throwIfCancelled } from '../domain/pdfError';
import { isCopiedPage, type OutputPage, type PdfPageReference } from '../domain/pdfFile';
import type { AppPlatform } from '../platform/appPlatform';
import { createOutputFunctions } from './outputFile';
import type { PdfClient, PdfRequestOptions, PdfWriteOptions } from './pdfClient';
import { findPassword } from './pdfPasswords';
import type { SourceFile, WorkerFunctions } from './protocol';
import { createRequestQueue } from './requestQueue';
import { openWorkerConnection, type WorkerCall, type WorkerConnection } from './workerConnection';

/** Page sizes are read in batches, so that a request for the visible page can run between two of them. */
const PAGE_SIZES_PER_REQUEST = 200;

type FileOperation<Result> = (worker: WorkerFunctions, file: SourceFile) => Promise<Result>;

function roundSize({ width, height }: Size): Size {
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

/** The worker starts with the first request, and again after each crash. */
export function createPdfClient({
  pdfWorkerHost,
  fileStorage,
  secureStorage,
}: Pick<AppPlatform, 'pdfWorkerHost' | 'fileStorage' | 'secureStorage'>): PdfClient {
  const enqueueRequest = createRequestQueue();
  /** Pages that crashed the worker twice. They are not tried again until the next launch. */
  const skippedPageKeys = new Set<string>();
  let connection: WorkerConnection | undefined;

  function getConnection(): WorkerConnection {
    if (!connection || connection.isClosed()) connection = openWorkerConnection(pdfWorkerHost, fileStorage);
    return connection;
  }

  async function runWithReplay<Result>(call: WorkerCall<Result>): Promise<Result> {
    throwIfCancelled(call.signal);
    try {
      return await getConnection().runCall(call);
    } catch (error) {
      if (!isPdfError(error, 'workerFailed')) throw error;
      throwIfCancelled(call.signal);
      return getConnection().runCall(call);
    }
  }

  async function loadSourceFile(filePath: string, password?: string): Promise<SourceFile> {
    const byteCount = await fileStorage.getSize(filePath);
    if (!byteCount) throw new PdfError('damaged', `filePath ${filePath} is missing or empty`);
    return { filePath, byteCount, password: password ?? (await findPassword(secureStorage, filePath)) };
  }

  async function runFileOperation<Result>(
    filePath: string,
    { password, signal }: PdfRequestOptions,
    operation: FileOperation<Result>,
  ): Promise<Result> {
    const file = await loadSourceFile(filePath, password);
    return runWithReplay({ filePaths: [filePath], signal, invoke: (worker) => operation(worker, file) });
  }

  function requestForFile<Result>(
    filePath: string,
    options: PdfRequestOptions,
    operation: FileOperation<Result>,
  ): Promise<Result> {
    return enqueueRequest(() => runFileOperation(filePath, options, operation), options);
  }

  function requestForPage<Result>(
    { filePath, sourcePageIndex }: PdfPageReference,
    options: PdfRequestOptions,
    operation: FileOperation<Result>,
  ): Promise<Result> {
    const pageKey = `${filePath}#${sourcePageIndex}`;
    return enqueueRequest(async () => {
      if (skippedPageKeys.has(pageKey)) throw new PdfError('workerFailed', `page ${pageKey} crashed the worker twice`);
      try {
        return await runFileOperation(filePath, options, operation);
      } catch (error) {
        if (isPdfError(error, 'workerFailed')) skippedPageKeys.add(pageKey);
        throw error;
      }
    }, options);
  }

  async function writePdf(pages: readonly OutputPage[], outputPath: string, options: PdfWriteOptions): Promise<number> {
    const filePaths = [...new Set(pages.filter(isCopiedPage).map((page) => page.filePath))];
    const files = await Promise.all(filePaths.map((filePath) => loadSourceFile(filePath)));
    try {
      const byteCount = await runWithReplay({
        filePaths,
        signal: options.signal,
        output: createOutputFunctions(fileStorage, outputPath, pages.length, options),
        invoke: (worker) => worker.writePdf(files, pages, options.outline ?? []),
      });
      // An abort during the last chunk has already rejected the request, so its caller will not delete the file.
      throwIfCancelled(options.signal);
      return byteCount;
    } catch (error) {
      await fileStorage.deleteFile(outputPath);
      throw error;
    } finally {
      // Only ending the worker reliably returns the memory that writing used.
      connection?.closeConnection();
    }
  }

  const getFileInfo: PdfClient['getFileInfo'] = (filePath, options = {}) =>
    requestForFile(filePath, options, (worker, file) => worker.getFileInfo(file));

  return {
    getFileInfo,
    async getPageSizes(filePath, options = {}) {
      const { pageCount } = await getFileInfo(filePath, options);
      const sizes: Size[] = [];
      while (sizes.length < pageCount) {
        const endIndex = Math.min(sizes.length + PAGE_SIZES_PER_REQUEST, pageCount);
        const batch = await requestForFile(filePath, options, (worker, file) =>
          worker.getPageSizes(file, sizes.length, endIndex),
        );
        sizes.push(...batch);
        options.onProgress?.(endIndex / pageCount);
      }
      return sizes;
    },
    getOutline: (filePath, options = {}) =>
      requestForFile(filePath, options, (worker, file) => worker.getOutline(file)),
    getLinks: (page, options = {}) =>
      requestForPage(page, options, (worker, file) => worker.getLinks(file, page.sourcePageIndex)),
    getText: (page, options = {}) =>
      requestForPage(page, options, (worker, file) => worker.getText(file, page.sourcePageIndex)),
    async renderGrayscale(page, size, options = {}) {
      const pixelSize = roundSize(size);
      const pixels = await requestForPage(page, options, (worker, file) =>
        worker.renderGrayscale(file, page.sourcePageIndex, pixelSize),
      );
      return { ...pixelSize, pixels: decodeBase64(pixels) };
    },
    async renderImage(page, image, options = {}) {
      const imageFile = await requestForPage(page, options, (worker, file) =>
        worker.renderImage(file, page.sourcePageIndex, { ...image, ...roundSize(image) }),
      );
      return decodeBase64(imageFile);
    },
    writePdf: (pages, outputPath, options = {}) => enqueueRequest(() => writePdf(pages, outputPath, options), options),
  };
}
