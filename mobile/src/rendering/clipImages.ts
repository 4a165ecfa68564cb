import { Skia, type SkImage } from '@shopify/react-native-skia';
import type { FileStorage } from '../platform/fileStorage';
import type { Services } from '../services/services';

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

/** Holds the images of the clips on one displayed page. */
export interface ClipImageCache {
  /** Returns the images that have loaded, and starts loading the others of `imagePaths`. */
  requestImages(imagePaths: readonly string[]): ClipImages;
  dispose(): void;
}

export function createClipImageCache(
  { fileStorage, reportError }: Pick<Services, 'fileStorage' | 'reportError'>,
  onLoad: () => void,
): ClipImageCache {
  const requestedPaths = new Set<string>();
  let images: ClipImages = new Map();
  let isDisposed = false;

  async function loadImage(path: string): Promise<void> {
    requestedPaths.add(path);
    const bytes = await fileStorage.readBytes(path);
    if (isDisposed) return;
    images = new Map(images).set(path, decodeImage(bytes));
    onLoad();
  }

  return {
    requestImages(imagePaths) {
      for (const path of imagePaths) if (!requestedPaths.has(path)) loadImage(path).catch(reportError);
      return images;
    },
    dispose() {
      isDisposed = true;
      for (const image of images.values()) image.dispose();
    },
  };
}
