import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { DetectedQuestion } from '../../mobile/src/domain/questions/detectedQuestion';
import { detectQuestionsInLayouts } from '../../mobile/src/domain/questions/detectQuestions';
import { analyzePage, type PageLayout } from '../../mobile/src/domain/questions/pageLayout';
import { writeOverlays } from './overlays';
import { openPdf, readPage } from './pdfPages';

const USAGE = 'Usage: npm run -s detect-questions -- FILE.pdf [--overlay DIRECTORY]';
const COORDINATE_DECIMAL_COUNT = 4;

/** npm runs a script in the package's directory, and passes the caller's directory in INIT_CWD. */
function resolveCallerPath(relativePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', relativePath);
}

async function detectPdfQuestions(pdf: PDFDocumentProxy): Promise<DetectedQuestion[]> {
  const layouts: PageLayout[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    layouts.push(analyzePage(await readPage(await pdf.getPage(pageNumber))));
  }
  return detectQuestionsInLayouts(layouts);
}

function roundNumbers(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(COORDINATE_DECIMAL_COUNT)) : value;
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { overlay: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  const [fileArgument] = positionals;
  if (fileArgument === undefined || positionals.length > 1) {
    throw new Error(`expected 1 PDF file, received ${positionals.length}\n${USAGE}`);
  }
  const filePath = resolveCallerPath(fileArgument);
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) throw new Error(`no such file: ${filePath}`);

  const pdf = await openPdf(filePath);
  const questions = await detectPdfQuestions(pdf);
  if (values.overlay !== undefined) await writeOverlays(pdf, questions, resolveCallerPath(values.overlay));
  console.log(JSON.stringify(questions, roundNumbers, 2));
}

runCommand().catch((error: unknown) => {
  console.error(`detect-questions: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
