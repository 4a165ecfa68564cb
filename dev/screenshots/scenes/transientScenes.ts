import { executeSql } from '../../../e2e/support/database';
import { openApp } from '../../../e2e/support/library';
import { createPdfFile, pickFiles } from '../../../e2e/support/pdfFiles';
import { getControl, pressControl, type Scene, type SceneContext } from '../scene';

async function captureProgress({ page, t, captureState }: SceneContext): Promise<void> {
  // The PDF worker's page never loads, so its requests stay in progress.
  await page.route('**/pdfWorker*.html', () => undefined);
  await openApp(page);
  await pickFiles(getControl(page, t('library.importPdf')), [
    await createPdfFile('Workbook.pdf'),
    await createPdfFile('Answers.pdf'),
  ]);
  await page.getByRole('dialog').waitFor();
  await captureState('import');

  await openApp(page);
  await pressControl(page, t('library.itemOptions', { name: 'Cell Biology' }));
  await pressControl(page, t('pdfExport.action'), 'menuitem');
  await pressControl(page, t('pdfExport.start', { count: 7 }));
  await page.getByRole('progressbar').waitFor();
  await captureState('export');
}

async function captureSkeletons({ page, t, captureState }: SceneContext): Promise<void> {
  const folderRow = page.getByRole('navigation').getByText('Life Science');
  await folderRow.waitFor();
  // SQLite's worker receives no further message, so every query stays pending.
  await page.evaluate('Worker.prototype.postMessage = () => {}');
  await folderRow.click();
  await captureState('library');
  await pressControl(page, t('common.tabs.omr'), 'tab');
  await captureState('omr');
  await pressControl(page, t('common.tabs.pastPapers'), 'tab');
  await captureState('past-papers');
}

async function captureLaunchFailure({ page, t, captureState }: SceneContext): Promise<void> {
  await executeSql(page, 'PRAGMA user_version = 999');
  await page.reload();
  await page.getByText(t('common.updateRequired')).waitFor();
  await captureState('update-required');
}

export const transientScenes: Scene[] = [
  { name: 'progress', library: 'sample', runSteps: captureProgress },
  { name: 'loading', library: 'sample', runSteps: captureSkeletons },
  { name: 'launch-failure', library: 'empty', runSteps: captureLaunchFailure },
];
