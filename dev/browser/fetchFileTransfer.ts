import type { FileStorage } from '@galpi/mobile/src/platform/fileStorage';
import type { FileTransfer } from '@galpi/mobile/src/platform/fileTransfer';

/** Stands in for expo-file-system's downloads, in the browser and in tests. */
export function createFetchFileTransfer(
  fileStorage: FileStorage,
  fetch: (request: Request) => Promise<Response>,
): FileTransfer {
  return {
    async downloadFile({ url, headers, destinationPath, signal, onProgress }) {
      const response = await fetch(new Request(url, { headers, signal, cache: 'no-store' }));
      let receivedBytes = 0;
      const progressStream = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
          receivedBytes += chunk.length;
          onProgress(receivedBytes);
          controller.enqueue(chunk);
        },
      });
      const body = await new Response(response.body?.pipeThrough(progressStream)).arrayBuffer();
      await fileStorage.writeBytes(destinationPath, new Uint8Array(body));
      return response;
    },
  };
}
