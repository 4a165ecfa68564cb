import pLimit from 'p-limit';
import {
  getDocument,
  PDFDataRangeTransport,
  type PDFDocumentProxy,
  type PDFWorker,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { decodeBase64 } from '../src/domain/base64';
import { type AppFunctions, MAX_TRANSFER_BYTE_COUNT, type SourceFile } from '../src/pdf/protocol';
import { EmbeddedDataFactory } from './embeddedFiles';

/** Small, because opening a file reads one range per page when its page objects lie between large images. */
const RANGE_BYTE_COUNT = 8192;

/** pdf.js can ask for thousands of ranges at once, which would keep the app from handling input. */
const MAX_CONCURRENT_READ_COUNT = 8;

export interface DocumentEnvironment {
  parser: PDFWorker;
  readFile: AppFunctions['readFile'];
}

/** Opens `file` without loading all of it. `onRead` receives the length of each range before it is requested. */
export async function openRangeDocument(
  { parser, readFile }: DocumentEnvironment,
  file: SourceFile,
  onRead: (byteCount: number) => void,
): Promise<PDFDocumentProxy> {
  const limitConcurrency = pLimit(MAX_CONCURRENT_READ_COUNT);
  const transport = new PDFDataRangeTransport(file.byteCount, null);
  let isAborted = false;

  async function loadRange(begin: number, end: number): Promise<void> {
    const bytes = new Uint8Array(end - begin);
    for (let offset = begin; offset < end && !isAborted; offset += MAX_TRANSFER_BYTE_COUNT) {
      const length = Math.min(MAX_TRANSFER_BYTE_COUNT, end - offset);
      bytes.set(decodeBase64(await readFile(file.filePath, offset, length)), offset - begin);
    }
    if (!isAborted) transport.onDataRange(begin, bytes);
  }

  transport.requestDataRange = (begin, end) => {
    onRead(end - begin);
    // The app terminates the worker when a read fails, so a rejection needs no handling here.
    void limitConcurrency(loadRange, begin, end);
  };
  transport.abort = () => {
    isAborted = true;
    limitConcurrency.clearQueue();
  };

  const loadingTask = getDocument({
    worker: parser,
    range: transport,
    rangeChunkSize: RANGE_BYTE_COUNT,
    disableAutoFetch: true,
    disableStream: true,
    password: file.password ?? undefined,
    BinaryDataFactory: EmbeddedDataFactory,
    useWorkerFetch: false,
    useSystemFonts: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await loadingTask.promise;
  } catch (error) {
    await loadingTask.destroy();
    throw error;
  }
}
