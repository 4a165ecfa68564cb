import { createDownloadResumable } from 'expo-file-system/legacy';
import { createDeviceFileTransfer } from './deviceFileTransfer';

const mockTask = { downloadAsync: jest.fn(), cancelAsync: jest.fn() };

jest.mock('expo-file-system', () => jest.requireActual('../../../test/mockFileSystem'));
jest.mock('expo-file-system/legacy', () => ({
  FileSystemSessionType: { FOREGROUND: 1 },
  createDownloadResumable: jest.fn(() => mockTask),
}));

const FILE_URL = 'https://api.galpi.test/files/paper.pdf';
const HEADERS = { Range: 'bytes=0-9' };

function downloadFile(signal = new AbortController().signal) {
  return createDeviceFileTransfer().downloadFile({
    url: FILE_URL,
    headers: HEADERS,
    destinationPath: 'temporary/segment',
    signal,
    onProgress: jest.fn(),
  });
}

beforeEach(() => {
  mockTask.cancelAsync.mockReset();
  mockTask.downloadAsync.mockResolvedValue({ status: 206, headers: { Etag: '"v1"' } });
});

test('downloads into the document directory in a foreground session', async () => {
  await downloadFile();

  expect(createDownloadResumable).toHaveBeenLastCalledWith(
    FILE_URL,
    'file:///documents/temporary/segment',
    { headers: HEADERS, sessionType: 1 },
    expect.any(Function),
  );
});

test('reads response headers in whatever case the system reports them', async () => {
  expect((await downloadFile()).headers.get('ETag')).toBe('"v1"');
});

test('cancels the native task when the signal aborts', async () => {
  const controller = new AbortController();
  mockTask.downloadAsync.mockReturnValue(new Promise((resolve) => mockTask.cancelAsync.mockImplementation(resolve)));

  const download = downloadFile(controller.signal);
  controller.abort();

  await expect(download).rejects.toThrow('was cancelled');
});

test('removes the progress listener of a finished download', async () => {
  await downloadFile();

  expect(mockTask.cancelAsync).toHaveBeenCalledTimes(1);
});
