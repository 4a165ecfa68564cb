import { type PDFDocument, PDFHexString, PDFName, type PDFRef } from 'pdf-lib';
import type { PdfOutlineItem } from '../../src/domain/pdfFile';

interface OutlineNode extends PdfOutlineItem {
  reference: PDFRef;
  children: OutlineNode[];
}

/** Adds `node` below the last node that has a smaller depth. */
function appendNode(siblings: OutlineNode[], node: OutlineNode): void {
  const lastSibling = siblings.at(-1);
  if (lastSibling && lastSibling.depth < node.depth) appendNode(lastSibling.children, node);
  else siblings.push(node);
}

function writeNodes(pdf: PDFDocument, parentReference: PDFRef, siblings: readonly OutlineNode[]): void {
  siblings.forEach(({ reference, title, sourcePageIndex, children }, index) => {
    const dictionary = pdf.context.obj({
      Title: PDFHexString.fromText(title),
      Dest: [pdf.getPage(sourcePageIndex).ref, 'Fit'],
      Parent: parentReference,
      Prev: siblings[index - 1]?.reference,
      Next: siblings[index + 1]?.reference,
      First: children[0]?.reference,
      Last: children.at(-1)?.reference,
      // A negative count shows the entry collapsed.
      Count: children.length > 0 ? -children.length : undefined,
    });
    pdf.context.assign(reference, dictionary);
    writeNodes(pdf, reference, children);
  });
}

export function replaceOutline(pdf: PDFDocument, items: readonly PdfOutlineItem[]): void {
  const { catalog, context } = pdf;
  const nodes: OutlineNode[] = [];
  for (const item of items) appendNode(nodes, { ...item, reference: context.nextRef(), children: [] });
  const rootReference = context.register(
    context.obj({ Type: 'Outlines', First: nodes[0]?.reference, Last: nodes.at(-1)?.reference, Count: nodes.length }),
  );
  writeNodes(pdf, rootReference, nodes);
  catalog.set(PDFName.of('Outlines'), rootReference);
}
