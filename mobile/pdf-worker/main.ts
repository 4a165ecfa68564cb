// The entry point of the page that the app loads in a hidden WebView.
import './polyfills';
import { createBirpc } from 'birpc';
import { PasswordException, PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { PdfError } from '../src/domain/pdfError';
import type { AppFunctions, WorkerFunctions } from '../src/pdf/protocol';
import { replaceAnimationFrames } from './animationFrames';
import { createWorkerFunctions } from './workerFunctions';

/** The bridge that react-native-webview adds to the page. */
declare const ReactNativeWebView: { postMessage(message: string): void };

/** The bundled parserThread.ts, which scripts/buildPdfWorker.ts defines. */
declare const PARSER_THREAD_SOURCE: string;

/** A `JSON.stringify` replacer that gives the errors of pdf.js and pdf-lib a code. `PdfError` serialises itself. */
function replaceLibraryError(_key: string, value: unknown): unknown {
  if (!(value instanceof Error)) return value;
  return new PdfError(value instanceof PasswordException ? 'passwordRequired' : 'damaged', value.message).toJSON();
}

replaceAnimationFrames();

const parserThread = new Worker(URL.createObjectURL(new Blob([PARSER_THREAD_SOURCE], { type: 'text/javascript' })));

const workerFunctions = createWorkerFunctions({
  parser: PDFWorker.create({ port: parserThread, verbosity: VerbosityLevel.ERRORS }),
  readFile: (filePath, offset, length) => app.readFile(filePath, offset, length),
  reportCopyProgress: (copiedPageCount) => app.reportCopyProgress(copiedPageCount),
  loadGraphics: (pageIndex) => app.loadGraphics(pageIndex),
  writeOutput: (offset, chunk, totalByteCount) => app.writeOutput(offset, chunk, totalByteCount),
});

const app: AppFunctions = createBirpc<AppFunctions, WorkerFunctions>(workerFunctions, {
  post: (message) => ReactNativeWebView.postMessage(message),
  // iOS dispatches messages on the window and Android on the document. A capturing listener receives both.
  on: (listener) => window.addEventListener('message', (event) => listener(event.data), { capture: true }),
  serialize: (message) => JSON.stringify(message, replaceLibraryError),
  deserialize: JSON.parse,
  timeout: -1,
});

parserThread.addEventListener('error', (event) => app.reportCrash(`parser thread failed: ${event.message}`));
app.reportReady();
