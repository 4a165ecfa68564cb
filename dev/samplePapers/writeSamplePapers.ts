import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { generateSamplePapers } from './generateSamplePapers';

/** Writes the sample PDFs, and the `catalogue.csv` that `manage.py import_papers` reads. */
export async function writeSamplePapers(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const rows = [];
  for (const { fields, file, explanationFile } of await generateSamplePapers()) {
    const fileName = `${fields.id}.pdf`;
    const explanationFileName = `${fields.id}-explanations.pdf`;
    await writeFile(join(outputDirectory, fileName), file);
    if (explanationFile) await writeFile(join(outputDirectory, explanationFileName), explanationFile);
    rows.push({
      id: fields.id,
      title: fields.title,
      category: fields.category,
      year: fields.year,
      question_count: fields.questionCount,
      choice_count: fields.choiceCount,
      file: fileName,
      answer_key: fields.answerKey?.join(' '),
      question_points: fields.questionPoints?.join(' '),
      numeric_question_numbers: fields.numericQuestionNumbers?.join(' '),
      duration_minutes: fields.durationMinutes,
      page_ranges: fields.pageRanges?.map(({ firstPage, lastPage }) => `${firstPage}-${lastPage}`).join(' '),
      explanation_file: explanationFile && explanationFileName,
      status: 'published',
    });
  }
  await writeFile(join(outputDirectory, 'catalogue.csv'), stringify(rows, { header: true }));
}
