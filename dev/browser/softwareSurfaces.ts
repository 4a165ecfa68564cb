import type { MallocObj, Surface } from 'canvaskit-wasm';

const BYTES_PER_PIXEL = 4;

export function hasHardwareWebGl(): boolean {
  const context = new OffscreenCanvas(1, 1).getContext('webgl2');
  const debugInfo = context?.getExtension('WEBGL_debug_renderer_info');
  const rendererName = debugInfo ? context?.getParameter(debugInfo.UNMASKED_RENDERER_WEBGL) : '';
  return context !== null && !/SwiftShader|llvmpipe/.test(rendererName);
}

/** Makes Skia's views draw with its CPU rasteriser, which fills paths many times faster than an emulated GPU does. */
export function installSoftwareSurfaces(): void {
  const pixelsByCanvas = new Map<HTMLCanvasElement, MallocObj>();

  /** A view asks for a new surface at each layout, and deleting a surface does not free its pixels. */
  function freeUnusedPixels(resizedCanvas: HTMLCanvasElement): void {
    for (const [canvas, pixels] of pixelsByCanvas) {
      if (canvas.isConnected && canvas !== resizedCanvas) continue;
      CanvasKit.Free(pixels);
      pixelsByCanvas.delete(canvas);
    }
  }

  function createSurface(canvas: HTMLCanvasElement): Surface | null {
    freeUnusedPixels(canvas);
    const width = Math.max(canvas.width, 1);
    const height = Math.max(canvas.height, 1);
    const pixels = CanvasKit.Malloc(Uint8Array, width * height * BYTES_PER_PIXEL);
    pixelsByCanvas.set(canvas, pixels);

    const { AlphaType, ColorSpace, ColorType } = CanvasKit;
    const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul, colorSpace: ColorSpace.SRGB };
    const surface = CanvasKit.MakeRasterDirectSurface({ width, height, ...format }, pixels, width * BYTES_PER_PIXEL);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!surface || !context) return null;
    surface.flush = () => {
      const bytes = new Uint8ClampedArray(
        pixels.toTypedArray().buffer as ArrayBuffer,
        pixels.byteOffset,
        pixels.length,
      );
      context.putImageData(new ImageData(bytes, width, height), 0, 0);
    };
    return surface;
  }

  CanvasKit.MakeWebGLCanvasSurface = createSurface;
}
