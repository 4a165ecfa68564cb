// The entry point of the Web Worker in which pdf.js parses files.
import './polyfills';
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
