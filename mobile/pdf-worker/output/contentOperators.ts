// Builds PDF content operators in page points. An inked page has tens of thousands of vertices, so these are plain
// strings instead of pdf-lib's operator objects.
import { decodeBase64 } from '../../src/domain/base64';
import { getItemAt } from '../../src/domain/collections';
import type { InkShape } from '../../src/domain/export/pageGraphics';
import type { Rect, Size } from '../../src/domain/geometry';
import { decodePoints } from '../../src/domain/ink/strokeCodec';
import { getInkOutline } from '../../src/domain/ink/strokeOutline';
import type { TemplateBox, TemplateLine } from '../../src/domain/templates/templateShapes';

/** The distance from a corner to the control points of a cubic quarter circle, as a fraction of the radius. */
const CORNER_CONTROL_RATIO = 0.4477;

/** Rounding to this grid moves an ink vertex by less than the 0.089 pt that storing its stroke did. */
const INK_UNITS_PER_POINT = 20;

export function formatOperator(name: string, ...operands: number[]): string {
  return `${operands.map((operand) => Math.round(operand * 100) / 100).join(' ')} ${name}`;
}

/** `rg` sets the fill colour and `RG` the stroke colour. `color` has the form #RRGGBB. */
export function formatColor(name: 'rg' | 'RG', color: string): string {
  const channels = [1, 3, 5].map((offset) => (parseInt(color.slice(offset, offset + 2), 16) / 255).toFixed(3));
  return `${channels.join(' ')} ${name}`;
}

function formatRoundedRect({ x, y, w, h, cornerRadius }: TemplateBox): string {
  const radius = Math.min(cornerRadius, w / 2, h / 2);
  const control = radius * CORNER_CONTROL_RATIO;
  const [right, bottom] = [x + w, y + h];
  return [
    formatOperator('m', right - radius, y),
    formatOperator('c', right - control, y, right, y + control, right, y + radius),
    formatOperator('l', right, bottom - radius),
    formatOperator('c', right, bottom - control, right - control, bottom, right - radius, bottom),
    formatOperator('l', x + radius, bottom),
    formatOperator('c', x + control, bottom, x, bottom - control, x, bottom - radius),
    formatOperator('l', x, y + radius),
    formatOperator('c', x, y + control, x + control, y, x + radius, y),
    'h',
  ].join(' ');
}

export function formatBackground(color: string, { width, height }: Size): string {
  return `${formatColor('rg', color)} ${formatOperator('re', 0, 0, width, height)} f`;
}

export function formatBox(box: TemplateBox): string {
  const path = formatRoundedRect(box);
  const fill = box.fillColor ? `${formatColor('rg', box.fillColor)} ${path} f` : '';
  const stroke = box.strokeColor ? `${formatColor('RG', box.strokeColor)} ${box.strokeWidth} w ${path} S` : '';
  return `${fill} ${stroke}`;
}

export function formatLine({ start, end, color, width }: TemplateLine): string {
  const path = `${formatOperator('m', start.x, start.y)} ${formatOperator('l', end.x, end.y)}`;
  return `${formatColor('RG', color)} ${width} w ${path} S`;
}

function convertToInkUnits(lengthPt: number): number {
  return Math.round(lengthPt * INK_UNITS_PER_POINT);
}

/**
 * A stroke is one filled path, so a highlight that crosses itself covers each point once. Its vertices are small
 * integers relative to the first one, which are much faster to format and compress than decimal page points.
 */
export function formatInk({ tool, width, color, encodedPoints }: InkShape, pageSize: Size): string {
  const outline = getInkOutline({ tool, width, points: decodePoints(decodeBase64(encodedPoints), pageSize) });
  const origin = getItemAt(outline, 0);
  const transform = formatOperator('cm', 1 / INK_UNITS_PER_POINT, 0, 0, 1 / INK_UNITS_PER_POINT, origin.x, origin.y);
  const lines = outline
    .slice(1)
    .map(({ x, y }) => `${convertToInkUnits(x - origin.x)} ${convertToInkUnits(y - origin.y)} l`);
  return `q ${transform} ${formatColor('rg', color)} 0 0 m ${lines.join(' ')} f Q`;
}

/** Draws the image XObject `resourceName` into `rect`. */
export function formatImage(resourceName: string, { x, y, w, h }: Rect): string {
  return `q ${formatOperator('cm', w, 0, 0, -h, x, y + h)} ${resourceName} Do Q`;
}
