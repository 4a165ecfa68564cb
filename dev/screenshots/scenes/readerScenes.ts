import { SIDEBAR_TABS, type SidebarTab } from '@galpi/mobile/src/screens/reader/sidebar/sidebarTab';
import { executeSql } from '../../../e2e/support/database';
import { drawOnPage } from '../../../e2e/support/pen';
import { pressButton } from '../../../e2e/support/reader';
import {
  closeSheet,
  getControl,
  getDocumentPage,
  openDocument,
  pressControl,
  type Scene,
  type SceneContext,
  waitForImage,
  waitForPages,
} from '../scene';

/** Playwright answers every request for this URL, so none reaches the network. */
const LECTURE_URL = 'https://lectures.example/enzymes';

async function chooseMoreAction({ page, t }: SceneContext, name: string): Promise<void> {
  await pressButton(page, t('reader.more'));
  await pressControl(page, name, 'menuitem');
}

/** A narrow top bar lists the action in its More menu. */
async function toggleSidebar(context: SceneContext): Promise<void> {
  const name = context.t('reader.sidebar.action');
  const button = getControl(context.page, name);
  await ((await button.isVisible()) ? button.click() : chooseMoreAction(context, name));
}

function captureSidebar(context: SceneContext, tab: SidebarTab): Promise<void> {
  const { page, t, captureState } = context;
  return captureState(`sidebar-${tab}`, {
    async setUp() {
      await toggleSidebar(context);
      await pressControl(page, t(`reader.sidebar.tabs.${tab}`), 'radio');
      const name = t('reader.pages.page', { pageNumber: 6 });
      if (tab === 'pages') await waitForImage(page.getByRole('button', { name, exact: true }));
    },
    tearDown: async () => ((await page.getByRole('dialog').isVisible()) ? closeSheet(context) : toggleSidebar(context)),
  });
}

async function captureReading(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await openDocument(context, 'Cell Biology');
  await captureState('one-page');
  const pageIndicator = getControl(page, t('reader.goTo.indicator', { range: 4, pageCount: 7 }));
  await pageIndicator.click();
  await captureState('scrubber');
  await pageIndicator.click();

  await pressControl(page, t('search.inDocument'));
  await page.getByRole('searchbox').last().fill('substrate');
  await page.getByLabel(t('search.currentMatch')).first().waitFor();
  await captureState('search');
  await pressControl(page, t('search.inDocument'));

  await pressControl(page, t('reader.layout'));
  await captureState('layout-menu');
  await pressControl(page, t('common.pageCount', { count: 2 }), 'radio');
  for (const tab of SIDEBAR_TABS) await captureSidebar(context, tab);

  await pressControl(page, t('reader.layout'));
  await pressControl(page, t('common.pageCount', { count: 4 }), 'radio');
  await pressControl(page, t('tools.names.read'), 'radio');
  await captureState('four-pages');
  await pressControl(page, t('reader.focusMode'));
  await captureState('focus-mode');
}

async function captureReaderSheets(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await openDocument(context, 'Cell Biology');
  await pressButton(page, t('reader.more'));
  await captureState('more');
  await closeSheet(context);

  const actionsByState = {
    'go-to-page': t('reader.goTo.title'),
    'add-page': t('reader.pages.addAfter'),
    'page-menu': t('reader.pages.moveOrDelete'),
    export: t('pdfExport.action'),
  };
  for (const [stateName, action] of Object.entries(actionsByState)) {
    await chooseMoreAction(context, action);
    await captureState(stateName);
    await closeSheet(context);
  }

  await chooseMoreAction(context, t('reader.merge.action'));
  await pressControl(page, 'Practice paper 3');
  await captureState('merge');
}

