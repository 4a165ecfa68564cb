import { getDocumentAsync } from 'expo-document-picker';
import { copyAsync } from 'expo-file-system/legacy';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files, resetFileSystem } from '../../../test/mockFileSystem';
import type { ExternalFile } from '../fileExchange';
import { createDeviceFileExchange } from './deviceFileExchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/mockFileSystem'));
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: {} }));

const INBOX_URL = 'file:///documents/Inbox/%EA%B5%AD%EC%96%B4.pdf';
const CONTENT_URL = 'content://media/external/file/42';

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
});

/** Returns the list that collects incoming files. */
function launchApp(platformName: 'ios' | 'android', launchUrl: string | null) {
  Platform.OS = platformName;
  if (launchUrl) files.set(launchUrl, Uint8Array.of(1, 2));
  jest.mocked(Linking.getLinkingURL).mockReturnValue(launchUrl);
  const incomingFiles: ExternalFile[] = [];
  createDeviceFileExchange().subscribeToIncomingFiles((file) => incomingFiles.push(file));
  return incomingFiles;
}

test('reports the file that launched the app', () => {
  expect(launchApp('ios', INBOX_URL)).toMatchObject([{ name: '국어.pdf', byteCount: 2 }]);
});

test('clears the launch URL, so that a reload does not import it again', () => {
  launchApp('ios', INBOX_URL);

  expect(Linking.clearInitialURL).toHaveBeenCalled();
});

test('reports a file that arrives while the app is running', () => {
  const incomingFiles = launchApp('android', null);
  const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  emitUrl({ url: 'content://storage/document/primary%3AExam.pdf' });

  expect(incomingFiles).toMatchObject([{ name: 'Exam.pdf' }]);
});

test("does not use a content URI's row id as the name", () => {
  expect(launchApp('android', CONTENT_URL)).toMatchObject([{ name: null }]);
});

test.each(['galpi://library', 'file:///documents/files/private.pdf'])('ignores %s on Android', (url) => {
  expect(launchApp('android', url)).toEqual([]);
});

test("leaves the user's own file in place on Android", async () => {
  const [file] = launchApp('android', CONTENT_URL);

  await file!.saveTo('temporary/a');
  file!.releaseCopy();

  expect([...files.keys()]).toEqual([CONTENT_URL, 'file:///documents/temporary/a']);
});

test('copies a content URI as a stream when its descriptor has no size', async () => {
  const [file] = launchApp('android', CONTENT_URL);
  files.set(CONTENT_URL, new Uint8Array());

  await file!.saveTo('temporary/a');

  expect(copyAsync).toHaveBeenCalledWith({ from: CONTENT_URL, to: 'file:///documents/temporary/a' });
});

test('moves the inbox copy on iOS', async () => {
  const [file] = launchApp('ios', INBOX_URL);

  await file!.saveTo('temporary/a');
  file!.releaseCopy();

  expect([...files.keys()]).toEqual(['file:///documents/temporary/a']);
});

test('deletes the inbox copy of a file that was not saved', () => {
  launchApp('ios', INBOX_URL)[0]!.releaseCopy();

  expect(files.size).toBe(0);
});

test('returns no files when the picker is dismissed', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceFileExchange().pickFiles()).toEqual([]);
});

test('shares a copy under its display name, also a second time', async () => {
  files.set('file:///documents/temporary/a', Uint8Array.of(1));
  const fileExchange = createDeviceFileExchange();

  await fileExchange.sharePdf('temporary/a', 'My notes.pdf');
  await fileExchange.sharePdf('temporary/a', 'My notes.pdf');

  expect(shareAsync).toHaveBeenNthCalledWith(2, 'file:///cache/shared/My%20notes.pdf', expect.anything());
});
