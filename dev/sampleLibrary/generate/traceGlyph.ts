import type { Point } from '@galpi/mobile/src/domain/geometry';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import tracer from 'skeleton-tracing-js';

const FONT_FAMILY = 'Handwriting';
const EM_PX = 160;
const CANVAS_SIDE_PX = 220;
const ORIGIN_PX = { x: 30, y: 160 };
const MIN_INK_ALPHA = 128;

/** In ems from the start of the baseline. */
export interface Glyph {
  advance: number;
  polylines: Point[][];
}

GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/nanum-pen-script/400Regular/NanumPenScript_400Regular.ttf'),
  FONT_FAMILY,
);

const glyphsByCharacter = new Map<string, Glyph>();

function traceGlyph(character: string): Glyph {
  const context = createCanvas(CANVAS_SIDE_PX, CANVAS_SIDE_PX).getContext('2d');
  context.font = `${EM_PX}px ${FONT_FAMILY}`;
  context.fillText(character, ORIGIN_PX.x, ORIGIN_PX.y);
  const { data } = context.getImageData(0, 0, CANVAS_SIDE_PX, CANVAS_SIDE_PX);
  const pixels = Array.from({ length: CANVAS_SIDE_PX ** 2 }, (_, index) => (data[index * 4 + 3] ?? 0) >= MIN_INK_ALPHA);
  const { polylines } = tracer.fromBoolArray(pixels, CANVAS_SIDE_PX, CANVAS_SIDE_PX);
  return {
    advance: context.measureText(character).width / EM_PX,
    polylines: polylines.map((polyline) =>
      polyline.map(([x, y]) => ({ x: (x - ORIGIN_PX.x) / EM_PX, y: (y - ORIGIN_PX.y) / EM_PX })),
    ),
  };
}

/** Returns the centre lines of `character` in a handwriting font, which a pen can follow. */
export function getGlyph(character: string): Glyph {
  const glyph = glyphsByCharacter.get(character) ?? traceGlyph(character);
  glyphsByCharacter.set(character, glyph);
  return glyph;
}
