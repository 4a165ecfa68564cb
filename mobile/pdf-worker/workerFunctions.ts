import type { WorkerFunctions } from '../src/pdf/protocol';
import { extractLinks, extractOutline } from './destinations';
import { createDocumentCache } from './documentCache';
import { extractPositionedText } from './extractPositionedText';
import { type OutputEnvironment, writePdf } from './output/writePdf';
import { getPageViewport } from './pageViewport';
import { renderGrayscale, renderImage } from './renderPage';

export function createWorkerFunctions(environment: OutputEnvironment): WorkerFunctions {
  const { getDocument, getPage, closeDocuments } = createDocumentCache(environment);
  return {
    async getFileInfo(file) {
      const pdf = await getDocument(file);
      const { info } = await pdf.getMetadata();
      return { pageCount: pdf.numPages, isEncrypted: 'EncryptFilterName' in info && Boolean(info.EncryptFilterName) };
    },
    async getPageSizes(file, startIndex, endIndex) {
      const pdf = await getDocument(file);
      const sizes = Array.from({ length: endIndex - startIndex }, async (_, offset) => {
        const { width, height } = getPageViewport(await pdf.getPage(startIndex + offset + 1));
        return { width, height };
      });
      return Promise.all(sizes);
    },
    getOutline: async (file) => extractOutline(await getDocument(file)),
    getLinks: async (file, pageIndex) => extractLinks(await getDocument(file), pageIndex),
    getText: async (file, pageIndex) => extractPositionedText(await getPage(file, pageIndex)),
    renderGrayscale: async (file, pageIndex, size) => renderGrayscale(await getPage(file, pageIndex), size),
    renderImage: async (file, pageIndex, image) => renderImage(await getPage(file, pageIndex), image),
    async writePdf(files, pages, outline) {
      await closeDocuments();
      return writePdf(environment, files, pages, outline);
    },
  };
}
