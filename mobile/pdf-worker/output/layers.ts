import { PDFDict, type PDFDocument, PDFHexString, PDFName, PDFString } from 'pdf-lib';

/** An optional content group of a source file. */
export interface Layer {
  name: string | null;
  visible: boolean;
}

function getLayerName(group: PDFDict): string | null {
  const name = group.lookup(PDFName.of('Name'));
  return name instanceof PDFString || name instanceof PDFHexString ? name.decodeText() : null;
}

/**
 * pdf.js copies layers without the catalog entry that hides some of them. A copy can be matched to its source only by
 * name, so it stays visible when any source layer of that name is.
 */
export function restoreHiddenLayers({ catalog, context }: PDFDocument, sourceLayers: readonly Layer[]): void {
  const hiddenNames = new Set(sourceLayers.map((layer) => layer.name));
  for (const { name, visible } of sourceLayers) if (visible) hiddenNames.delete(name);
  if (hiddenNames.size === 0) return;

  const layers = context.enumerateIndirectObjects().flatMap(([reference, object]) => {
    const isLayer = object instanceof PDFDict && object.get(PDFName.Type) === PDFName.of('OCG');
    return isLayer ? [{ reference, name: getLayerName(object) }] : [];
  });
  const references = layers.map((layer) => layer.reference);
  const hiddenReferences = layers.filter((layer) => hiddenNames.has(layer.name)).map((layer) => layer.reference);
  catalog.set(
    PDFName.of('OCProperties'),
    context.obj({ OCGs: references, D: { Order: references, OFF: hiddenReferences } }),
  );
}
