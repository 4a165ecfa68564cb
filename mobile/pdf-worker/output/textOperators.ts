import type { TextLine } from '../../src/domain/export/pageGraphics';
import { formatColor, formatImage, formatOperator } from './contentOperators';
import { measureFallbackGlyphs, renderFallbackGlyphs } from './fallbackGlyphs';
import type { EmbeddedFont } from './fonts';
import type { PageResources } from './pageResources';

interface TextSegment {
  text: string;
  isInFont: boolean;
}

function splitByFontCoverage(text: string, font: EmbeddedFont): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const { segment: grapheme } of new Intl.Segmenter().segment(text)) {
    const isInFont = font.hasGlyphs(grapheme);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isInFont === isInFont) lastSegment.text += grapheme;
    else segments.push({ text: grapheme, isInFont });
  }
  return segments;
}

/** Returns the operators that draw `line`. pdf-lib does not kern, so the line is scaled to its width on screen. */
export async function formatTextLine(line: TextLine, resources: PageResources): Promise<string> {
  const { fontSize, color } = line;
  const font = await resources.addFont(line.fontWeight);
  const operators: string[] = [];
  let advance = 0;
  for (const { text, isInFont } of splitByFontCoverage(line.text.normalize('NFC'), font)) {
    if (isInFont) {
      const position = formatOperator('Tm', 1, 0, 0, -1, advance, 0);
      operators.push(
        `BT ${font.name} ${formatOperator('Tf', fontSize)} ${position} ${font.pdfFont.encodeText(text)} Tj ET`,
      );
      advance += font.pdfFont.widthOfTextAtSize(text, fontSize);
    } else {
      const imageName = await resources.addImage(color + text, () => renderFallbackGlyphs(text, color));
      const rect = await measureFallbackGlyphs(text, fontSize);
      operators.push(formatImage(imageName, { ...rect, x: advance }));
      advance += rect.w;
    }
  }
  const scaleX = advance > 0 ? line.width / advance : 1;
  const placement = `${scaleX.toFixed(4)} ${formatOperator('cm', 0, 0, 1, line.x, line.baselineY)}`;
  return `q ${placement} ${formatColor('rg', color)} ${operators.join(' ')} Q`;
}
