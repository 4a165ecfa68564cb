import { expect, type Page, type Route, test } from '@playwright/test';
import { expectRows } from './support/database';
import { createNote, openApp, openDocument } from './support/library';
import { drawOnPage, getDocumentPage, getPane, interpolateLine } from './support/pen';
import { chooseMoreAction, pressButton } from './support/reader';

/** Playwright answers every request for this URL, so none reaches the network. */
const LECTURE_URL = 'https://lectures.example/enzymes';

const serveLecture = (route: Route) => route.fulfill({ contentType: 'text/html', body: '<h1>Enzyme kinetics</h1>' });

const getLectureHeading = (page: Page) => page.getByTitle('Enzymes').contentFrame().getByRole('heading');

async function saveLecture(page: Page, address = LECTURE_URL) {
  await chooseMoreAction(page, 'Lectures');
  await pressButton(page, 'Add lecture');
  await page.getByRole('textbox', { name: 'Web address' }).fill(address);
  await page.getByRole('textbox', { name: 'Name' }).fill('Enzymes');
  await pressButton(page, 'Save');
}

const getLectureRow = (page: Page) => page.getByRole('button', { name: 'Enzymes lectures.example' });

/** Resolves once the app has received the `offline` event. */
async function disconnectNetwork(page: Page) {
  const listener = await page.evaluateHandle(() => ({
    offlineEvent: new Promise<void>((resolve) => addEventListener('offline', () => resolve())),
  }));
  await page.context().setOffline(true);
  await listener.evaluate(({ offlineEvent }) => offlineEvent);
}

test.beforeEach(async ({ page, context }) => {
  await context.route(LECTURE_URL, serveLecture);
  await openApp(page);
  await createNote(page, { title: 'Biology' });
});

test('shows a lecture beside the note while the student writes', async ({ page }) => {
  await saveLecture(page);

  await getLectureRow(page).click();
  await expect(getLectureHeading(page)).toHaveText('Enzyme kinetics');
  await drawOnPage(getDocumentPage(getPane(page), 1), interpolateLine({ x: 0.2, y: 0.1 }, { x: 0.4, y: 0.3 }, 4));

  await expectRows(page, 'SELECT tool FROM strokes').toEqual([{ tool: 'pen' }]);
});

test('keeps a lecture with its document after a restart', async ({ page }) => {
  await saveLecture(page);
  await expect(getLectureRow(page)).toBeVisible();

  await openApp(page);
  await openDocument(page, 'Biology');
  await chooseMoreAction(page, 'Lectures');

  await expect(getLectureRow(page)).toBeVisible();
});

test('refuses an address that is not https', async ({ page }) => {
  await saveLecture(page, 'http://lectures.example/enzymes');

  await expect(page.getByRole('alert')).toContainText('Only addresses that start with https://');
});

test('offers the browser when the lecture fails to load', async ({ page }) => {
  await page.route(LECTURE_URL, (route) => route.abort());
  await saveLecture(page);

  await getLectureRow(page).click();

  await expect(page.getByRole('heading', { name: 'This lecture couldn’t be loaded' })).toBeVisible();
  await expect(page.getByText('Open in browser')).toBeVisible();
});

test('waits while offline, and loads the lecture on reconnection', async ({ page, context }) => {
  await saveLecture(page);
  await disconnectNetwork(page);

  await getLectureRow(page).click();
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await context.setOffline(false);

  await expect(getLectureHeading(page)).toHaveText('Enzyme kinetics');
});