async function captureLectures(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await page.route(LECTURE_URL, (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Lecture 12</h1>' }));
  await openDocument(context, '미분 12강');
  await chooseMoreAction(context, t('lectures.title'));
  await captureState('empty');
  await pressControl(page, t('lectures.add'));
  await getControl(page, t('lectures.address'), 'textbox').fill(LECTURE_URL);
  await getControl(page, t('lectures.name'), 'textbox').fill('Lecture 12');
  await captureState('form');
  await pressControl(page, t('common.save'));
  await captureState('list');
  await pressControl(page, 'Lecture 12 lectures.example');
  await captureState('beside-note');

  await page.route(LECTURE_URL, (route) => route.abort());
  await pressControl(page, t('lectures.reload'));
  await page.getByText(t('lectures.failedTitle')).waitFor();
  await captureState('failed');
}

async function captureUnavailableDocuments(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  const documentTile = getControl(page, 'Cell Biology,');
  await waitForImage(documentTile);

  await executeSql(page, "UPDATE documents SET reading_position = 'invalid JSON' WHERE title = 'Cell Biology'");
  await documentTile.click();
  await getControl(page, t('common.retry')).waitFor();
  await captureState('load-failure');

  await executeSql(page, "DELETE FROM documents WHERE title = 'Cell Biology'");
  await pressControl(page, t('common.retry'));
  await page.getByText(t('reader.missing.title')).waitFor();
  await captureState('missing');

  await pressControl(page, t('reader.split.action'));
  await pressControl(page, 'Enzyme summary');
  await waitForPages(page);
  await captureState('missing-in-split');
}

async function captureTools(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  const selectTool = (name: string): Promise<void> => pressControl(page, name, 'radio');
  const notePage = getDocumentPage(context, 1, 1);
  await openDocument(context, 'Enzyme summary');
  await captureState('handwriting');
  for (const toolId of ['highlighter', 'eraser', 'pen'] as const) {
    const name = t(`tools.names.${toolId}`);
    await selectTool(name);
    await captureState(`${toolId}-options`, { setUp: () => selectTool(name), tearDown: () => closeSheet(context) });
  }

  await selectTool(t('tools.names.lasso'));
  await drawOnPage(notePage, [
    { x: 0.05, y: 0.11 },
    { x: 0.6, y: 0.11 },
    { x: 0.6, y: 0.19 },
    { x: 0.05, y: 0.19 },
    { x: 0.05, y: 0.11 },
  ]);
  await captureState('selection');
  await pressControl(page, t('tools.selection.copy'));
  await drawOnPage(notePage, [{ x: 0.7, y: 0.25 }]);
  await getControl(page, t('tools.selection.paste')).waitFor();
  await captureState('paste');

  await selectTool(t('tools.names.memo'));
  await drawOnPage(notePage, [{ x: 0.6, y: 0.12 }]);
  await getControl(page, t('tools.memo.text'), 'textbox').fill('Ask about mixed inhibition');
  await captureState('memo');
  await pressControl(page, t('common.done'));

  await selectTool(t('tools.names.link'));
  await drawOnPage(notePage, [
    { x: 0.08, y: 0.2 },
    { x: 0.3, y: 0.22 },
    { x: 0.6, y: 0.25 },
  ]);
  await captureState('link-document');
  await pressControl(page, 'Cell Biology');
  await waitForImage(getControl(page, t('reader.pages.page', { pageNumber: 6 })));
  await captureState('link-page');
  await pressControl(page, t('reader.pages.page', { pageNumber: 2 }));
  await drawOnPage(notePage, [{ x: 0.3, y: 0.22 }]);
  await captureState('link-menu');
  await closeSheet(context);
  await selectTool(t('tools.names.read'));
  await drawOnPage(notePage, [{ x: 0.3, y: 0.22 }]);
  await captureState('link-followed');
}

export const readerScenes: Scene[] = [
  { name: 'reading', library: 'sample', runSteps: captureReading },
  { name: 'reader-sheets', library: 'sample', runSteps: captureReaderSheets },
  { name: 'reader-unavailable', library: 'sample', runSteps: captureUnavailableDocuments },
  { name: 'lectures', library: 'sample', runSteps: captureLectures },
  { name: 'tools', library: 'sample', runSteps: captureTools },
];
