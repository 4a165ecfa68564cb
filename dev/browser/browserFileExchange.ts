import type { ExternalFile, FileExchange } from '@galpi/mobile/src/platform/fileExchange';
import { readBlob, writeBlob } from './browserFileStorage';

function createExternalFile(file: File): ExternalFile {
  return { name: file.name, byteCount: file.size, saveTo: (path) => writeBlob(path, file), releaseCopy: () => {} };
}

/** Dropping a file on the window stands in for "Open in Galpi", and a download stands in for the share sheet. */
export function createBrowserFileExchange(): FileExchange {
  return {
    async pickFiles() {
      const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, hidden: true });
      document.body.append(input);
      await new Promise((resolve) => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      input.remove();
      return Array.from(input.files ?? [], createExternalFile);
    },
    subscribeToIncomingFiles(listener) {
      const controller = new AbortController();

      function handleDrop(event: DragEvent): void {
        event.preventDefault();
        for (const file of event.dataTransfer?.files ?? []) listener(createExternalFile(file));
      }

      window.addEventListener('dragover', (event) => event.preventDefault(), { signal: controller.signal });
      window.addEventListener('drop', handleDrop, { signal: controller.signal });
      return () => controller.abort();
    },
    async sharePdf(path, fileName) {
      const href = URL.createObjectURL(await readBlob(path));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
  };
}
