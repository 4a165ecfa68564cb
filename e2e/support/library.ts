import { expect, type Page } from '@playwright/test';
import { type InputFile, pickFiles } from './pdfFiles';
import { getPane } from './pen';

interface NoteOptions {
  title?: string;
  template?: 'Blank' | 'Lined' | 'Grid' | 'Error note';
}

export function escapePattern(text: string) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Loads or restarts the app, and waits for the Library. */
export async function openApp(page: Page) {
  await page.goto('/');
  await page.getByRole('tablist').waitFor();
}

export function getDocumentTile(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${escapePattern(title)}, \\d+ page`) });
}

/** Creates a note from the Library, and leaves it open in the reader. */
export async function createNote(page: Page, { title = 'Notes', template = 'Blank' }: NoteOptions = {}) {
  await page.getByRole('button', { name: 'New note', exact: true }).first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('radio', { name: template }).click();
  await page.getByRole('button', { name: 'Create note' }).click();
  await getPane(page).waitFor();
}

/** Imports a PDF from the Library, waits until it is listed there, and returns its title. */
export async function importPdf(page: Page, file: InputFile) {
  const title = file.name.replace(/\.pdf$/i, '').normalize('NFC');
  await pickFiles(page.getByRole('button', { name: 'Import PDF' }).first(), [file]);
  await getDocumentTile(page, title).waitFor();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  return title;
}

export async function openDocument(page: Page, title: string) {
  await getDocumentTile(page, title).click();
  await getPane(page).waitFor();
}

export async function returnToLibrary(page: Page) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('heading', { name: 'Library', exact: true }).waitFor();
  // The refreshed list moves its tiles, and a click that spans the move is lost.
  await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
}

/** Opens a folder from the tablet's sidebar. */
export async function openFolder(page: Page, name: string) {
  const sidebar = page.getByRole('navigation', { name: 'Folders' });
  await sidebar.getByRole('button', { name: new RegExp(`^${escapePattern(name)}(,|$)`) }).click();
}

/** Chooses `action` from the menu of a listed document or of the open folder. */
export async function chooseItemAction(page: Page, name: string, action: string) {
  await page.getByRole('button', { name: `Options for ${name}`, exact: true }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

/** Moves a document to Trash. */
export async function deleteDocument(page: Page, title: string) {
  await chooseItemAction(page, title, 'Delete');
  await expect(getDocumentTile(page, title)).toBeHidden();
}
