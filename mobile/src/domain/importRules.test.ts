import { getTitleFromFileName, hasPdfTrailer } from './importRules';

test.each([
  ['EXAM.PDF', 'EXAM'],
  ['exam', 'exam'],
  ['2024.06 모의고사.pdf'.normalize('NFD'), '2024.06 모의고사'],
  ['  Week  2 .pdf', 'Week 2'],
])('titles the file "%s" as "%s"', (fileName, title) => {
  expect(getTitleFromFileName(fileName)).toBe(title);
});

test('accepts a trailer that padding follows', () => {
  expect(hasPdfTrailer(Buffer.from(`endobj startxref 90 %%EOF${'\0'.repeat(4000)}`))).toBe(true);
});

test("does not take a linearised file's first trailer for its end", () => {
  expect(hasPdfTrailer(Buffer.from('startxref 0 %%EOF\n12 0 obj << /Length 900 >> stream'))).toBe(false);
});
