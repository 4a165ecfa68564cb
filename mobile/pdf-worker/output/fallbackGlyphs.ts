import { decodeBase64 } from '../../src/domain/base64';
import type { Rect } from '../../src/domain/geometry';
import { encodeCanvas, runWithCanvas } from '../canvas';

/** About 650 dpi for 14 pt text. */
const PIXELS_PER_EM = 128;
const ASCENT_PIXELS = 144;
const HEIGHT_PIXELS = 192;

const CANVAS_FONT = `${PIXELS_PER_EM}px sans-serif`;

function measureWidth(text: string): Promise<number> {
  return runWithCanvas({ width: 1, height: 1 }, (context) => {
    context.font = CANVAS_FONT;
    return Math.max(1, Math.ceil(context.measureText(text).width));
  });
}

/** Returns where the image of `text` belongs, relative to the start of its baseline. */
export async function measureFallbackGlyphs(text: string, fontSize: number): Promise<Rect> {
  const scale = fontSize / PIXELS_PER_EM;
  return { x: 0, y: -ASCENT_PIXELS * scale, w: (await measureWidth(text)) * scale, h: HEIGHT_PIXELS * scale };
}

/** Returns a PNG of `text` in the system's fonts, for Hanja, emoji and other glyphs that the app's typeface lacks. */
export async function renderFallbackGlyphs(text: string, color: string): Promise<Uint8Array> {
  return runWithCanvas({ width: await measureWidth(text), height: HEIGHT_PIXELS }, (context) => {
    context.font = CANVAS_FONT;
    context.fillStyle = color;
    context.fillText(text, 0, ASCENT_PIXELS);
    return decodeBase64(encodeCanvas(context.canvas, 'png'));
  });
}
