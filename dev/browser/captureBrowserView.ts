import { denormalizeRect } from '@galpi/mobile/src/domain/pageSpace';
import type { ViewCapture } from '@galpi/mobile/src/platform/viewCapture';

/** Stands in for react-native-view-shot, whose web version omits Skia. It draws backgrounds, images and canvases. */
export const captureBrowserView: ViewCapture = async (view, region) => {
  const root = view as unknown as HTMLElement;
  const rootBounds = root.getBoundingClientRect();
  const crop = denormalizeRect(region, rootBounds);
  const canvas = new OffscreenCanvas(crop.w * devicePixelRatio, crop.h * devicePixelRatio);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new RangeError(`cannot allocate a canvas of ${canvas.width} × ${canvas.height} pixels`);
  context.scale(devicePixelRatio, devicePixelRatio);
  context.translate(-rootBounds.x - crop.x, -rootBounds.y - crop.y);

  for (const element of [root, ...root.querySelectorAll('*')]) {
    const { x, y, width, height } = element.getBoundingClientRect();
    context.fillStyle = getComputedStyle(element).backgroundColor;
    context.fillRect(x, y, width, height);
    if (element instanceof HTMLCanvasElement || element instanceof HTMLImageElement) {
      context.drawImage(element, x, y, width, height);
    }
  }
  const file = await canvas.convertToBlob({ type: 'image/png' });
  return new Uint8Array(await file.arrayBuffer());
};
