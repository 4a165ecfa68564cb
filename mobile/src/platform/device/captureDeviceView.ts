import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { Rect } from '../../domain/geometry';

/** Returns the URI of a PNG file in the cache directory. */
async function cropImage(uri: string, { x, y, w, h }: Rect): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let wholeImage: ImageRef | undefined;
  let croppedImage: ImageRef | undefined;
  try {
    wholeImage = await context.renderAsync();
    const { width, height } = wholeImage;
    // Android throws when the rectangle is one pixel outside the bitmap, so every value is rounded down.
    context.crop({
      originX: Math.trunc(x * width),
      originY: Math.trunc(y * height),
      width: Math.trunc(w * width),
      height: Math.trunc(h * height),
    });
    croppedImage = await context.renderAsync();
    return (await croppedImage.saveAsync({ format: SaveFormat.PNG })).uri;
  } finally {
    croppedImage?.release();
    wholeImage?.release();
    context.release();
  }
}

export async function captureDeviceView(view: View, region: Rect): Promise<Uint8Array> {
  const screenshot = await captureRef(view, { format: 'png', result: 'tmpfile' });
  try {
    // view-shot returns a file URI on Android, and a path on iOS.
    const screenshotUri = screenshot.startsWith('file:') ? screenshot : `file://${screenshot}`;
    const croppedFile = new File(await cropImage(screenshotUri, region));
    return await croppedFile.bytes().finally(() => croppedFile.delete());
  } finally {
    releaseCapture(screenshot);
  }
}
