import { createTestPdfDocument } from '../../../test/fakePdfClient';
import { createTestServices } from '../../../test/testServices';
import { isPdfLocked, unlockPdf } from './unlockPdf';

async function createLockedPdf() {
  const services = await createTestServices();
  const { filePath } = await createTestPdfDocument(services, { pages: [{}], password: 'secret' });
  return { services, filePath };
}

test('the correct password unlocks the file for later requests', async () => {
  const { services, filePath } = await createLockedPdf();
  await unlockPdf(services, filePath, 'secret');
  expect(await isPdfLocked(services, filePath)).toBe(false);
});

test('refuses an incorrect password', async () => {
  const { services, filePath } = await createLockedPdf();
  expect(await unlockPdf(services, filePath, 'Secret')).toBe(false);
});
