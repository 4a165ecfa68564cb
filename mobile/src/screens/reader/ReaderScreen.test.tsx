import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { buildLink, buildMask, createTestNote } from '../../../test/fixtures';
import { renderWithRuntime } from '../../../test/renderWithRuntime';
import { createTestServices } from '../../../test/testServices';
import { ToastHost } from '../../components/ToastHost';
import { DocumentRegistryProvider } from '../../contexts/DocumentRegistryProvider';
import { PalmRejectionProvider } from '../../contexts/PalmRejectionProvider';
import { ToolProvider } from '../../contexts/ToolProvider';
import { listAnnotations } from '../../db/repositories/annotationRepository';
import { updateDocument } from '../../db/repositories/documentRepository';
import { listPages } from '../../db/repositories/pageRepository';
import { getItemAt } from '../../domain/collections';
import type { Page } from '../../domain/entities/page';
import { applyDocumentEdit } from '../../services/documents/applyDocumentEdit';
import type { Services } from '../../services/services';
import type { StackScreenProps } from '../routes';
import { ReaderScreen } from './ReaderScreen';

// Drawing has its own pixel tests. The hook remains, because it loads the annotations of the displayed pages.
jest.mock('./pane/InkCanvases', () => ({
  InkCanvases({ pane }: { pane: unknown }) {
    jest.requireActual('./pane/usePagePictures').usePagePictures(pane);
    return null;
  },
}));
jest.mock('../../rendering/pageFonts', () => ({
  ...jest.requireActual('../../rendering/pageFonts'),
  loadPageFonts: async () => jest.requireActual('../../../test/skiaFixtures').loadTestFonts(),
}));
jest.mock('../../hooks/useThumbnail', () => ({ useThumbnail: () => ({}) }));

const PANE_LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 700, height: 900 } } };

