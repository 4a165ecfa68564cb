import { clampValue, getBoundingRect, type Rect, type Size } from '../geometry';
import type { InkPoint } from './inkPoint';

/*
 * Format 1 is a sequence of zigzag LEB128 varints.
 *
 * Header: the version; the column and row counts of a grid over the page; the stroke's bounds (x, y, w, h) in cells.
 * A coordinate divided by its cell count is the 0–1 coordinate.
 *
 * Each point: the change in x velocity, doubled, plus 1 if the pressure changed; the change in y velocity; and, if it
 * changed, the change in pressure level. The first point is relative to the top left of the bounds.
 */
const FORMAT_VERSION = 1;
const HEADER_VALUE_COUNT = 7;

/** Rounding to this cell size moves a point by at most 0.089 pt. */
const MAX_CELL_SIZE_PT = 0.125;
const MAX_PRESSURE_LEVEL = 62;

function getGridSize(pageSize: Size): Size {
  return {
    width: Math.ceil(pageSize.width / MAX_CELL_SIZE_PT),
    height: Math.ceil(pageSize.height / MAX_CELL_SIZE_PT),
  };
}

function convertToCell(point: InkPoint, pageSize: Size, gridSize: Size): InkPoint {
  return {
    x: Math.round((point.x / pageSize.width) * gridSize.width),
    y: Math.round((point.y / pageSize.height) * gridSize.height),
    p: Math.round(clampValue(point.p, 0, 1) * MAX_PRESSURE_LEVEL),
  };
}

function encodeVarints(values: readonly number[]): Uint8Array {
  const bytes: number[] = [];
  for (const value of values) {
    let remainder = ((value << 1) ^ (value >> 31)) >>> 0;
    for (; remainder > 0x7f; remainder >>>= 7) bytes.push((remainder & 0x7f) | 0x80);
    bytes.push(remainder);
  }
  return new Uint8Array(bytes);
}

function decodeVarints(bytes: Uint8Array, maxValueCount: number): number[] {
  const values: number[] = [];
  let zigzagValue = 0;
  let shift = 0;
  for (let index = 0, byteCount = bytes.length; index < byteCount; index++) {
    const byte = bytes[index] ?? 0;
    zigzagValue |= (byte & 0x7f) << shift;
    shift += 7;
    if (byte <= 0x7f) {
      values.push(zigzagValue & 1 ? ~(zigzagValue >>> 1) : zigzagValue >>> 1);
      if (values.length === maxValueCount) break;
      zigzagValue = 0;
      shift = 0;
    }
  }
  return values;
}

/** Returns the stroke's bounds in cells, and the size of a cell in page points. */
function parseHeader(values: readonly number[], pageSize: Size): Rect & { cellWidth: number; cellHeight: number } {
  const [version, columnCount = 1, rowCount = 1, x = 0, y = 0, w = 0, h = 0] = values;
  if (version !== FORMAT_VERSION) throw new RangeError(`stroke format version ${version} is not supported`);
  return { cellWidth: pageSize.width / columnCount, cellHeight: pageSize.height / rowCount, x, y, w, h };
}

/** Returns `point` as it will be after encoding and decoding, so that a live stroke matches its stored form. */
export function quantizePoint(point: InkPoint, pageSize: Size): InkPoint {
  const gridSize = getGridSize(pageSize);
  const cell = convertToCell(point, pageSize, gridSize);
  return {
    x: cell.x * (pageSize.width / gridSize.width),
    y: cell.y * (pageSize.height / gridSize.height),
    p: cell.p / MAX_PRESSURE_LEVEL,
  };
}

/** Encodes `points`, which are in page points and must not be empty, for `Stroke.points`. */
export function encodePoints(points: readonly InkPoint[], pageSize: Size): Uint8Array {
  const gridSize = getGridSize(pageSize);
  const cells = points.map((point) => convertToCell(point, pageSize, gridSize));
  const bounds = getBoundingRect(cells);
  const values = [FORMAT_VERSION, gridSize.width, gridSize.height, bounds.x, bounds.y, bounds.w, bounds.h];
  let previousCell = { x: bounds.x, y: bounds.y, p: 0 };
  let velocityX = 0;
  let velocityY = 0;
  for (const cell of cells) {
    const accelerationX = cell.x - previousCell.x - velocityX;
    const accelerationY = cell.y - previousCell.y - velocityY;
    const pressureDelta = cell.p - previousCell.p;
    if (pressureDelta === 0) values.push(accelerationX * 2, accelerationY);
    else values.push(accelerationX * 2 + 1, accelerationY, pressureDelta);
    previousCell = cell;
    velocityX += accelerationX;
    velocityY += accelerationY;
  }
  return encodeVarints(values);
}

/** Returns whether `bytes` has a supported header and at least one point. */
export function canDecodePoints(bytes: Uint8Array): boolean {
  const values = decodeVarints(bytes, HEADER_VALUE_COUNT + 1);
  return values[0] === FORMAT_VERSION && values.length > HEADER_VALUE_COUNT;
}

/** Decodes `Stroke.points` into page points. */
export function decodePoints(bytes: Uint8Array, pageSize: Size): InkPoint[] {
  const values = decodeVarints(bytes, bytes.length);
  const header = parseHeader(values, pageSize);
  const { cellWidth, cellHeight } = header;
  const points: InkPoint[] = [];
  let { x, y } = header;
  let velocityX = 0;
  let velocityY = 0;
  let pressureLevel = 0;
  for (let index = HEADER_VALUE_COUNT; index < values.length;) {
    const flaggedDelta = values[index++] ?? 0;
    velocityX += flaggedDelta >> 1;
    velocityY += values[index++] ?? 0;
    if (flaggedDelta & 1) pressureLevel += values[index++] ?? 0;
    x += velocityX;
    y += velocityY;
    points.push({ x: x * cellWidth, y: y * cellHeight, p: pressureLevel / MAX_PRESSURE_LEVEL });
  }
  return points;
}

/** Returns the bounds of the encoded points in page points. It reads only the header. */
export function decodeBounds(bytes: Uint8Array, pageSize: Size): Rect {
  const { cellWidth, cellHeight, x, y, w, h } = parseHeader(decodeVarints(bytes, HEADER_VALUE_COUNT), pageSize);
  return { x: x * cellWidth, y: y * cellHeight, w: w * cellWidth, h: h * cellHeight };
}
