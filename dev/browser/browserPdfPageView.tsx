import type { PdfClient } from '@galpi/mobile/src/pdf/pdfClient';
import type { PdfPageViewProps } from '@galpi/mobile/src/platform/pdfPageView';
import { type ComponentType, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

/** Stands in for react-native-pdf. `data-sharp` is "true" once the page has been rendered at the current size. */
export function createBrowserPdfPageView(pdfClient: PdfClient): ComponentType<PdfPageViewProps> {
  return function BrowserPdfPageView({
    filePath,
    sourcePageIndex,
    width,
    height,
    onLoad,
    onError,
  }: PdfPageViewProps): ReactNode {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const renderKey = [filePath, sourcePageIndex, width, height].join();
    const [displayedKey, setDisplayedKey] = useState<string | null>(null);
    const reportLoad = useEffectEvent(() => onLoad?.());
    const reportError = useEffectEvent((error: unknown) => onError?.(error));

    useEffect(() => {
      const controller = new AbortController();
      const { signal } = controller;

      async function displayPage(): Promise<void> {
        const imageBytes = await pdfClient.renderImage(
          { filePath, sourcePageIndex },
          { width: width * devicePixelRatio, height: height * devicePixelRatio, format: 'jpg' },
          { signal },
        );
        const bitmap = await createImageBitmap(new Blob([imageBytes as Uint8Array<ArrayBuffer>]));
        const canvas = canvasRef.current;
        if (canvas && !signal.aborted) {
          Object.assign(canvas, { width: bitmap.width, height: bitmap.height });
          canvas.getContext('2d', { willReadFrequently: true })?.drawImage(bitmap, 0, 0);
          setDisplayedKey(renderKey);
          reportLoad();
        }
        bitmap.close();
      }

      displayPage().catch((error) => !signal.aborted && reportError(error));
      return () => controller.abort();
    }, [filePath, sourcePageIndex, width, height, renderKey]);

    return (
      <canvas
        ref={canvasRef}
        data-testid="pdf-page"
        data-page-index={sourcePageIndex}
        data-sharp={displayedKey === renderKey}
        style={{ display: 'block', width, height, pointerEvents: 'none' }}
      />
    );
  };
}
