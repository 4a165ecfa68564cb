import { getExportFileName, splitIntoParts } from './exportParts';

const convertToBytes = (megabytes: number) => megabytes * 1024 * 1024;

test('keeps pages that total 50 MB in one part', () => {
  expect(splitIntoParts([25, 25], convertToBytes)).toEqual([[25, 25]]);
});

test('splits a larger selection into consecutive parts of at most 40 MB', () => {
  expect(splitIntoParts([25, 15, 30, 5, 20], convertToBytes)).toEqual([[25, 15], [30, 5], [20]]);
});

test('replaces characters that a file name cannot contain', () => {
  expect(getExportFileName('../[기출] 6/9월: 국어?', 0, 1)).toBe('_._(기출) 6_9월_ 국어_.pdf');
});

test('shortens a long title to fit in 255 bytes', () => {
  expect(Buffer.byteLength(getExportFileName('📕'.repeat(200), 98, 99))).toBeLessThanOrEqual(255);
});
