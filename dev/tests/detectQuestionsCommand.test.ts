import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PDFDocument } from 'pdf-lib';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const callerDirectory = mkdtempSync(path.join(tmpdir(), 'detect-questions-'));

function runCommand(...commandArguments: string[]) {
  const npmArguments = ['--prefix', PROJECT_DIRECTORY, 'run', '-s', 'detect-questions', '--', ...commandArguments];
  return spawnSync('npm', npmArguments, { cwd: callerDirectory, encoding: 'utf8' });
}

beforeAll(async () => {
  const pdf = await PDFDocument.create();
  const text = '1. What is 2 + 2?\n   (1) 3   (2) 4\n\n2. What is 3 + 3?\n   (1) 6   (2) 7';
  pdf.addPage().drawText(text, { x: 60, y: 740, size: 11, lineHeight: 16 });
  writeFileSync(path.join(callerDirectory, '모의 고사.pdf'), await pdf.save());
  writeFileSync(path.join(callerDirectory, 'notes.txt'), 'plain text');
});

afterAll(() => rmSync(callerDirectory, { recursive: true }));

test('prints only the questions of a file in the caller’s directory, as JSON', () => {
  expect(JSON.parse(runCommand('모의 고사.pdf').stdout)).toMatchObject([
    {
      questionNumber: 1,
      regions: [{ pageIndex: 0, x: expect.closeTo(0.095), y: expect.closeTo(0.106) }],
      passageRegions: [],
    },
    { questionNumber: 2 },
  ]);
});

test('writes an overlay for each page', () => {
  runCommand('모의 고사.pdf', '--overlay', 'overlays');
  expect(readdirSync(path.join(callerDirectory, 'overlays'))).toEqual(['page-1.png']);
});

test.each([
  ['missing.pdf', 'no such file'],
  ['notes.txt', 'is not a PDF'],
])('fails on %s with a message that names the cause', (fileName, expectedMessage) => {
  expect(runCommand(fileName)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
