import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { buildPdf, drawImageObject, pickFiles, registerNoiseImage } from '../../../e2e/support/pdfFiles';
import { createEncryptedFile } from '../../../e2e/support/pdfImport';
import { getControl, pressControl, type Scene, type SceneContext, waitForImage } from '../scene';

const SCAN_TITLE = 'Medical Physiology, scanned with lecture notes';
/** Playwright passes a file over 50 MB to a picker only by its path. */
const SCAN_PATH = resolve(__dirname, `../../.data/screenshots/${SCAN_TITLE}.pdf`);
const SCAN_IMAGE_BYTE_COUNTS = [1000, 13_500_000, 13_500_000, 13_500_000, 13_500_000, 53_000_000];
const SCAN_EXPORT_TIMEOUT_MS = 180_000;

async function openExportSheet({ page, t }: SceneContext, name: string): Promise<void> {
  await pressControl(page, t('library.itemOptions', { name }));
  await pressControl(page, t('pdfExport.action'), 'menuitem');
  await waitForImage(page.getByRole('dialog'));
}

async function enterRange({ page, t }: SceneContext, rangeText: string): Promise<void> {
  await pressControl(page, t('pdfExport.scopes.range'), 'radio');
  await getControl(page, t('pdfExport.rangeLabel'), 'textbox').fill(rangeText);
}

async function captureExport(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await pickFiles(getControl(page, t('library.importPdf')), [await createEncryptedFile('')]);
  await openExportSheet(context, 'Protected');
  await pressControl(page, t('pdfExport.scopes.annotated'), 'radio');
  await captureState('no-annotated-pages');

  await enterRange(context, '2-9');
  await pressControl(page, t('pdfExport.action'));
  await captureState('invalid-range');

  await enterRange(context, '2-3');
  await pressControl(page, t('pdfExport.start', { count: 2 }));
  await getControl(page, t('pdfExport.encryptedConfirm')).waitFor();
  await captureState('protected');

  await pressControl(page, t('pdfExport.encryptedConfirm'));
  await getControl(page, t('common.done')).waitFor();
  await captureState('ready');
}

/** The first five pages exceed the output limit together, and the sixth exceeds it alone. */
async function writeScan(): Promise<void> {
  const pdf = await buildPdf({ pageCount: SCAN_IMAGE_BYTE_COUNTS.length });
  for (const [pageIndex, byteCount] of SCAN_IMAGE_BYTE_COUNTS.entries()) {
    drawImageObject(pdf.getPage(pageIndex), registerNoiseImage(pdf, byteCount));
  }
  await writeFile(SCAN_PATH, await pdf.save());
}

async function captureLargeExport(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await writeScan();
  await pickFiles(getControl(page, t('library.importPdf')), [SCAN_PATH]);
  await openExportSheet(context, SCAN_TITLE);
  await enterRange(context, '6');
  await pressControl(page, t('pdfExport.start', { count: 1 }));
  await page.getByText(t('pdfExport.failures.pageTooLarge', { pageNumber: 6 })).waitFor();
  await captureState('page-too-large');

  await enterRange(context, '1-5');
  await pressControl(page, t('pdfExport.start', { count: 5 }));
  await getControl(page, t('common.done')).waitFor({ timeout: SCAN_EXPORT_TIMEOUT_MS });
  await captureState('parts');
}

export const exportScenes: Scene[] = [
  { name: 'export', library: 'empty', runSteps: captureExport },
  { name: 'large-export', library: 'empty', runSteps: captureLargeExport },
];
