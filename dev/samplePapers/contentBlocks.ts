import type { SamplePaper, SampleQuestion } from './samplePaper';

export const COLUMN_WIDTH_PT = 236;
export const BODY_FONT = 'body';
export const HEADING_FONT = 'heading';

const FONT_SIZE_PT = 10.5;
const LINE_GAP_PT = 0.5;
const INDENT_PT = 20;
const PADDING_PT = 7;
const INDENTED_WIDTH_PT = COLUMN_WIDTH_PT - INDENT_PT;
const GRAPH = { left: 45, width: 150, height: 70, segmentCount: 60 };
const CHOICE_MARKS = '①②③④⑤';

/** A piece of a column that is never split. */
export interface ContentBlock {
  height: number;
  draw(x: number, y: number): void;
}

function stackBlocks(blocks: ContentBlock[], gap: number): ContentBlock {
  return {
    height: blocks.reduce((height, block) => height + block.height + gap, -gap),
    draw(x, top) {
      let y = top;
      for (const block of blocks) {
        block.draw(x, y);
        y += block.height + gap;
      }
    },
  };
}

function overlayBlocks(blocks: ContentBlock[]): ContentBlock {
  return {
    height: Math.max(...blocks.map((block) => block.height)),
    draw: (x, y) => blocks.forEach((block) => block.draw(x, y)),
  };
}

function createTextBlock(
  pdf: PDFKit.PDFDocument,
  text: string,
  left: number,
  width = COLUMN_WIDTH_PT - left,
  font = BODY_FONT,
): ContentBlock {
  const options = { width, lineGap: LINE_GAP_PT, baseline: 'alphabetic' } as const;
  return {
    height: pdf.font(font, FONT_SIZE_PT).heightOfString(text, options),
    draw: (x, y) => pdf.font(font, FONT_SIZE_PT).text(text, x + left, y + FONT_SIZE_PT, options),
  };
}

function createBoxBlock(pdf: PDFKit.PDFDocument, text: string, left: number): ContentBlock {
  const width = COLUMN_WIDTH_PT - left;
  const textBlock = createTextBlock(pdf, text, left + PADDING_PT, width - 2 * PADDING_PT);
  const height = textBlock.height + 2 * PADDING_PT;
  return {
    height,
    draw(x, y) {
      pdf
        .lineWidth(0.5)
        .rect(x + left, y, width, height)
        .stroke();
      textBlock.draw(x, y + PADDING_PT);
    },
  };
}

function createGraphBlock(pdf: PDFKit.PDFDocument, curves: NonNullable<SampleQuestion['curves']>): ContentBlock {
  return {
    height: GRAPH.height,
    draw(x, y) {
      const left = x + GRAPH.left;
      const bottom = y + GRAPH.height;
      pdf
        .lineWidth(0.6)
        .moveTo(left, y)
        .lineTo(left, bottom)
        .lineTo(left + GRAPH.width, bottom)
        .stroke();
      for (const [label, getValue] of Object.entries(curves)) {
        pdf.lineWidth(1.1).moveTo(left, bottom - getValue(0) * GRAPH.height);
        for (let index = 1; index <= GRAPH.segmentCount; index += 1) {
          const fraction = index / GRAPH.segmentCount;
          pdf.lineTo(left + fraction * GRAPH.width, bottom - getValue(fraction) * GRAPH.height);
        }
        pdf.stroke();
        const labelBlock = createTextBlock(pdf, label, GRAPH.left + GRAPH.width + PADDING_PT);
        labelBlock.draw(x, bottom - getValue(1) * GRAPH.height - PADDING_PT);
      }
    },
  };
}

/** Prints the choices on one line when they fit, and otherwise one below another. */
function createChoicesBlock(pdf: PDFKit.PDFDocument, choices: string[]): ContentBlock {
  const labels = choices.map((choice, index) => `${CHOICE_MARKS[index]} ${choice}`);
  const cellWidth = INDENTED_WIDTH_PT / labels.length;
  const fitsOneLine = labels.every((label) => pdf.font(BODY_FONT, FONT_SIZE_PT).widthOfString(`${label} `) < cellWidth);
  const blocks = labels.map((label, index) =>
    createTextBlock(pdf, label, INDENT_PT + (fitsOneLine ? index * cellWidth : 0)),
  );
  return fitsOneLine ? overlayBlocks(blocks) : stackBlocks(blocks, 0);
}

function createNumberedBlock(pdf: PDFKit.PDFDocument, questionNumber: number, text: string): ContentBlock {
  return overlayBlocks([
    createTextBlock(pdf, `${questionNumber}.`, 0, INDENT_PT, HEADING_FONT),
    createTextBlock(pdf, text, INDENT_PT),
  ]);
}

export function createQuestionBlocks(pdf: PDFKit.PDFDocument, { questions, language }: SamplePaper): ContentBlock[] {
  const passageInstruction =
    language === 'ko' ? '다음 글을 읽고 물음에 답하시오.' : 'Read the passage and answer the questions.';
  const pointsUnit = language === 'ko' ? '점' : ' points';
  return questions.map(({ stem, choices, points, boxedText, curves, passage }, index) => {
    const blocks: ContentBlock[] = [];
    if (passage) {
      blocks.push(createTextBlock(pdf, `[${index + 1}~${index + passage.questionCount}] ${passageInstruction}`, 0));
      blocks.push(createBoxBlock(pdf, passage.text, 0));
    }
    blocks.push(createNumberedBlock(pdf, index + 1, points ? `${stem} [${points}${pointsUnit}]` : stem));
    if (boxedText) blocks.push(createBoxBlock(pdf, boxedText, INDENT_PT));
    if (curves) blocks.push(createGraphBlock(pdf, curves));
    if (choices.length > 0) blocks.push(createChoicesBlock(pdf, choices));
    return stackBlocks(blocks, PADDING_PT);
  });
}

export function createExplanationBlocks(pdf: PDFKit.PDFDocument, { questions }: SamplePaper): ContentBlock[] {
  return questions.map(({ choices, answer, explanation }, index) =>
    createNumberedBlock(pdf, index + 1, `${CHOICE_MARKS[answer - 1]} ${choices[answer - 1]}\n${explanation}`),
  );
}
