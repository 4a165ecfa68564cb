import { createTextPdf } from '../../../test/libraryFixtures';
import { Directory, File, files, Paths, resetFileSystem } from '../../../test/mockFileSystem';
import { createTestServices } from '../../../test/testServices';
import { listPages } from '../../db/repositories/pageRepository';
import { getItemAt } from '../../domain/collections';
import { isPdfPage } from '../../domain/entities/page';
import { deleteUnusedFiles } from '../../services/deleteUnusedFiles';
import { createThumbnailCache } from '../../services/thumbnails/thumbnailCache';
import { createDeviceFileStorage } from './deviceFileStorage';

jest.mock('react-native-blob-util', () => ({ fs: { hash: async () => 'a'.repeat(64) } }));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/mockFileSystem'));

/** Stores a PDF and its thumbnail, then moves the app's container as an iOS update does, and launches again. */
async function launchAfterMove() {
  resetFileSystem();
  const oldServices = await createTestServices({ fileStorage: createDeviceFileStorage() });
  const { document, pages } = await createTextPdf(oldServices, ['enzyme']);
  await createThumbnailCache(oldServices).loadThumbnail({
    page: getItemAt(pages, 0),
    language: 'en',
    renderImage: async () => Uint8Array.of(7),
  });

  Paths.document = new Directory('file:///moved');
  for (const uri of [...files.keys()]) {
    const destination = new File(uri.replace('/documents/', '/moved/'));
    destination.parentDirectory.create({ idempotent: true });
    await new File(uri).move(destination);
  }
  const services = await createTestServices({ database: oldServices.database, fileStorage: createDeviceFileStorage() });
  await deleteUnusedFiles(services);
  return { services, page: getItemAt((await listPages(services.database, document.id)).filter(isPdfPage), 0) };
}

test('a PDF opens after the document directory moves', async () => {
  const { services, page } = await launchAfterMove();
  expect(await services.pdfClient.getText(page)).toMatchObject({ runs: [{ text: 'enzyme' }] });
});

test('a cached thumbnail loads after the document directory moves', async () => {
  const { services, page } = await launchAfterMove();
  const path = await createThumbnailCache(services).loadThumbnail({ page, language: 'en', renderImage: jest.fn() });
  expect(files.get(await services.fileStorage.getUri(path))).toEqual(Uint8Array.of(7));
});
