import { getItemAt, splitIntoBatches } from '@galpi/mobile/src/domain/collections';
import { PAPER_DIMENSIONS } from '@galpi/mobile/src/domain/entities/page';
import type { Rect } from '@galpi/mobile/src/domain/geometry';
import type { Ink } from '@galpi/mobile/src/domain/ink/inkPoint';
import {
  getClipArea,
  getSlotAreas,
  getSlotFrames,
  type TemplatePage,
} from '@galpi/mobile/src/domain/templates/errorNoteLayout';
import { QUESTION_LAYOUT } from '../../samplePapers/generateSamplePapers';
import { renderBooklet } from '../../samplePapers/renderBooklet';
import type { SamplePaper } from '../../samplePapers/samplePaper';
import type { SampleAttempt, SampleDocument, SampleExam } from '../sampleDocument';
import { createHandwriting, PEN_COLORS } from './inks';

const ERROR_NOTE_PAGE: TemplatePage = { templateId: 'errorNote', ...PAPER_DIMENSIONS.A4 };
const CHOICE_COUNT = 5;

interface ErrorNoteEntry {
  questionNumber: number;
  solution: string;
  reason: string;
}

export async function renderPaper(paper: SamplePaper): Promise<Pick<SampleDocument, 'title' | 'source'>> {
  const { bytes } = await renderBooklet([paper], QUESTION_LAYOUT);
  return { title: paper.title, source: { kind: 'pdf', base64: bytes.toString('base64') } };
}

/** Returns the correct answers, except for the listed question numbers. */
export function createAnswers(
  paper: SamplePaper,
  wrongNumbers: number[],
  blankNumbers: number[] = [],
): SampleAttempt['answers'] {
  return paper.questions.map(({ answer }, index) => {
    if (blankNumbers.includes(index + 1)) return null;
    return wrongNumbers.includes(index + 1) ? ((answer + 1) % CHOICE_COUNT) + 1 : answer;
  });
}

export function createExam({ questions, durationMinutes }: SamplePaper, attempts: SampleAttempt[]): SampleExam {
  const answerKey = questions.map(({ answer }) => [answer]);
  return {
    setup: { questionCount: questions.length, choiceCount: CHOICE_COUNT, durationSec: durationMinutes * 60, answerKey },
    attempts,
  };
}

function fillArea(area: Rect, text: string, color: string): Ink[] {
  const { x, y } = getClipArea(area);
  return createHandwriting(text, { x: x + 6, y: y + 22 }, { color, fontSize: 22, lineHeight: 28 });
}

export function createErrorNote(
  paper: SamplePaper,
  entries: ErrorNoteEntry[],
): Pick<SampleDocument, 'source' | 'pages'> {
  const frames = getSlotFrames(ERROR_NOTE_PAGE);
  const questions = entries.map(({ questionNumber }) => ({
    questionNumber,
    answer: String(getItemAt(paper.questions, questionNumber - 1).answer),
  }));
  const pages = splitIntoBatches(entries, frames.length).map((pageEntries) => ({
    inks: pageEntries.flatMap(({ solution, reason }, slotIndex) => {
      const areas = getSlotAreas(ERROR_NOTE_PAGE, getItemAt(frames, slotIndex), false);
      return [
        ...fillArea(areas.solution, solution, PEN_COLORS.blue),
        ...fillArea(areas.reason, reason, PEN_COLORS.red),
      ];
    }),
  }));
  return { source: { kind: 'errorNote', paperTitle: paper.title, questions }, pages };
}
