import { createTextPdf } from '../../../test/libraryFixtures';
import { createTestServices } from '../../../test/testServices';
import { listPages } from '../../db/repositories/pageRepository';
import { getItemAt } from '../../domain/collections';
import { isPdfPage } from '../../domain/entities/page';
import { deleteUnusedFiles } from '../../services/deleteUnusedFiles';
import { createThumbnailCache } from '../../services/thumbnails/thumbnailCache';
import { createDeviceFileStorage } from './deviceFileStorage';

const mockDisk = { documentDirectory: '', filesByUri: new Map<string, Uint8Array>() };

jest.mock('react-native-blob-util', () => ({ fs: { hash: async () => 'a'.repeat(64) } }));

jest.mock('expo-file-system', () => {
  class File {
    uri: string;
    parentDirectory = { create: jest.fn() };
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return mockDisk.filesByUri.has(this.uri);
    }
    get size() {
      return mockDisk.filesByUri.get(this.uri)?.length;
    }
    create = jest.fn();
    bytes = () => mockDisk.filesByUri.get(this.uri);
    delete = () => mockDisk.filesByUri.delete(this.uri);
    open = () => ({ writeBytes: (bytes: Uint8Array) => mockDisk.filesByUri.set(this.uri, bytes), close: jest.fn() });
    move(destination: File) {
      mockDisk.filesByUri.set(destination.uri, this.bytes()!);
      this.delete();
    }
  }
  class Directory {
    exists = true;
    list: () => File[];
    constructor(...segments: string[]) {
      this.list = () =>
        [...mockDisk.filesByUri.keys()].filter((uri) => uri.startsWith(segments.join('/'))).map((uri) => new File(uri));
    }
  }
  const Paths = {
    get document() {
      return mockDisk.documentDirectory;
    },
  };
  return { File, Directory, Paths, FileMode: {} };
});

/** Stores a PDF and its thumbnail, then moves the app's container as an iOS update does, and launches again. */
async function launchAfterMove() {
  Object.assign(mockDisk, { documentDirectory: 'file:///old/Documents', filesByUri: new Map() });
  const oldServices = await createTestServices({ fileStorage: createDeviceFileStorage() });
  const { document, pages } = await createTextPdf(oldServices, ['enzyme']);
  await createThumbnailCache(oldServices).loadThumbnail({
    page: getItemAt(pages, 0),
    language: 'en',
    renderImage: async () => Uint8Array.of(7),
  });

  mockDisk.documentDirectory = 'file:///new/Documents';
  mockDisk.filesByUri = new Map([...mockDisk.filesByUri].map(([uri, bytes]) => [uri.replace('/old/', '/new/'), bytes]));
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
  expect(mockDisk.filesByUri.get(await services.fileStorage.getUri(path))).toEqual(Uint8Array.of(7));
});
