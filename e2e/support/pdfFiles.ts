import { PDFDocument as EncryptingDocument } from '@cantoo/pdf-lib';
import type { Locator } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import {
  drawObject,
  PDFDocument,
  type PDFFont,
  PDFName,
  type PDFPage,
  PageSizes,
  type PDFRef,
  popGraphicsState,
  pushGraphicsState,
  scale,
  StandardFonts,
} from 'pdf-lib';

export interface InputFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface PdfOptions {
  pageCount?: number;
  /** Draws on an A4 page, whose origin is at the bottom left. The default writes "Page N". */
  drawPage?(page: PDFPage, pageIndex: number, font: PDFFont): void;
}

function drawPageNumber(page: PDFPage, pageIndex: number, font: PDFFont) {
  page.drawText(`Page ${pageIndex + 1}`, { x: 72, y: 740, size: 24, font });
}

export async function buildPdf({ pageCount = 1, drawPage = drawPageNumber }: PdfOptions = {}) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) drawPage(pdf.addPage(PageSizes.A4), pageIndex, font);
  return pdf;
}

export async function buildPdfWithContent(operators: string) {
  return buildPdf({
    drawPage: ({ node }) => node.set(PDFName.Contents, node.context.register(node.context.stream(operators))),
  });
}

/** Registers an image that does not compress. `byteCount` is a multiple of 1,000. */
export function registerNoiseImage({ context }: PDFDocument, byteCount: number) {
  const size = { Width: 1000, Height: byteCount / 1000 };
  const dictionary = { Subtype: 'Image', ...size, ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
  return context.register(context.stream(randomBytes(byteCount), dictionary));
}

/** Draws `image` 100 pt wide and tall, at the bottom left of `page`. */
export function drawImageObject(page: PDFPage, image: PDFRef) {
  const name = page.node.newXObject('Image', image);
  page.pushOperators(pushGraphicsState(), scale(100, 100), drawObject(name), popGraphicsState());
}

export function createInputFile(name: string, bytes: Uint8Array): InputFile {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) };
}

export async function createPdfFile(name: string, options?: PdfOptions) {
  return createInputFile(name, await (await buildPdf(options)).save());
}

/** An empty `userPassword` gives a file that has only an owner password. */
export async function encryptPdf(pdf: PDFDocument, userPassword: string) {
  const encryptingPdf = await EncryptingDocument.load(await pdf.save());
  encryptingPdf.encrypt({ userPassword, ownerPassword: 'owner' });
  return encryptingPdf.save();
}

/** Presses `button` and answers the file picker that it opens. A string is a path on disk. */
export async function pickFiles(button: Locator, files: InputFile[] | string[]) {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(files);
}
