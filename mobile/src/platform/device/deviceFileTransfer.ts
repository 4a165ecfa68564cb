import { File, Paths } from 'expo-file-system';
// `File.createDownloadTask` returns neither the status nor the headers, and a ranged download needs both.
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import type { FileTransfer } from '../fileTransfer';

export function createDeviceFileTransfer(): FileTransfer {
  return {
    async downloadFile({ url, headers, destinationPath, signal, onProgress }) {
      const destination = new File(Paths.document, destinationPath);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      const task = createDownloadResumable(
        url,
        destination.uri,
        // An iOS background session waits indefinitely for a lost connection instead of failing.
        { headers, sessionType: FileSystemSessionType.FOREGROUND },
        ({ totalBytesWritten }) => onProgress(totalBytesWritten),
      );
      signal.addEventListener('abort', () => void task.cancelAsync());
      // Only `cancelAsync` removes the task's progress listener. On a finished task it does nothing else.
      const result = await task.downloadAsync().finally(() => task.cancelAsync());
      if (!result) throw new Error(`the download of ${url} was cancelled`);
      return { status: result.status, headers: new Headers(result.headers) };
    },
  };
}
