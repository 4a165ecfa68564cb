import type { Point, Size } from '../geometry';
import { describeTemplate, GRID_SPACING_PT, RULE_SPACING_PT } from './describeTemplate';
import type { TemplatePage } from './errorNoteLayout';
import type { TemplateLabels, TemplateShapes } from './templateShapes';
import { thickenLines } from './thickenLines';

const MIN_LINE_SPACING_PX = 5;

/**
 * Returns an empty page for a picture that is `widthPx` wide. Its size is adjusted until its lines are a whole number of
 * pixels apart, because any other spacing shows as bands.
 */
export function describePreview(page: TemplatePage, labels: TemplateLabels, widthPx: number): TemplateShapes & Size {
  const { templateId } = page;
  if (templateId !== 'lined' && templateId !== 'grid')
    return { ...page, ...thickenLines(describeTemplate(page, { labels })) };

  const spacing = templateId === 'lined' ? RULE_SPACING_PT : GRID_SPACING_PT;
  const pixelSize = spacing / Math.max(MIN_LINE_SPACING_PX, Math.ceil((spacing * widthPx) / page.width));
  const width = widthPx * pixelSize;
  const size = { width, height: (width * page.height) / page.width };
  // The tolerance keeps lines that lie on pixel boundaries from rounding to different sides.
  const snapValue = (value: number): number => (Math.floor(value / pixelSize + 1e-6) + 0.5) * pixelSize;
  const snapPoint = ({ x, y }: Point): Point => ({ x: snapValue(x), y: snapValue(y) });
  const shapes = describeTemplate({ templateId, ...size }, { labels });
  const lines = shapes.lines.map((line) => ({
    ...line,
    start: snapPoint(line.start),
    end: snapPoint(line.end),
    width: pixelSize,
  }));
  return { ...size, ...shapes, lines };
}
