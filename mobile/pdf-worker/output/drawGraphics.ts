import type { PDFPage } from 'pdf-lib';
import type { InkShape, PageGraphics } from '../../src/domain/export/pageGraphics';
import { formatBackground, formatBox, formatImage, formatInk, formatLine } from './contentOperators';
import type { Matrix } from './extractPages';
import type { PageResources } from './pageResources';
import { formatTextLine } from './textOperators';

async function formatGraphics(graphics: PageGraphics, resources: PageResources): Promise<string[]> {
  const { pageSize, backgroundColor } = graphics;

  function formatBlendedInk(ink: InkShape): string {
    const fill = formatInk(ink, pageSize);
    return ink.opacity < 1 ? `q ${resources.addMultiplyBlend(ink.opacity)} gs ${fill} Q` : fill;
  }

  const operators = backgroundColor ? [formatBackground(backgroundColor, pageSize)] : [];
  operators.push(...graphics.boxes.map(formatBox), ...graphics.lines.map(formatLine));
  for (const line of graphics.labelLines) operators.push(await formatTextLine(line, resources));
  for (const image of graphics.images)
    operators.push(formatImage(await resources.addStoredImage(image.imagePath), image));
  for (const ink of graphics.inkShapes) operators.push(formatBlendedInk(ink));
  for (const line of graphics.memoLines) operators.push(await formatTextLine(line, resources));
  return operators;
}

/** Draws `graphics` over the content of `page`, and returns the size of the added content in bytes. */
export async function drawGraphics(
  page: PDFPage,
  pageMatrix: Matrix,
  graphics: PageGraphics,
  resources: PageResources,
): Promise<number> {
  const operators = await formatGraphics(graphics, resources);
  if (operators.length === 0) return 0;
  const { context } = page.doc;
  const transform = `${pageMatrix.map((value) => value.toFixed(6)).join(' ')} cm`;
  const stream = context.flateStream(['q', transform, ...operators, 'Q'].join('\n'));
  // pdf-lib wraps the existing content in q and Q, so the graphics state that it leaves behind has no effect here.
  page.node.addContentStream(context.register(stream));
  return stream.getContentsSize();
}
