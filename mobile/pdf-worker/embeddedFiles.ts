import { decodeBase64 } from '../src/domain/base64';

/** Returns a file that scripts/buildPdfWorker.ts inlined in the page. */
export function readEmbeddedFile(fileName: string): Uint8Array {
  const base64 = document.getElementById(fileName)?.textContent;
  if (!base64) throw new Error(`fileName ${fileName} is not embedded in the page`);
  return decodeBase64(base64);
}

/** Supplies pdf.js with its CMaps, standard fonts and WebAssembly decoders. */
export class EmbeddedDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return readEmbeddedFile(filename);
  }
}
