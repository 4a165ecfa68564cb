import { encodeFakePdf } from '@galpi/mobile/test/fakePdfClient';
import type { PaperSource } from '../../samplePapers/generateSamplePapers';

/** Returns a file of `sizeBytes` that the fake PDF client can read. */
export function buildPaperFile({ pageCount = 2, sizeBytes = 1000, padding = 'abc' } = {}) {
  const pdf = { pages: Array.from({ length: pageCount }, () => ({})), padding: '', trailer: '%%EOF' };
  pdf.padding = ''.padEnd(sizeBytes - encodeFakePdf(pdf).length, padding);
  return encodeFakePdf(pdf);
}

export function buildPaperSource(id: string, file = buildPaperFile(), year = 2026): PaperSource {
  return {
    file,
    fields: { id, title: id, category: 'csat', year, questionCount: 3, choiceCount: 5, answerKey: [1, 3, 2] },
  };
}
