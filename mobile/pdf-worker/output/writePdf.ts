import { encodeBase64 } from '../../src/domain/base64';
import { getItemAt } from '../../src/domain/collections';
import type { OutputPage, PdfOutlineItem } from '../../src/domain/pdfFile';
import { MAX_TRANSFER_BYTE_COUNT, type OutputFunctions, type SourceFile } from '../../src/pdf/protocol';
import type { DocumentEnvironment } from '../rangeDocument';
import { assemblePages, SAVE_OPTIONS } from './assemblePages';
import { drawGraphics } from './drawGraphics';
import { assertWithinOutputLimit } from './outputLimit';
import { createDocumentResources } from './pageResources';
import { replaceOutline } from './replaceOutline';

export type OutputEnvironment = DocumentEnvironment & OutputFunctions;

/** Returns a function that adds to the number of copied pages, and reports each new whole number up to `pageCount`. */
function createCopyCounter(environment: OutputEnvironment, pageCount: number): (addedPageCount: number) => void {
  let copiedPageCount = 0;
  return (addedPageCount) => {
    const reportedPageCount = Math.floor(copiedPageCount);
    copiedPageCount = Math.min(copiedPageCount + addedPageCount, pageCount);
    if (Math.floor(copiedPageCount) > reportedPageCount) environment.reportCopyProgress(Math.floor(copiedPageCount));
  };
}

/** Builds the file and sends it to the app in chunks. Returns its size in bytes. */
export async function writePdf(
  environment: OutputEnvironment,
  files: readonly SourceFile[],
  pages: readonly OutputPage[],
  outline: readonly PdfOutlineItem[],
): Promise<number> {
  const countCopiedPages = createCopyCounter(environment, pages.length);
  const { pdf, pageMatrices, byteCount } = await assemblePages(environment, files, pages, countCopiedPages);
  const resources = createDocumentResources(pdf, environment.readFile);
  let contentByteCount = byteCount;
  for (const pageIndex of pages.keys()) {
    const graphics = await environment.loadGraphics(pageIndex);
    if (!graphics) continue;
    const page = pdf.getPage(pageIndex);
    const pageMatrix = getItemAt(pageMatrices, pageIndex);
    contentByteCount += await drawGraphics(page, pageMatrix, graphics, resources.getPageResources(page));
    assertWithinOutputLimit(contentByteCount + resources.getImageByteCount());
  }

  if (outline.length > 0) replaceOutline(pdf, outline);
  pdf.setCreator('Galpi');
  pdf.setProducer('Galpi');
  const bytes = await pdf.save(SAVE_OPTIONS);
  assertWithinOutputLimit(bytes.length);
  for (let offset = 0; offset < bytes.length; offset += MAX_TRANSFER_BYTE_COUNT) {
    await environment.writeOutput(
      offset,
      encodeBase64(bytes.subarray(offset, offset + MAX_TRANSFER_BYTE_COUNT)),
      bytes.length,
    );
  }
  return bytes.length;
}
