import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runScript } from '../../runner/prerequisites';
import { SAMPLE_LIBRARY_FILE_NAME, type SampleDocument } from '../sampleDocument';
import { cellBiology, physiologyHandout } from './content/biologyBooks';
import { derivativesLecture, discardedNote, enzymeSummary, finalsReference, historySummary } from './content/notes';
import {
  gradedSciencePage,
  historyErrorNote,
  historyExam,
  historyPaper,
  scienceErrorNote,
  scienceExam,
  sciencePaper,
} from './content/practice';
import { calculusDrills, koreanHistory } from './content/workbooks';
import { renderPaper } from './exams';
import { renderBook } from './renderBook';

const OUTPUT_DIRECTORY = join(__dirname, '../../public');

const SCIENCE = 'Life Science';
const MATHEMATICS = 'Mathematics';
const HISTORY = '한국사';
const PAPERS = 'Practice papers';

async function generateDocuments(): Promise<SampleDocument[]> {
  return [
    {
      ...(await renderBook(cellBiology)),
      folderPath: [SCIENCE, 'Textbooks'],
      hoursSinceOpened: 0,
      readingPageIndex: 3,
    },
    { ...(await renderBook(koreanHistory)), folderPath: [HISTORY], hoursSinceOpened: 70 },
    { ...(await renderBook(calculusDrills)), folderPath: [MATHEMATICS], hoursSinceOpened: 120 },
    { ...(await renderBook(physiologyHandout)), folderPath: [SCIENCE, 'Lectures'], hoursSinceOpened: 50 },
    {
      ...(await renderPaper(sciencePaper)),
      pages: [gradedSciencePage],
      exam: scienceExam,
      folderPath: [PAPERS],
      hoursSinceOpened: 2,
    },
    { ...(await renderPaper(historyPaper)), pages: [], exam: historyExam, folderPath: [PAPERS], hoursSinceOpened: 200 },
    { ...scienceErrorNote, title: 'Life Science errors', folderPath: [SCIENCE], hoursSinceOpened: 1 },
    { ...historyErrorNote, title: '한국사 오답노트', folderPath: [HISTORY], hoursSinceOpened: 170 },
    { ...enzymeSummary, folderPath: [SCIENCE, 'Lectures'], hoursSinceOpened: 24 },
    { ...derivativesLecture, folderPath: [MATHEMATICS], hoursSinceOpened: 96 },
    { ...historySummary, folderPath: [HISTORY], hoursSinceOpened: 144 },
    {
      ...finalsReference,
      mergedTitles: [enzymeSummary.title, physiologyHandout.title],
      folderPath: [SCIENCE],
      hoursSinceOpened: 220,
    },
    { ...discardedNote, folderPath: [], hoursSinceOpened: 240, isInTrash: true },
  ];
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(2)) : value;
}

runScript(async () => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(
    join(OUTPUT_DIRECTORY, SAMPLE_LIBRARY_FILE_NAME),
    JSON.stringify(await generateDocuments(), roundNumber),
  );
});
