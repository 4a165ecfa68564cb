import { createInputFile, pickFiles } from '../../../e2e/support/pdfFiles';
import { createEncryptedFile, PDF_PASSWORD } from '../../../e2e/support/pdfImport';
import { closeSheet, getControl, pressControl, type Scene, type SceneContext, waitForImage } from '../scene';

async function captureFirstLaunch(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await captureState('library');
  await pressControl(page, t('library.newNote'));
  await pressControl(page, t('library.templatePicker.templates.errorNote'), 'radio');
  await captureState('template-picker');
  await closeSheet(context);
  await pressControl(page, t('library.newFolder'));
  await pressControl(page, t('library.createFolder'));
  await captureState('folder-name-error');
  await getControl(page, t('library.folderName'), 'textbox').fill('Biology');
  await closeSheet(context);
  await captureState('discard-changes');
  await pressControl(page, t('common.discard.confirmLabel'));
  await pressControl(page, t('common.tabs.omr'), 'tab');
  await captureState('omr');
  await pressControl(page, t('common.tabs.settings'), 'tab');
  await pressControl(page, t('settings.trash.title'));
  await captureState('trash');
}

async function captureImport({ page, t, captureState }: SceneContext): Promise<void> {
  async function enterPassword(password: string): Promise<void> {
    await page.getByLabel(t('pdfImport.password.label')).fill(password);
    await pressControl(page, t('pdfImport.password.unlock'));
  }

  const textFile = createInputFile('Lecture notes.hwp', Buffer.from('text'));
  await pickFiles(getControl(page, t('library.importPdf')), [await createEncryptedFile(), textFile]);
  await enterPassword('incorrect');
  await page.getByText(t('pdfImport.password.attemptsLeft', { count: 2 })).waitFor();
  await captureState('wrong-password');
  await enterPassword(PDF_PASSWORD);
  await page.getByText(t('pdfImport.failures.notPdf')).waitFor();
  await captureState('refused-file');
}

async function captureLibrary(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await waitForImage(getControl(page, 'Calculus Drills,'));
  await captureState('all-documents');
  await pressControl(page, t('library.sort.button', { order: t('library.sort.lastOpened') }));
  await captureState('sort-menu');
  await closeSheet(context);
  await pressControl(page, t('library.itemOptions', { name: 'Cell Biology' }));
  await captureState('document-menu');
  await pressControl(page, t('library.move.action'), 'menuitem');
  await captureState('move');
  await closeSheet(context);

  await page.getByRole('navigation').getByText('Life Science').click();
  await captureState('folder');
  await pressControl(page, t('library.selection.start'));
  await pressControl(page, 'Life Science errors,', 'checkbox');
  await captureState('selection');
  await pressControl(page, t('library.selection.finish'));
  await page.getByRole('button', { name: t('library.itemOptions', { name: 'Life Science' }), exact: true }).click();
  await pressControl(page, t('common.delete'), 'menuitem');
  await captureState('delete-folder');
  await closeSheet(context);

  await page.getByRole('searchbox').fill('enzyme');
  await waitForImage(page.getByRole('button').filter({ hasText: t('search.pageLabel', { pageNumber: 5 }) }));
  await captureState('search');
  await page.getByRole('searchbox').fill('quasar');
  await page.getByText(t('search.noResultsMessage')).waitFor();
  await captureState('search-no-results');
}

async function captureSettings(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await pressControl(page, t('common.tabs.settings'), 'tab');
  await captureState('guest');
  await pressControl(page, t('settings.defaultLayout'));
  await captureState('default-layout');
  await closeSheet(context);
  await pressControl(page, t('tools.gestures.title'));
  await captureState('gesture-sensitivity');
  await closeSheet(context);
  await pressControl(page, t('settings.about.title'));
  await captureState('about');
  await pressControl(page, t('common.back'));
  await pressControl(page, t('settings.trash.title'));
  await captureState('trash');
  await pressControl(page, t('settings.trash.deleteAll'));
  await captureState('empty-trash');
}

export const libraryScenes: Scene[] = [
  { name: 'first-launch', library: 'empty', runSteps: captureFirstLaunch },
  { name: 'import', library: 'empty', runSteps: captureImport },
  { name: 'library', library: 'sample', runSteps: captureLibrary },
  { name: 'settings', library: 'sample', runSteps: captureSettings },
];
