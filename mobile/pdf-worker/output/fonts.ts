import { create as parseFont, type Font } from 'fontkit';
import type { PDFDocument, PDFFont } from 'pdf-lib';
import type { FontWeight } from '../../src/domain/export/pageGraphics';
import { readEmbeddedFile } from '../embeddedFiles';
import { decompressData } from './compression';

const FONT_FILE_NAMES: Record<FontWeight, string> = {
  regular: 'Pretendard-Regular.ttf',
  semiBold: 'Pretendard-SemiBold.ttf',
};

type PdfLibFont = ReturnType<Parameters<PDFDocument['registerFontkit']>[0]['create']>;

export interface EmbeddedFont {
  pdfFont: PDFFont;
  hasGlyphs(text: string): boolean;
}

/** pdf-lib expects the interface of its own fork of fontkit 1, whose subsets lose Hangul glyphs. */
function adaptFont(font: Font): PdfLibFont {
  const subset = font.createSubset();
  const stream = {
    on(eventName: string, listener: (bytes?: Uint8Array) => void) {
      if (eventName === 'data') listener(subset.encode());
      if (eventName === 'end') listener();
      return stream;
    },
  };
  const createSubset = (): unknown => Object.assign(subset, { encodeStream: () => stream });
  return Object.assign(font, { createSubset }) as unknown as PdfLibFont;
}

/** Embeds the app's typeface. Only the glyphs that are drawn are saved. */
export async function embedFont(pdf: PDFDocument, fontWeight: FontWeight): Promise<EmbeddedFont> {
  const bytes = await decompressData(readEmbeddedFile(FONT_FILE_NAMES[fontWeight]));
  const font = parseFont(bytes as Parameters<typeof parseFont>[0]) as Font;
  pdf.registerFontkit({ create: () => adaptFont(font) });
  return {
    pdfFont: await pdf.embedFont(bytes, { subset: true }),
    hasGlyphs: (text) => [...text].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)),
  };
}
