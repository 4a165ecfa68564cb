import { getItemAt } from '../../../domain/collections';
import type { PaneController } from '../pane/paneController';
import { createReaderStore, type DocumentPaneContent } from '../readerStore';
import { jumpToPosition, returnFromJump } from './linkJumps';

const START = { documentId: 'note', pageId: 'first', offsetY: 0.3 };
const BOOK_PAGE = { documentId: 'book', pageId: 'enzymes', offsetY: 0 };
const BOOK_INDEX = { documentId: 'book', pageId: 'index', offsetY: 0.5 };

function createFakeController({ documentId, initialPosition, omrSessionId }: DocumentPaneContent) {
  let position = initialPosition ?? { pageId: START.pageId, offsetY: START.offsetY };
  return {
    documentStore: { documentId },
    omrSessionId: omrSessionId ?? null,
    getReadingPosition: () => position,
    scrollToPage(pageId: string, offsetY = 0) {
      position = { pageId, offsetY };
    },
  } as PaneController;
}

/** Opens the note in a store whose panes receive a controller for each new document, as mounted panes do. */
function openReader() {
  const store = createReaderStore({ kind: 'document', documentId: START.documentId }, 1);
  function mountPanes() {
    for (const { id, content, controller } of store.getState().panes) {
      if (content.kind !== 'document' || controller?.documentStore.documentId === content.documentId) continue;
      store.updatePane(id, { controller: createFakeController(content) });
    }
  }
  function getPosition(paneIndex = 0) {
    const { controller } = getItemAt(store.getState().panes, paneIndex);
    return { documentId: controller?.documentStore.documentId, ...controller?.getReadingPosition() };
  }
  mountPanes();
  store.subscribe(mountPanes);
  return { store, paneId: store.getState().activePaneId, getPosition };
}

test('opens the target document at the target position', () => {
  const { store, paneId, getPosition } = openReader();

  jumpToPosition(store, paneId, BOOK_INDEX);

  expect(getPosition()).toEqual(BOOK_INDEX);
});

test('returns through the jumps in reverse order', () => {
  const { store, paneId, getPosition } = openReader();
  jumpToPosition(store, paneId, BOOK_PAGE);
  jumpToPosition(store, paneId, BOOK_INDEX);

  const visitedPositions = [];
  while (returnFromJump(store, paneId)) visitedPositions.push(getPosition());

  expect(visitedPositions).toEqual([BOOK_PAGE, START]);
});

test('jumps in the other pane when it displays the target document', () => {
  const { store, paneId, getPosition } = openReader();
  store.openInOtherPane({ kind: 'document', documentId: 'book' });

  jumpToPosition(store, paneId, BOOK_PAGE);

  expect([getPosition(0), getPosition(1)]).toEqual([START, BOOK_PAGE]);
});

test('forgets the jumps when the user changes the document of the pane', () => {
  const { store, paneId } = openReader();
  jumpToPosition(store, paneId, BOOK_PAGE);

  store.replaceContent(paneId, { kind: 'document', documentId: 'paper' });

  expect(returnFromJump(store, paneId)).toBe(false);
});

test('returns to the ink of the OMR attempt that the jump left', () => {
  const { store, paneId } = openReader();
  store.replaceContent(paneId, { kind: 'document', documentId: 'paper', omrSessionId: 'attempt' });
  jumpToPosition(store, paneId, BOOK_PAGE);

  returnFromJump(store, paneId);

  expect(getItemAt(store.getState().panes, 0).content).toMatchObject({ documentId: 'paper', omrSessionId: 'attempt' });
});