async function pressControl(role: string, name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

async function chooseFromMoreMenu(...itemNames: (string | RegExp)[]) {
  await pressControl('button', 'More');
  for (const itemName of itemNames) await pressControl('menuitem', itemName);
}

function renderReader(services: Services, documentId: string) {
  const screenProps = { route: { params: { documentId } } } as StackScreenProps<'Reader'>;
  return renderWithRuntime(
    <GestureHandlerRootView>
      <DocumentRegistryProvider>
        <PalmRejectionProvider>
          <ToolProvider>
            <ReaderScreen {...screenProps} />
            <ToastHost />
          </ToolProvider>
        </PalmRejectionProvider>
      </DocumentRegistryProvider>
    </GestureHandlerRootView>,
    { services },
  );
}

/** Opens the note "Summary" in a library that also holds a 5-page "Textbook". */
async function openNote(pageCount = 3) {
  const services = await createTestServices();
  const textbook = await createTestNote(services, { title: 'Textbook', pageCount: 5 });
  const { document, pages } = await createTestNote(services, { title: 'Summary', pageCount });
  await renderReader(services, document.id);
  await fireEventAsync(await screen.findByLabelText('Pages of Summary'), 'layout', PANE_LAYOUT);
  const listPageIds = async () => (await listPages(services.database, document.id)).map((page) => page.id);
  return { services, textbook, documentId: document.id, pages, pageIds: pages.map((page) => page.id), listPageIds };
}

test('offers another document when the document is missing', async () => {
  await renderReader(await createTestServices(), 'deleted-document');

  expect(await screen.findByRole('button', { name: 'Open another document' })).toBeOnTheScreen();
});

test('disables the actions that need the pages of a missing document', async () => {
  await renderReader(await createTestServices(), 'deleted-document');
  await screen.findByText('This document is no longer here');

  for (const name of ['Pages and outline', 'Search in document', 'Page layout', 'Focus mode', 'More']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('loads the document on a retry after a failure', async () => {
  const services = await createTestServices({ reportError: jest.fn() });
  const { document } = await createTestNote(services, { title: 'Summary' });
  await services.database.run(sql`ALTER TABLE pages RENAME TO unreadable_pages`);
  await renderReader(services, document.id);
  await screen.findByText('Try again');
  await services.database.run(sql`ALTER TABLE unreadable_pages RENAME TO pages`);

  await pressControl('button', 'Try again');

  expect(await screen.findByLabelText('Pages of Summary')).toBeOnTheScreen();
});

test('shows the page number of a one-page document without a button', async () => {
  await openNote(1);
  await screen.findByText('1 / 1');

  expect(screen.queryByRole('button', { name: 'Page 1 of 1' })).toBeNull();
});

test('bookmarks the current page', async () => {
  await openNote();

  await chooseFromMoreMenu('Bookmark page 1');

  await pressControl('button', 'More');
  expect(await screen.findByRole('menuitem', { name: 'Remove bookmark' })).toBeOnTheScreen();
});

test('restores a deleted lecture from the toast', async () => {
  const { services, documentId } = await openNote();
  const lectureLinks = [
    { id: 'lecture', documentId, title: 'Enzymes', url: 'https://lectures.example/', createdAt: 1 },
  ];
  await act(() => applyDocumentEdit(services, { documentId, before: {}, after: { lectureLinks } }));
  await chooseFromMoreMenu('Lectures');
  await pressControl('button', 'Edit Enzymes');
  await pressControl('button', 'Delete');

  await fireEventAsync.press(await screen.findByText('Undo'));

  expect(await screen.findByRole('button', { name: 'Edit Enzymes' })).toBeOnTheScreen();
});

test('appends a page with one press, and scrolls to it', async () => {
  await openNote(1);

  await pressControl('button', 'Add page');

  expect(await screen.findByText('2 / 2')).toBeOnTheScreen();
});

test('moves a page to a typed page number', async () => {
  const { pageIds, listPageIds } = await openNote();

  await chooseFromMoreMenu('Move or delete this page', /^Move page/);
  fireEvent.changeText(screen.getByLabelText('New page number'), '3');
  await pressControl('button', 'Move');

  await waitFor(async () => expect(await listPageIds()).toEqual([pageIds[1], pageIds[2], pageIds[0]]));
});

test('restores a deleted page with its annotations from the toast', async () => {
  const { services, documentId, pageIds } = await openNote();
  const mask = buildMask(getItemAt(pageIds, 0));
  await act(() => applyDocumentEdit(services, { documentId, before: {}, after: { masks: [mask] } }));
  await chooseFromMoreMenu('Move or delete this page', 'Delete page');

  await fireEventAsync.press(await screen.findByText('Undo'));

  await waitFor(async () => expect((await listAnnotations(services.database, pageIds)).masks).toEqual([mask]));
});

test('does not delete the only page', async () => {
  await openNote(1);

  await chooseFromMoreMenu('Move or delete this page');

  expect(await screen.findByRole('menuitem', { name: /^Delete page/ })).toBeDisabled();
});

test('merges a page range as one undo entry', async () => {
  await openNote();
  await chooseFromMoreMenu('Merge another document');
  await pressControl('button', /^Textbook/);
  await pressControl('radio', 'Page range');
  fireEvent.changeText(screen.getByLabelText('From page'), '4');
  await pressControl('button', 'Merge');
  await screen.findByText('2 / 5');

  await pressControl('button', 'Undo');

  expect(await screen.findByText('2 / 3')).toBeOnTheScreen();
});

test('names the page limit before a merge would exceed it', async () => {
  const { services, textbook } = await openNote();
  await updateDocument(services.database, textbook.document.id, { pageCount: 4998 });

  await chooseFromMoreMenu('Merge another document');
  await pressControl('button', /^Textbook/);

  expect(await screen.findByText('A document can hold 5,000 pages. This would make 5,001.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
});

test('opens a new error note beside the document', async () => {
  await openNote();

  await pressControl('button', 'Split view');
  await pressControl('button', 'New error note');

  expect(await screen.findByLabelText('Pages of Summary errors')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pages of Summary')).toBeOnTheScreen();
});

test.each([
  [false, 'Textbook'],
  [true, 'Summary'],
])(
  'after a touch on the second pane while isPointerDown is %s, the active pane is %s',
  async (isPointerDown, title) => {
    const { services } = await openNote();
    await pressControl('button', 'Split view');
    await pressControl('button', /^Textbook/);
    const secondPane = await screen.findByLabelText('Pages of Textbook');
    if (isPointerDown) services.inputActivity.recordInput({ isPointerDown });

    fireEvent(secondPane, 'startShouldSetResponderCapture');

    expect(screen.getByRole('button', { name: new RegExp(title), selected: true })).toBeOnTheScreen();
  },
);

describe('a link', () => {
  /** Adds a link from the first page of the note to the textbook, as the note's only undo entry. */
  async function openLinkedNote() {
    const { services, documentId, pages, textbook } = await openNote();
    const page = getItemAt(pages, 0);
    const links = [buildLink(page.id, getItemAt(textbook.pages, 2))];
    await act(() => applyDocumentEdit(services, { documentId, before: {}, after: { links } }));
    return page;
  }

  function tapLink(page: Page) {
    const event = { page, pagePoint: { x: 100, y: 190 }, pageFrame: { x: 0, y: 0, w: 595, h: 842 }, scale: 1 };
    fireEvent(screen.getByLabelText('Pages of Summary'), 'tap', event);
  }

  test('keeps the undo history of the document that it leaves', async () => {
    const page = await openLinkedNote();
    await pressControl('radio', 'Read');
    tapLink(page);

    await pressControl('button', /^Back to Summary/);

    await screen.findByLabelText('Pages of Summary');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  });

  test('jumps once when it is tapped twice before its target is found', async () => {
    const page = await openLinkedNote();
    await pressControl('radio', 'Read');
    tapLink(page);
    tapLink(page);

    await pressControl('button', /^Back to Summary/);

    await screen.findByLabelText('Pages of Summary');
    expect(screen.queryByText(/^Back to/)).toBeNull();
  });

  test('offers a handle that resizes its area', async () => {
    const page = await openLinkedNote();
    await pressControl('radio', 'Link');
    tapLink(page);

    await pressControl('menuitem', 'Move or resize');

    expect(await screen.findByLabelText(/^Resize/)).toBeOnTheScreen();
  });
});
