import { ParseSpeeds, PDFArray, PDFDocument, PDFName } from 'pdf-lib';
import { groupByKey } from '../../src/domain/collections';
import type { Size } from '../../src/domain/geometry';
import { isCopiedPage, type OutputPage } from '../../src/domain/pdfFile';
import type { SourceFile } from '../../src/pdf/protocol';
import type { DocumentEnvironment } from '../rangeDocument';
import { type Matrix, openPageExtractor, type PageSelection } from './extractPages';
import { type Layer, restoreHiddenLayers } from './layers';
import { assertWithinOutputLimit } from './outputLimit';

/** pdf-lib otherwise pauses with timers, which a hidden WebView throttles. */
export const SAVE_OPTIONS = { objectsPerTick: Infinity };
const LOAD_OPTIONS = { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false };

export interface AssembledPdf {
  pdf: PDFDocument;
  byteCount: number;
  /** For each page, the matrix from page points to PDF user space. */
  pageMatrices: Matrix[];
}

interface PageCopy {
  sourcePageIndex: number;
  outputIndex: number;
}

function listPageCopies(pages: readonly OutputPage[], { filePath }: SourceFile): PageCopy[] {
  return pages
    .flatMap((page, outputIndex) =>
      isCopiedPage(page) && page.filePath === filePath ? [{ sourcePageIndex: page.sourcePageIndex, outputIndex }] : [],
    )
    .sort((first, second) => first.sourcePageIndex - second.sourcePageIndex);
}

/** A pdf.js selection holds a page at most once, so the nth copies of all pages form the nth group. */
function groupByOccurrence(sortedCopies: readonly PageCopy[]): PageCopy[][] {
  const groups: PageCopy[][] = [];
  for (const copies of groupByKey(sortedCopies, (copy) => copy.sourcePageIndex).values()) {
    copies.forEach((copy, occurrence) => (groups[occurrence] ??= []).push(copy));
  }
  return groups;
}

async function createBlankPdf(sizes: readonly Size[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const { width, height } of sizes) pdf.addPage([width, height]);
  return pdf.save(SAVE_OPTIONS);
}

/** Copies of one page can share their list of content streams, and would then share what is drawn on each. */
function separateContentLists(pdf: PDFDocument): void {
  for (const { node } of pdf.getPages()) {
    const contents = node.Contents();
    if (contents instanceof PDFArray) node.set(PDFName.Contents, contents.clone());
  }
}

/** Builds a document of `pages`. pdf.js merges the sources, which keeps their links, outlines and form fields. */
export async function assemblePages(
  environment: DocumentEnvironment,
  files: readonly SourceFile[],
  requestedPages: readonly OutputPage[],
  onRead: (pageCount: number) => void,
): Promise<AssembledPdf> {
  // pdf.js keeps the encryption of a result that has a single source, so a temporary blank page adds a second one.
  const pages = [...requestedPages, { width: 1, height: 1 }];
  const pageMatrices: Matrix[] = [];
  const blankPages = pages.flatMap((page, outputIndex) => (isCopiedPage(page) ? [] : [{ ...page, outputIndex }]));
  for (const { outputIndex, height } of blankPages) pageMatrices[outputIndex] = [1, 0, 0, -1, 0, height];

  let bytes = await createBlankPdf(blankPages);
  const extracts: PageSelection[] = [{ document: bytes, pageIndices: blankPages.map((page) => page.outputIndex) }];
  const sourceLayers: Layer[] = [];
  for (const file of files) {
    assertWithinOutputLimit(extracts.reduce((sum, extract) => sum + (extract.document?.length ?? 0), 0));
    const extractor = await openPageExtractor(environment, file, onRead);
    sourceLayers.push(...(await extractor.listLayers()));
    const groups = groupByOccurrence(listPageCopies(pages, file));
    for (const copy of groups.flat())
      pageMatrices[copy.outputIndex] = await extractor.getPageMatrix(copy.sourcePageIndex);
    const selections = groups.map((copies) => ({
      document: null,
      includePages: copies.map((copy) => copy.sourcePageIndex),
      pageIndices: copies.map((copy) => copy.outputIndex),
    }));
    // Only one file at a time can be read by range, so each file but the last is reduced to an extract in memory.
    if (file === files.at(-1)) {
      bytes = await extractor.extractPages([...extracts, ...selections]);
    } else {
      const extract = {
        document: await extractor.extractPages(
          selections.map(({ document, includePages }) => ({ document, includePages })),
        ),
        password: file.password,
        pageIndices: selections.flatMap((selection) => selection.pageIndices),
      };
      extracts.push(extract);
    }
    await extractor.closeFile();
  }

  assertWithinOutputLimit(bytes.length);
  const pdf = await PDFDocument.load(bytes, LOAD_OPTIONS);
  separateContentLists(pdf);
  restoreHiddenLayers(pdf, sourceLayers);
  pdf.removePage(requestedPages.length);
  return { pdf, byteCount: bytes.length, pageMatrices };
}
