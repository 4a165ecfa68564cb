import { PAPER_DIMENSIONS } from '@galpi/mobile/src/domain/entities/page';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { buildPdf, createInputFile, type InputFile } from '../../e2e/support/pdfFiles';

export const SCANNED_QUESTION_COUNT = 4;

const PIXELS_PER_POINT = 2;
const LINE_HEIGHT_PT = 18;
const QUESTION_HEIGHT_PT = 170;
const STEM = 'What happens to a plant cell that is placed in salt water for an hour, while the temperature';
const BODY_LINES = ['stays the same?', '①  It shrinks.', '②  Its wall thickens.', '③  It swells.', '④  It divides.'];

GlobalFonts.registerFromPath(require.resolve('pretendard/dist/public/static/Pretendard-Regular.otf'), 'Pretendard');

function renderPageImage(): Promise<Buffer> {
  const { width, height } = PAPER_DIMENSIONS.A4;
  const canvas = createCanvas(width * PIXELS_PER_POINT, height * PIXELS_PER_POINT);
  const context = canvas.getContext('2d');
  context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  context.font = '11px Pretendard';
  for (let index = 0; index < SCANNED_QUESTION_COUNT; index += 1) {
    const baseline = 100 + index * QUESTION_HEIGHT_PT;
    context.fillText(`${index + 1}.`, 60, baseline);
    for (const [lineIndex, line] of [STEM, ...BODY_LINES].entries()) {
      context.fillText(line, 75, baseline + lineIndex * LINE_HEIGHT_PT);
    }
  }
  return canvas.encode('png');
}

/** Returns a PDF of one page that has an image and no text layer. */
export async function createScannedPaperFile(name: string): Promise<InputFile> {
  const pdf = await buildPdf({ drawPage: () => {} });
  pdf.getPage(0).drawImage(await pdf.embedPng(await renderPageImage()), PAPER_DIMENSIONS.A4);
  return createInputFile(name, await pdf.save());
}
