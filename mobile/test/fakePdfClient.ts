import { getItemAt } from '../src/domain/collections';
import { createPdfPage, PAPER_DIMENSIONS } from '../src/domain/entities/page';
import type { PageGraphics } from '../src/domain/export/pageGraphics';
import type { Size } from '../src/domain/geometry';
import type { TextRun } from '../src/domain/pageText';
import { PdfError, throwIfCancelled } from '../src/domain/pdfError';
import { isCopiedPage, type PdfLink, type PdfOutlineItem, type PdfPageReference } from '../src/domain/pdfFile';
import type { PdfClient, PdfRequestOptions } from '../src/pdf/pdfClient';
import { findPassword } from '../src/pdf/pdfPasswords';
import { createDocument } from '../src/services/documents/createDocument';
import type { Services } from '../src/services/services';
import { storeBytes } from '../src/services/storedFiles';
import { paintRaster } from './paintRaster';

const HEADER = '%PDF-fake\n';
const TRAILER = '\n%%EOF';

const WHITE_PIXEL_PNG = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==';

export interface FakePdfPage extends Partial<Size> {
  runs?: TextRun[];
  links?: PdfLink[];
  /** What `writePdf` drew on the page. */
  graphics?: PageGraphics;
}

export interface FakePdf {
  /** A page is A4 and empty unless it says otherwise. */
  pages: FakePdfPage[];
  outline?: PdfOutlineItem[];
  password?: string;
}

/** Returns the bytes of a file that only the fake client can read. */
export function encodeFakePdf(pdf: FakePdf) {
  return new Uint8Array(Buffer.from(HEADER + JSON.stringify(pdf) + TRAILER));
}

function decodeFakePdf(bytes: Uint8Array): FakePdf {
  try {
    return JSON.parse(Buffer.from(bytes).toString().slice(HEADER.length, -TRAILER.length));
  } catch (error) {
    throw new PdfError('damaged', String(error));
  }
}

function getPageSize({ width = PAPER_DIMENSIONS.A4.width, height = PAPER_DIMENSIONS.A4.height }: FakePdfPage) {
  return { width, height };
}

/** Reads the files that `encodeFakePdf` makes. Images are white, and a grayscale raster shows each run as a black bar. */
export function createFakePdfClient({
  fileStorage,
  secureStorage,
}: Pick<Services, 'fileStorage' | 'secureStorage'>): PdfClient {
  async function openFile(filePath: string, options: PdfRequestOptions = {}) {
    const pdf = decodeFakePdf(await fileStorage.readBytes(filePath));
    const password = options.password ?? (await findPassword(secureStorage, filePath));
    throwIfCancelled(options.signal);
    if (pdf.password && pdf.password !== password) throw new PdfError('passwordRequired', `${filePath} is encrypted`);
    return pdf;
  }

  async function openPage({ filePath, sourcePageIndex }: PdfPageReference, options?: PdfRequestOptions) {
    return getItemAt((await openFile(filePath, options)).pages, sourcePageIndex);
  }

  return {
    async getFileInfo(filePath, options) {
      const { pages, password } = await openFile(filePath, options);
      return { pageCount: pages.length, isEncrypted: password !== undefined };
    },
    getPageSizes: async (filePath, options) => (await openFile(filePath, options)).pages.map(getPageSize),
    getOutline: async (filePath, options) => (await openFile(filePath, options)).outline ?? [],
    getLinks: async (page, options) => (await openPage(page, options)).links ?? [],
    async getText(page, options) {
      const fakePage = await openPage(page, options);
      return { ...getPageSize(fakePage), runs: fakePage.runs ?? [] };
    },
    async renderGrayscale(page, size, options) {
      const fakePage = await openPage(page, options);
      return paintRaster(getPageSize(fakePage), size, fakePage.runs ?? []);
    },
    async renderImage(page, _image, options) {
      await openPage(page, options);
      return new Uint8Array(Buffer.from(WHITE_PIXEL_PNG, 'base64'));
    },
    async writePdf(outputPages, outputPath, options) {
      const pages: FakePdfPage[] = [];
      for (const [pageIndex, page] of outputPages.entries()) {
        const content = isCopiedPage(page) ? await openPage(page, options) : page;
        pages.push({ ...content, graphics: await options?.loadGraphics?.(pageIndex) });
      }
      const bytes = encodeFakePdf({ pages, outline: options?.outline?.slice() });
      await fileStorage.writeBytes(outputPath, bytes);
      return bytes.length;
    },
  };
}

/** Stores a document whose file the fake client can read. */
export async function createTestPdfDocument(
  services: Services,
  { title = 'Workbook', ...pdf }: FakePdf & { title?: string },
) {
  const id = services.createId();
  const filePath = await storeBytes(services, encodeFakePdf(pdf), 'pdf');
  const pages = pdf.pages.map((page, index) =>
    createPdfPage(
      { id: services.createId(), documentId: id, index },
      { ...getPageSize(page), filePath, sourcePageIndex: index },
    ),
  );
  const fields = { id, title, folderId: null, kind: 'pdf', filePath, sourcePaperId: null } as const;
  return { document: await createDocument(services, fields, { pages }), pages, filePath };
}
