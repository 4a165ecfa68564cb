import type { PDFDocument, PDFRef } from 'pdf-lib';
import { runWithCanvas } from '../canvas';
import { compressData } from './compression';

const OPAQUE_ALPHA = 255;

export interface EmbeddedImage {
  reference: PDFRef;
  /** What the image adds to the output. */
  byteCount: number;
}

async function decodeImage(fileBytes: Uint8Array): Promise<ImageData> {
  const bitmap = await createImageBitmap(new Blob([fileBytes as BlobPart]));
  return runWithCanvas(bitmap, (context) => {
    context.drawImage(bitmap, 0, 0);
    return context.getImageData(0, 0, bitmap.width, bitmap.height);
  }).finally(() => bitmap.close());
}

/** `alpha` is null for an opaque image. */
function splitChannels(rgba: Uint8ClampedArray): { rgb: Uint8Array; alpha: Uint8Array | null } {
  const pixelCount = rgba.length / 4;
  const rgb = new Uint8Array(pixelCount * 3);
  const alpha = new Uint8Array(pixelCount);
  let isOpaque = true;
  for (let index = 0; index < pixelCount; index += 1) {
    for (let channel = 0; channel < 3; channel += 1) rgb[index * 3 + channel] = rgba[index * 4 + channel] ?? 0;
    alpha[index] = rgba[index * 4 + 3] ?? 0;
    isOpaque &&= alpha[index] === OPAQUE_ALPHA;
  }
  return { rgb, alpha: isOpaque ? null : alpha };
}

/** Embeds an image file without loss. pdf-lib's `embedPng` decodes and compresses in JavaScript, which is slower. */
export async function embedImage({ context }: PDFDocument, fileBytes: Uint8Array): Promise<EmbeddedImage> {
  const { data, width, height } = await decodeImage(fileBytes);

  async function embedSamples(samples: Uint8Array, colorSpace: string, mask?: EmbeddedImage): Promise<EmbeddedImage> {
    const content = await compressData(samples);
    const stream = context.stream(content, {
      Type: 'XObject',
      Subtype: 'Image',
      Width: width,
      Height: height,
      BitsPerComponent: 8,
      ColorSpace: colorSpace,
      SMask: mask?.reference,
      Filter: 'FlateDecode',
    });
    return { reference: context.register(stream), byteCount: content.length + (mask?.byteCount ?? 0) };
  }

  const { rgb, alpha } = splitChannels(data);
  const mask = alpha ? await embedSamples(alpha, 'DeviceGray') : undefined;
  return embedSamples(rgb, 'DeviceRGB', mask);
}
