import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { type Canvas, GlobalFonts } from '@napi-rs/canvas';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { DetectedQuestion, QuestionRegion } from '../../mobile/src/domain/questions/detectedQuestion';
import { getDetectionRasterSize } from '../../mobile/src/domain/questions/rasterSize';
import { renderPage } from './pdfPages';

const ODD_QUESTION_COLOR = '#D92D20';
const EVEN_QUESTION_COLOR = '#155EEF';
const PASSAGE_COLOR = '#079455';
const FILL_ALPHA_HEX = '1A';
const LABEL_HEIGHT_PX = 16;
const LABEL_PADDING_PX = 4;

function drawRegion(canvas: Canvas, region: QuestionRegion, color: string, label: string): void {
  const context = canvas.getContext('2d');
  const [x, w] = [region.x * canvas.width, region.w * canvas.width];
  const [y, h] = [region.y * canvas.height, region.h * canvas.height];
  context.fillStyle = color + FILL_ALPHA_HEX;
  context.fillRect(x, y, w, h);
  context.strokeStyle = color;
  context.strokeRect(x, y, w, h);

  context.font = '12px Pretendard';
  const labelWidth = context.measureText(label).width + 2 * LABEL_PADDING_PX;
  context.fillStyle = color;
  context.fillRect(x + w - labelWidth, y, labelWidth, LABEL_HEIGHT_PX);
  context.fillStyle = '#FFFFFF';
  context.fillText(label, x + w - labelWidth + LABEL_PADDING_PX, y + LABEL_HEIGHT_PX - LABEL_PADDING_PX);
}

/** Writes one PNG for each page of `pdf`, with its regions drawn on it. An inferred number ends in "?". */
export async function writeOverlays(
  pdf: PDFDocumentProxy,
  questions: readonly DetectedQuestion[],
  outputDirectory: string,
): Promise<void> {
  GlobalFonts.registerFromPath(require.resolve('pretendard/dist/public/static/Pretendard-Bold.otf'), 'Pretendard');
  await mkdir(outputDirectory, { recursive: true });
  const passageRegions = [...new Set(questions.flatMap((question) => question.passageRegions))];
  for (let pageIndex = 0; pageIndex < pdf.numPages; pageIndex++) {
    const isOnPage = (region: QuestionRegion): boolean => region.pageIndex === pageIndex;
    const page = await pdf.getPage(pageIndex + 1);
    const canvas = await renderPage(page, getDetectionRasterSize(page.getViewport({ scale: 1 })));
    for (const region of passageRegions.filter(isOnPage)) drawRegion(canvas, region, PASSAGE_COLOR, 'passage');
    for (const { questionNumber, isInferred, regions } of questions) {
      const color = questionNumber % 2 === 1 ? ODD_QUESTION_COLOR : EVEN_QUESTION_COLOR;
      const label = isInferred ? `${questionNumber}?` : String(questionNumber);
      for (const region of regions.filter(isOnPage)) drawRegion(canvas, region, color, label);
    }
    const fileName = `page-${String(pageIndex + 1).padStart(String(pdf.numPages).length, '0')}.png`;
    await writeFile(path.join(outputDirectory, fileName), await canvas.encode('png'));
  }
}
