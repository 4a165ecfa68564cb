import { expect, type Page, test } from '@playwright/test';
import {
  dragWithPen,
  getCenterPoint,
  getQuestionY,
  getSelectionFrame,
  openPaper,
  sendToNote,
  swipeQuestion,
} from './support/clips';
import { expectRows } from './support/database';
import { createNote, deleteDocument, importPdf, openApp, openDocument, returnToLibrary } from './support/library';
import { createPdfFile } from './support/pdfFiles';
import { convertToScreen, dragFingers, drawOnPage, getDocumentPage, getPane, interpolateLine } from './support/pen';
import { pollInkAt } from './support/pixels';
import { chooseMoreAction, getPageIndicator, openSplitView, pickDocument, pressButton } from './support/reader';
import { selectTool } from './support/tools';

function getFirstPage(page: Page, paneIndex = 0) {
  return getDocumentPage(getPane(page, paneIndex), 1);
}

test.beforeEach(({ page }) => openApp(page));

test.describe('a paper beside a note', () => {
  const LOOP_CENTER = { x: 0.4, y: 0.17 };
  const LOOP = [
    { x: 0.08, y: 0.09 },
    { x: 0.72, y: 0.09 },
    { x: 0.72, y: 0.25 },
    { x: 0.08, y: 0.25 },
    { x: 0.08, y: 0.1 },
  ];

  /** Returns the point on the screen where the clip was dropped. */
  async function dragLassoToNote(page: Page) {
    await selectTool(page, 'Clip');
    await drawOnPage(getFirstPage(page), LOOP);
    const [dropPoint] = await convertToScreen(getFirstPage(page, 1), [{ x: 0.5, y: 0.4 }]);
    await dragWithPen(getSelectionFrame(page), dropPoint!);
    await expect(getSelectionFrame(page)).toBeHidden();
    return dropPoint!;
  }

  test.beforeEach(async ({ page }) => {
    await createNote(page, { title: 'Summary' });
    await returnToLibrary(page);
    await openPaper(page);
    await openSplitView(page, 'Summary');
  });

  test('a lasso dragged to the note becomes a clip that references its source page', async ({ page }) => {
    await dragLassoToNote(page);

    await expectRows(
      page,
      `SELECT note.title AS note, source.title AS source, sourcePage."index" AS sourcePageIndex FROM clips
       JOIN pages ON pages.id = page_id JOIN documents note ON note.id = pages.document_id
       JOIN pages sourcePage ON sourcePage.id = from_page_id JOIN documents source ON source.id = from_doc_id`,
    ).toEqual([{ note: 'Summary', source: 'Biology', sourcePageIndex: 0 }]);
  });

  test('a lasso clip shows the ink that was on screen', async ({ page }) => {
    await selectTool(page, 'Pen');
    const strokeThroughCenter = interpolateLine({ ...LOOP_CENTER, y: 0.15 }, { ...LOOP_CENTER, y: 0.19 }, 4);
    await drawOnPage(getFirstPage(page), strokeThroughCenter);
    const [strokePoint] = await convertToScreen(getFirstPage(page), [LOOP_CENTER]);
    await pollInkAt(page, strokePoint!).toBe(true);

    const dropPoint = await dragLassoToNote(page);

    await pollInkAt(page, dropPoint).toBe(true);
  });
});

test.describe('a swipe over a question', () => {
  test.beforeEach(({ page }) => openPaper(page));

  test('sends the whole question to a new error note', async ({ page }) => {
    await swipeQuestion(page, 2);
    await sendToNote(page, 'New error note');

    await expectRows(page, 'SELECT role, source_label AS label FROM clips').toEqual([
      { role: 'question', label: 'Biology · p. 1 · No. 2' },
    ]);
  });

  test('gives a clip that opens its source when it is tapped', async ({ page }) => {
    await swipeQuestion(page, 1);
    await sendToNote(page, 'New error note');
    await returnToLibrary(page);
    await openDocument(page, 'Biology errors');
    await selectTool(page, 'Read');

    await drawOnPage(getFirstPage(page), [{ x: 0.2, y: 0.12 }]);

    await expect(getPane(page)).toHaveAccessibleName('Pages of Biology');
    await expect(page.getByRole('button', { name: 'Back to Biology errors, p. 1' })).toBeVisible();
  });

  test('gives a region that its handles adjust', async ({ page }) => {
    await swipeQuestion(page, 1);
    const [target] = await convertToScreen(getFirstPage(page), [{ x: 0.9, y: 0.28 }]);
    await dragWithPen(page.getByRole('img', { name: 'Bottom right handle' }), target!);
    await sendToNote(page, 'New error note');

    await expectRows(page, `SELECT (source_rect ->> 'x') + (source_rect ->> 'w') AS rightEdge FROM clips`).toEqual([
      { rightEdge: expect.closeTo(0.9, 2) },
    ]);
  });

  test.describe('on a phone', () => {
    test.use({ viewport: { width: 390, height: 844 } });

    test('is dragged into the lower pane with a finger', async ({ page }) => {
      await chooseMoreAction(page, 'Split view');
      await pickDocument(page, 'New error note');
      await expect(getPageIndicator(page, 1)).toBeVisible();
      const y = getQuestionY(1) + 0.04;
      const swipe = await convertToScreen(getFirstPage(page), interpolateLine({ x: 0.2, y }, { x: 0.4, y }));
      const [slotPoint] = await convertToScreen(getFirstPage(page, 1), [{ x: 0.3, y: 0.25 }]);

      await dragFingers(page, swipe);
      await dragFingers(page, interpolateLine(await getCenterPoint(getSelectionFrame(page)), slotPoint!));

      await expectRows(page, 'SELECT question_number AS number FROM clips').toEqual([{ number: 1 }]);
    });
  });
});

test.describe('a link from a note to page 3 of a textbook', () => {
  const tapLink = (page: Page) => drawOnPage(getFirstPage(page), [{ x: 0.3, y: 0.15 }]);

  test.beforeEach(async ({ page }) => {
    await importPdf(page, await createPdfFile('Textbook.pdf', { pageCount: 5 }));
    await createNote(page, { title: 'Summary' });
    await selectTool(page, 'Link');
    await drawOnPage(getFirstPage(page), interpolateLine({ x: 0.2, y: 0.1 }, { x: 0.4, y: 0.2 }, 4));
    await pickDocument(page, 'Textbook');
    await pressButton(page, 'Page 3');
    await selectTool(page, 'Read');
  });

  test('opens the target page, and the back chip returns', async ({ page }) => {
    await tapLink(page);
    await expect(getPageIndicator(page)).toHaveText('3 / 5');

    await pressButton(page, 'Back to Summary, p. 1');
    await expect(getPane(page)).toHaveAccessibleName('Pages of Summary');
  });

  test('reports that a deleted target no longer exists', async ({ page }) => {
    await returnToLibrary(page);
    await deleteDocument(page, 'Textbook');
    await openDocument(page, 'Summary');
    // This checks every frame from before the tap, so the toast cannot expire between two polls.
    const toastDisplayed = page.waitForFunction(() => document.body.innerText.includes('Linked page no longer exists'));

    await tapLink(page);

    await toastDisplayed;
  });
});
