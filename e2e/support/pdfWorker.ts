import { type Browser, test as baseTest } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { pathToFileURL } from 'node:url';
import type { PageGraphics } from '../../mobile/src/domain/export/pageGraphics';
import { getBoundingRect, type Point, type Size } from '../../mobile/src/domain/geometry';
import type { GrayscaleRaster } from '../../mobile/src/domain/pageText';
import type { OutputPage } from '../../mobile/src/domain/pdfFile';
import { createPdfClient } from '../../mobile/src/pdf/createPdfClient';
import { savePassword } from '../../mobile/src/pdf/pdfPasswords';
import type { PdfWorkerHost } from '../../mobile/src/platform/pdfWorkerHost';
import { createMemoryFileStorage, createMemoryKeyValueStorage } from '../../mobile/test/memoryStorage';

const WORKER_URL = pathToFileURL(require.resolve('../../mobile/assets/generated/pdfWorker.html')).href;

const PIXELS_PER_POINT = 2;

const NO_GRAPHICS = {
  backgroundColor: null,
  boxes: [],
  lines: [],
  labelLines: [],
  images: [],
  inkShapes: [],
  memoLines: [],
};

/** Hosts the worker as Android's WebView does: from a file URL, with messages dispatched on the document. */
function createTabHost(browser: Browser, closeCallbacks: (() => Promise<void>)[]): PdfWorkerHost {
  return {
    HostView: () => null,
    startWorker({ onMessage, onCrash }) {
      const tab = browser.newPage().then(async (page) => {
        await page.exposeFunction('postToApp', onMessage);
        await page.addInitScript('window.ReactNativeWebView = { postMessage: (message) => void postToApp(message) }');
        await page.goto(WORKER_URL);
        return page;
      });
      const dispatchMessage = (data: string) => document.dispatchEvent(new MessageEvent('message', { data }));
      // The fixture must await a close that `terminate` started, or the browser can exit during it and fail the run.
      let tabClosed: Promise<void> | undefined;
      const closeTab = () => (tabClosed ??= tab.then((page) => page.close()));
      closeCallbacks.push(closeTab);
      return {
        postMessage: (message) => void tab.then((page) => page.evaluate(dispatchMessage, message)).catch(onCrash),
        terminate: closeTab,
      };
    },
  };
}

function createPdfTools(pdfWorkerHost: PdfWorkerHost) {
  const fileStorage = createMemoryFileStorage();
  const secureStorage = createMemoryKeyValueStorage();
  const client = createPdfClient({ pdfWorkerHost, fileStorage, secureStorage });
  return {
    client,
    fileStorage,
    async addFile(bytes: Uint8Array, password?: string) {
      const filePath = `files/${randomUUID()}`;
      await fileStorage.writeBytes(filePath, bytes);
      if (password) await savePassword(secureStorage, filePath, password);
      return filePath;
    },
    /** Writes a file with `graphics[n]` on page n, and returns its path. */
    async writeFile(pages: OutputPage[], graphics: (Partial<PageGraphics> & { pageSize: Size })[] = []) {
      const filePath = `files/${randomUUID()}`;
      const loadGraphics = async (pageIndex: number) => ({ ...NO_GRAPHICS, ...graphics[pageIndex]! });
      await client.writePdf(pages, filePath, { loadGraphics });
      return filePath;
    },
    /** Returns the text of every page. */
    async readTexts(filePath: string) {
      const { pageCount } = await client.getFileInfo(filePath);
      const pages = Array.from({ length: pageCount }, (_, sourcePageIndex) =>
        client.getText({ filePath, sourcePageIndex }),
      );
      return (await Promise.all(pages)).map(({ runs }) => runs.map((run) => run.text).join(' '));
    },
    async renderPage(filePath: string, sourcePageIndex = 0) {
      const { width, height } = (await client.getPageSizes(filePath))[sourcePageIndex]!;
      const size = { width: width * PIXELS_PER_POINT, height: height * PIXELS_PER_POINT };
      return client.renderGrayscale({ filePath, sourcePageIndex }, size);
    },
  };
}

/** `pdfTools` drives the real worker through the app's client, without the app. */
export const test = baseTest.extend<{ pdfTools: ReturnType<typeof createPdfTools> }>({
  async pdfTools({ browser }, provideFixture) {
    const closeCallbacks: (() => Promise<void>)[] = [];
    await provideFixture(createPdfTools(createTabHost(browser, closeCallbacks)));
    for (const closeTab of closeCallbacks) await closeTab();
  },
});

/** Returns the brightness of a `renderPage` raster at a position in page points. */
export function getBrightness({ pixels, width }: GrayscaleRaster, { x, y }: Point) {
  return pixels[Math.round(y * PIXELS_PER_POINT) * width + Math.round(x * PIXELS_PER_POINT)]!;
}

/** Returns the centres of the dark pixels of a `renderPage` raster, in page points. */
export function listDarkPoints({ pixels, width }: GrayscaleRaster) {
  const points: Point[] = [];
  pixels.forEach((brightness, index) => {
    if (brightness >= 128) return;
    points.push({
      x: ((index % width) + 0.5) / PIXELS_PER_POINT,
      y: (Math.floor(index / width) + 0.5) / PIXELS_PER_POINT,
    });
  });
  return points;
}

export function findInkCenter(raster: GrayscaleRaster) {
  const { x, y, w, h } = getBoundingRect(listDarkPoints(raster));
  return { x: x + w / 2, y: y + h / 2 };
}

export function selectPages(filePath: string, indexes: number[]) {
  return indexes.map((sourcePageIndex) => ({ filePath, sourcePageIndex }));
}
