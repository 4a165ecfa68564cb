import { buildPage } from '../../../../test/fixtures';
import { openTestDocument } from '../../../../test/openTestDocument';
import { createPaneController } from './paneController';

const LANDSCAPE_PANE = { width: 1194, height: 778 };
const PORTRAIT_PANE = { width: 834, height: 1138 };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

/** Opens a pane that displays the fifth page from 30% of its height. */
async function openPane() {
  const context = await openTestDocument();
  const position = { pageId: context.pages[4]!.id, offsetY: 0.3 };
  const pane = createPaneController(context.store, { initialPosition: position });
  pane.updateArrangement(LANDSCAPE_PANE, 1, 0);
  const getCurrentIndexes = () => pane.store.getState().currentPages.map((page) => page.index);
  return { ...context, pane, position, getCurrentIndexes };
}

describe('position', () => {
  test('survives rotation', async () => {
    const { pane, position } = await openPane();
    pane.updateArrangement(PORTRAIT_PANE, 1, 0);
    const frame = pane.getPageFrame(position.pageId)!;
    expect(-frame.y / frame.h).toBeCloseTo(position.offsetY, 1);
  });

  test('moves to the spread of the current page on a layout change', async () => {
    const { pane, getCurrentIndexes } = await openPane();
    pane.updateArrangement(LANDSCAPE_PANE, 4, 0);
    expect(getCurrentIndexes()).toEqual([4, 5, 6, 7]);
  });

  test('returns to the same line when the layout changes back', async () => {
    const { pane, position } = await openPane();
    pane.updateArrangement(LANDSCAPE_PANE, 4, 0);
    pane.updateArrangement(LANDSCAPE_PANE, 1, 0);
    expect(pane.getReadingPosition()).toEqual(position);
  });

  test('stays on its page when a page is inserted above it', async () => {
    const { pane, store, getCurrentIndexes } = await openPane();
    store.applyEdit({ before: {}, after: { pages: [buildPage(store.documentId, 0)] } });
    pane.updateArrangement(LANDSCAPE_PANE, 1, 0);
    expect(getCurrentIndexes()).toEqual([5]);
  });

  test('moves to the next page when its page is deleted', async () => {
    const { pane, store, pages } = await openPane();
    store.applyEdit({ before: { pages: [pages[4]!] }, after: {} });
    pane.updateArrangement(LANDSCAPE_PANE, 1, 0);
    expect(pane.getReadingPosition()).toEqual({ pageId: pages[5]!.id, offsetY: 0 });
  });

  test('ignores a viewport that the UI thread reported before a jump', async () => {
    const { pane, position } = await openPane();
    pane.trackViewport({ x: 0, y: 0, zoom: 1 }, 0);
    expect(pane.getReadingPosition()).toEqual(position);
  });
});

test('does not move zoomed pages when the document reloads', async () => {
  const { pane, store, position } = await openPane();
  pane.updateArrangement(LANDSCAPE_PANE, 2, 0);
  pane.trackViewport({ x: 100, y: 4200, zoom: 2 }, pane.viewport.revision.get());
  const frame = pane.getPageFrame(position.pageId);
  await store.loadDocument();
  pane.updateArrangement(LANDSCAPE_PANE, 2, 0);
  expect(pane.getPageFrame(position.pageId)).toEqual(frame);
});
