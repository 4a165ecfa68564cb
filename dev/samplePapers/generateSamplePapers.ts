import { dataInterpretation, verbalLogic } from './content/aptitude';
import { advancedHistory, basicHistory } from './content/koreanHistory';
import { english, korean } from './content/languages';
import { lifeScience } from './content/lifeScience';
import { algebra, mathematics } from './content/mathematics';
import { anatomy, chemistry, physics } from './content/sciences';
import { createExplanationBlocks, createQuestionBlocks } from './contentBlocks';
import { type Booklet, renderBooklet } from './renderBooklet';
import type { SamplePaper } from './samplePaper';

/** Each entry becomes one PDF. Papers that share an entry are electives of one exam. */
const BOOKLETS = [
  [lifeScience],
  [mathematics],
  [korean],
  [english],
  [physics, chemistry],
  [algebra],
  [advancedHistory],
  [basicHistory],
  [dataInterpretation],
  [verbalLogic],
  [anatomy],
];

export const QUESTION_LAYOUT = { createBlocks: createQuestionBlocks, maxBlocksPerColumn: 3 };
const EXPLANATION_LAYOUT = { createBlocks: createExplanationBlocks, maxBlocksPerColumn: 10 };

interface PaperFields extends Pick<SamplePaper, 'id' | 'title' | 'category' | 'year'> {
  questionCount: number;
  choiceCount: 4 | 5;
  answerKey: number[] | null;
  durationMinutes?: number;
  questionPoints?: number[];
  numericQuestionNumbers?: number[];
  pageRanges?: Booklet['pageRanges'];
}

/** What a content editor supplies to publish one paper. */
export interface PaperSource {
  fields: PaperFields;
  file: Uint8Array;
  explanationFile?: Uint8Array;
}

function describePaper({
  id,
  title,
  category,
  year,
  durationMinutes,
  isKeyOmitted,
  questions,
}: SamplePaper): PaperFields {
  const questionPoints = questions.flatMap(({ points }) => points ?? []);
  const numericQuestionNumbers = questions.flatMap(({ choices }, index) => (choices.length === 0 ? index + 1 : []));
  return {
    id,
    title,
    category,
    year,
    durationMinutes,
    questionCount: questions.length,
    choiceCount: questions.some(({ choices }) => choices.length === 5) ? 5 : 4,
    answerKey: isKeyOmitted ? null : questions.map(({ answer }) => answer),
    questionPoints: questionPoints.length > 0 ? questionPoints : undefined,
    numericQuestionNumbers: numericQuestionNumbers.length > 0 ? numericQuestionNumbers : undefined,
  };
}

async function renderExplanations(paper: SamplePaper): Promise<Uint8Array | undefined> {
  if (!paper.questions.every(({ explanation }) => explanation)) return undefined;
  const { bytes } = await renderBooklet([{ ...paper, subject: `${paper.subject}: Explanations` }], EXPLANATION_LAYOUT);
  return bytes;
}

export async function generateSamplePapers(): Promise<PaperSource[]> {
  const sources: PaperSource[] = [];
  for (const papers of BOOKLETS) {
    const booklet = await renderBooklet(papers, QUESTION_LAYOUT);
    for (const [index, paper] of papers.entries()) {
      const pageRanges = papers.length > 1 ? booklet.pageRanges.slice(index, index + 1) : undefined;
      sources.push({
        fields: { ...describePaper(paper), pageRanges },
        file: booklet.bytes,
        explanationFile: await renderExplanations(paper),
      });
    }
  }
  return sources;
}
