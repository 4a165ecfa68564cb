import { type PDFDict, type PDFDocument, PDFName, type PDFPage, type PDFRef } from 'pdf-lib';
import { decodeBase64 } from '../../src/domain/base64';
import type { FontWeight } from '../../src/domain/export/pageGraphics';
import { type AppFunctions, MAX_TRANSFER_BYTE_COUNT } from '../../src/pdf/protocol';
import { type EmbeddedImage, embedImage } from './embedImage';
import { type EmbeddedFont, embedFont } from './fonts';

/** Each method adds a resource to one page, and returns the name that the page's operators use for it. */
export interface PageResources {
  addFont(fontWeight: FontWeight): Promise<EmbeddedFont & { name: string }>;
  addStoredImage(imagePath: string): Promise<string>;
  /** `loadBytes` supplies an image file, and runs once for each `key`. */
  addImage(key: string, loadBytes: () => Promise<Uint8Array>): Promise<string>;
  addMultiplyBlend(opacity: number): string;
}

export interface DocumentResources {
  getPageResources(page: PDFPage): PageResources;
  getImageByteCount(): number;
}

async function readWholeFile(readFile: AppFunctions['readFile'], filePath: string): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  do {
    const offset = chunks.length * MAX_TRANSFER_BYTE_COUNT;
    chunks.push(decodeBase64(await readFile(filePath, offset, MAX_TRANSFER_BYTE_COUNT)));
  } while (chunks.at(-1)?.length === MAX_TRANSFER_BYTE_COUNT);
  return new Blob(chunks as BlobPart[]).bytes();
}

function addEntry(dictionary: PDFDict, resource: PDFRef): string {
  const name = dictionary.keys().find((key) => dictionary.get(key) === resource) ?? dictionary.uniqueKey('Galpi');
  dictionary.set(name, resource);
  return name.asString();
}

/** Embeds each font and image once, however many pages use it. */
export function createDocumentResources(pdf: PDFDocument, readFile: AppFunctions['readFile']): DocumentResources {
  const fonts = new Map<FontWeight, EmbeddedFont>();
  const images = new Map<string, EmbeddedImage>();

  function getPageResources({ node }: PDFPage): PageResources {
    const { Font, XObject, ExtGState } = node.normalizedEntries();

    async function addImage(key: string, loadBytes: () => Promise<Uint8Array>): Promise<string> {
      const image = images.get(key) ?? (await embedImage(pdf, await loadBytes()));
      images.set(key, image);
      return addEntry(XObject, image.reference);
    }

    return {
      addImage,
      addStoredImage: (imagePath) => addImage(imagePath, () => readWholeFile(readFile, imagePath)),
      async addFont(fontWeight) {
        const font = fonts.get(fontWeight) ?? (await embedFont(pdf, fontWeight));
        fonts.set(fontWeight, font);
        return { ...font, name: addEntry(Font, font.pdfFont.ref) };
      },
      addMultiplyBlend(opacity) {
        const name = PDFName.of(`GalpiMultiply${opacity}`);
        ExtGState.set(name, pdf.context.obj({ BM: 'Multiply', ca: opacity }));
        return name.asString();
      },
    };
  }

  return {
    getPageResources,
    getImageByteCount: () => [...images.values()].reduce((sum, image) => sum + image.byteCount, 0),
  };
}
