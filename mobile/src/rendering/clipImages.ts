import { Skia, type SkImage } from '@shopify/react-native-skia';
import type { FileStorage } from '../platform/fileStorage';

/** Decoded clip images by `Clip.imagePath`. */
export type ClipImages = ReadonlyMap<string, SkImage>;

/** Decodes the bytes of a PNG or JPEG file. The caller disposes of the image. */
export function decodeImage(bytes: Uint8Array): SkImage {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(`failed to decode an image of byteLength ${bytes.byteLength}`);
  return image;
}

/** Loads the image files at `imagePaths`. The caller disposes of the images. */
export async function loadClipImages(fileStorage: FileStorage, imagePaths: readonly string[]): Promise<ClipImages> {
  const images = new Map<string, SkImage>();
  for (const path of new Set(imagePaths)) images.set(path, decodeImage(await fileStorage.readBytes(path)));
  return images;
}
