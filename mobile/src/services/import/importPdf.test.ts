import { createExternalFile } from '../../../test/externalFiles';
import { encodeFakePdf } from '../../../test/fakePdfClient';
import { createTestServices } from '../../../test/testServices';
import { listPages } from '../../db/repositories/pageRepository';
import { outlineEntries } from '../../db/schema/attachments';
import { documents } from '../../db/schema/library';
import { MAX_IMPORT_BYTE_COUNT } from '../../domain/importRules';
import { PdfError } from '../../domain/pdfError';
import type { Services } from '../services';
import { importExternalFile, type ImportOptions } from './importPdf';
import { isPdfLocked } from './unlockPdf';

const FIELDS = { title: 'Exam', folderId: null };
const ONE_PAGE_PDF = encodeFakePdf({ pages: [{}] });
const ENCRYPTED_PDF = encodeFakePdf({ pages: [{}], password: 'secret' });

let services: Services;

beforeEach(async () => {
  services = await createTestServices();
});

function importBytes(bytes: Uint8Array, options?: ImportOptions) {
  return importExternalFile(services, createExternalFile(services, 'Exam.pdf', bytes), FIELDS, options);
}

async function expectNothingStored() {
  expect(await services.database.select().from(documents)).toEqual([]);
  expect(await services.fileStorage.listFiles('files')).toEqual([]);
  expect(await services.fileStorage.listFiles('temporary')).toEqual([]);
}

test('stores each page with its own size', async () => {
  const sizes = [
    { width: 595, height: 842 },
    { width: 1191, height: 842 },
  ];

  const document = await importBytes(encodeFakePdf({ pages: sizes }));

  expect(await listPages(services.database, document.id)).toMatchObject(sizes);
});

test('points outline entries at page ids', async () => {
  const outline = [{ title: ' Chapter 2\r\0', depth: 0, sourcePageIndex: 1 }];

  const document = await importBytes(encodeFakePdf({ pages: [{}, {}], outline }));

  const [, secondPage] = await listPages(services.database, document.id);
  expect(await services.database.select().from(outlineEntries)).toMatchObject([
    { title: 'Chapter 2', targetPageId: secondPage!.id },
  ]);
});

test('imports a PDF whose outline is damaged', async () => {
  jest.spyOn(services.pdfClient, 'getOutline').mockRejectedValue(new PdfError('damaged', 'invalid name tree'));

  expect(await importBytes(ONE_PAGE_PDF)).toMatchObject({ pageCount: 1 });
});

test('stores one file for a PDF that is imported twice', async () => {
  await importBytes(ONE_PAGE_PDF);
  await importBytes(ONE_PAGE_PDF);

  expect(await services.fileStorage.listFiles('files')).toHaveLength(1);
});

test.each([
  ['a JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 'notPdf'],
  ['an empty file', new Uint8Array(), 'notPdf'],
  ['a truncated PDF', ONE_PAGE_PDF.slice(0, ONE_PAGE_PDF.length / 2), 'damaged'],
  ['a PDF that cannot be parsed', Buffer.from('%PDF-1.7 ??? %%EOF'), 'damaged'],
  ['5,001 pages', encodeFakePdf({ pages: Array(5001).fill({}) }), 'tooManyPages'],
])('refuses %s and stores nothing', async (_, bytes, code) => {
  await expect(importBytes(bytes)).rejects.toMatchObject({ code });
  await expectNothingStored();
});

test('refuses a file over 500 MB without copying it', async () => {
  const file = { ...createExternalFile(services, 'Book.pdf', ONE_PAGE_PDF), byteCount: MAX_IMPORT_BYTE_COUNT + 1 };

  await expect(importExternalFile(services, file, FIELDS)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.saveTo).not.toHaveBeenCalled();
  expect(file.releaseCopy).toHaveBeenCalled();
});

test('deletes the partial copy when the disk is full', async () => {
  const file = createExternalFile(services, 'Book.pdf', ONE_PAGE_PDF);
  file.saveTo.mockImplementation(async (path) => {
    await services.fileStorage.writeBytes(path, Uint8Array.of(1));
    throw new Error('ENOSPC');
  });

  await expect(importExternalFile(services, file, FIELDS)).rejects.toThrow('ENOSPC');
  await expectNothingStored();
});

test('stores nothing when it is cancelled after the copy', async () => {
  const controller = new AbortController();

  const result = importBytes(ONE_PAGE_PDF, { signal: controller.signal, onProgress: () => controller.abort() });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  await expectNothingStored();
});

test('remembers a password that is correct on the third attempt', async () => {
  const requestPassword = async (remainingAttemptCount: number) => (remainingAttemptCount === 1 ? 'secret' : 'wrong');

  const document = await importBytes(ENCRYPTED_PDF, { requestPassword });

  expect(await isPdfLocked(services, document.filePath!)).toBe(false);
});

test('accepts a password that was pasted with a trailing space', async () => {
  expect(await importBytes(ENCRYPTED_PDF, { requestPassword: async () => 'secret ' })).toMatchObject({ pageCount: 1 });
});

test('stops after three wrong passwords', async () => {
  const requestPassword = jest.fn(async () => 'wrong');

  await expect(importBytes(ENCRYPTED_PDF, { requestPassword })).rejects.toMatchObject({ code: 'wrongPassword' });
  expect(requestPassword).toHaveBeenCalledTimes(3);
  await expectNothingStored();
});
