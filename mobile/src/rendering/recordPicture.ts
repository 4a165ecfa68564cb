import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import type { Rect } from '../domain/geometry';
import { convertToSkiaRect } from './paints';

/** Skia skips the picture whenever `bounds` is off screen. The caller disposes of it. */
export function recordPicture(bounds: Rect, draw: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(convertToSkiaRect(bounds)));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
