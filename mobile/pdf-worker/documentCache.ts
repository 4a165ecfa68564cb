import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import type { SourceFile } from '../src/pdf/protocol';
import { type DocumentEnvironment, openRangeDocument } from './rangeDocument';

/** Two panes and one background job. */
const MAX_OPEN_DOCUMENT_COUNT = 3;

/** pdf.js keeps every range that it has read, so a document is reopened once its pages have loaded this much. */
const MAX_RETAINED_BYTE_COUNT = 64 * 1024 * 1024;

interface OpenDocument {
  pdf: PDFDocumentProxy;
  getRetainedByteCount(): number;
  /** Keeps its decoded images, because consecutive requests are often for one page. */
  lastPage?: PDFPageProxy;
}

export interface DocumentCache {
  getDocument(file: SourceFile): Promise<PDFDocumentProxy>;
  getPage(file: SourceFile, pageIndex: number): Promise<PDFPageProxy>;
  closeDocuments(): Promise<void>;
}

/** The app sends one request at a time, so a document is never closed while it is in use. */
export function createDocumentCache(environment: DocumentEnvironment): DocumentCache {
  /** Ordered from least to most recently used. */
  const documents = new Map<string, OpenDocument>();

  async function closeDocument(key: string): Promise<void> {
    const entry = documents.get(key);
    documents.delete(key);
    await entry?.pdf.loadingTask.destroy();
  }

  async function openDocument(file: SourceFile): Promise<OpenDocument> {
    const [oldestKey] = documents.keys();
    if (oldestKey && documents.size >= MAX_OPEN_DOCUMENT_COUNT) await closeDocument(oldestKey);
    let readByteCount = 0;
    const pdf = await openRangeDocument(environment, file, (byteCount) => (readByteCount += byteCount));
    const initialByteCount = readByteCount;
    return { pdf, getRetainedByteCount: () => readByteCount - initialByteCount };
  }

  async function getEntry(file: SourceFile): Promise<OpenDocument> {
    const key = JSON.stringify(file);
    if ((documents.get(key)?.getRetainedByteCount() ?? 0) > MAX_RETAINED_BYTE_COUNT) await closeDocument(key);
    const entry = documents.get(key) ?? (await openDocument(file));
    documents.delete(key);
    documents.set(key, entry);
    return entry;
  }

  return {
    getDocument: async (file) => (await getEntry(file)).pdf,
    async getPage(file, pageIndex) {
      const entry = await getEntry(file);
      const page = await entry.pdf.getPage(pageIndex + 1);
      if (entry.lastPage !== page) entry.lastPage?.cleanup();
      entry.lastPage = page;
      return page;
    },
    async closeDocuments() {
      await Promise.all([...documents.keys()].map(closeDocument));
    },
  };
}
