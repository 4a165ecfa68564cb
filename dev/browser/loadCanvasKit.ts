import { hasHardwareWebGl, installSoftwareSurfaces } from './softwareSurfaces';

/** A WebGL canvas is cleared once it has been displayed, unless it opts out. `captureBrowserView` reads it later. */
function preserveDrawingBuffers(): void {
  const createSurface = CanvasKit.MakeWebGLCanvasSurface.bind(CanvasKit);
  CanvasKit.MakeWebGLCanvasSurface = (canvas, colorSpace, options) =>
    createSurface(canvas, colorSpace, { ...options, preserveDrawingBuffer: 1 });
}

export async function loadCanvasKit(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
  if (hasHardwareWebGl()) preserveDrawingBuffers();
  else installSoftwareSurfaces();
}
