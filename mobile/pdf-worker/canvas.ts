import type { Size } from '../src/domain/geometry';
import type { PdfImageOptions } from '../src/domain/pdfFile';
import type { Base64 } from '../src/pdf/protocol';

const JPEG_QUALITY = 0.9;

/** Runs `operation` on a new canvas, then frees it: WebKit caps the total memory of uncollected canvases. */
export async function runWithCanvas<Result>(
  { width, height }: Size,
  operation: (context: CanvasRenderingContext2D) => Promise<Result> | Result,
): Promise<Result> {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  try {
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new RangeError(`cannot allocate a canvas of ${width} × ${height} pixels`);
    return await operation(context);
  } finally {
    Object.assign(canvas, { width: 0, height: 0 });
  }
}

export function encodeCanvas(canvas: HTMLCanvasElement, format: PdfImageOptions['format']): Base64 {
  const [, base64] = canvas.toDataURL(format === 'png' ? 'image/png' : 'image/jpeg', JPEG_QUALITY).split(',');
  if (!base64) throw new RangeError(`cannot encode a canvas of ${canvas.width} × ${canvas.height} pixels`);
  return base64;
}
