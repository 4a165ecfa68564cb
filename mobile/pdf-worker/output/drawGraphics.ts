import type { PDFPage } from 'pdf-lib';
import type { InkShape, PageGraphics } from '../../src/domain/export/pageGraphics';
import { compressData } from './compression';
import { formatBackground, formatBox, formatImage, formatInk, formatLine } from './contentOperators';
import type { Matrix } from './extractPages';
import type { PageResources } from './pageResources';
import { formatTextLine } from './textOperators';

/** The number of q operators without a matching Q that a source page can have. Viewers limit nesting to 28. */
const MAX_UNMATCHED_SAVE_COUNT = 4;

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
  // pdf-lib wraps the existing content in one q and Q, which restores the initial state only when it is balanced.
  const saves = 'q '.repeat(MAX_UNMATCHED_SAVE_COUNT);
  const restores = 'Q '.repeat(MAX_UNMATCHED_SAVE_COUNT);
  const content = await compressData([restores, 'q', transform, ...operators, 'Q'].join('\n'));
  page.node.addContentStream(context.register(context.stream(content, { Filter: 'FlateDecode' })));
  page.node.normalizedEntries().Contents?.insert(0, context.register(context.stream(saves)));
  return content.length;
}
