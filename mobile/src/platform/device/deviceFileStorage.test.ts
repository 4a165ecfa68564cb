import { File, Paths, resetFileSystem } from '../../../test/mockFileSystem';
import { isStorageFullError } from '../../domain/storageErrors';
import { createDeviceFileStorage } from './deviceFileStorage';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/mockFileSystem'));
jest.mock('react-native-blob-util', () => ({ fs: { hash: async (path: string) => `hash of ${path}` } }));

const storage = createDeviceFileStorage();

beforeEach(resetFileSystem);

test('replaces the content of a longer file', async () => {
  await storage.writeBytes('files/a', Uint8Array.of(1, 2, 3));
  await storage.writeBytes('files/a', Uint8Array.of(4));

  expect(await storage.getSize('files/a')).toBe(1);
});

test('reads a range across appended parts', async () => {
  await storage.appendBytes('temporary/a', Uint8Array.of(1, 2));
  await storage.appendBytes('temporary/a', Uint8Array.of(3));

  expect(await storage.readBytes('temporary/a', { offset: 1, length: 10 })).toEqual(Uint8Array.of(2, 3));
});

test('moves a file into a directory that does not exist yet', async () => {
  await storage.writeBytes('temporary/a', Uint8Array.of(1));

  await storage.moveFile('temporary/a', 'files/b');

  expect(await storage.listFiles('files')).toEqual(['files/b']);
});

test('ignores the deletion of a missing file', async () => {
  await expect(storage.deleteFile('files/missing')).resolves.toBeUndefined();
});

test('hashes by decoded path', async () => {
  expect(await storage.hashFile('files/a b')).toBe('hash of /documents/files/a b');
});

test.each([
  [0, true],
  [1024 ** 3, false],
])('with %i free bytes, a localised write error counts as a full disk: %s', async (freeBytes, expectedResult) => {
  Paths.availableDiskSpace = freeBytes;
  jest.spyOn(File.prototype, 'open').mockImplementationOnce(() => {
    throw new Error('파일을 저장할 수 없습니다.');
  });

  const error = await storage.writeBytes('files/a', Uint8Array.of(1)).catch((reason) => reason);

  expect(isStorageFullError(error)).toBe(expectedResult);
});
