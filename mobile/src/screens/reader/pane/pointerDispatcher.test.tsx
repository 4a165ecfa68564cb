import { openTestDocument } from '../../../../test/openTestDocument';
import type { PointerPhase, PointerSample } from '../../../domain/input/pointerTypes';
import { createPaneController } from './paneController';
import { createPointerDispatcher } from './pointerDispatcher';

const PANE_SIZE = { width: 1194, height: 778 };
const NEXT_PAGE_Y = 1300;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

function buildSample(phase: PointerPhase, y = 100): PointerSample {
  return { x: 300, y, id: 0, kind: 'stylus', phase, pressure: 0.5, timestamp: 0 };
}

/** Opens a pane on a page whose annotations load only when `loadPage` is called. */
async function openPane({ needsAnnotations = false } = {}) {
  const { store, pages, waitForDatabase } = await openTestDocument();
  const page = pages[4]!;
  const pane = createPaneController(store, { initialPosition: { pageId: page.id, offsetY: 0.3 } });
  const updateArrangement = () => pane.updateArrangement(PANE_SIZE, 1, 0);
  updateArrangement();

  const receivedEvents: string[] = [];
  const createListener = (name: string) => jest.fn(() => void receivedEvents.push(name));
  const pointerHandler = {
    needsAnnotations,
    onPointerDown: createListener('down'),
    onPointerMove: createListener('move'),
    onPointerUp: createListener('up'),
    onPointerCancel: createListener('cancel'),
  };
  const dispatcher = createPointerDispatcher(pane);
  dispatcher.setListeners({ pointerHandler, onTap: createListener('tap') });
  store.subscribe(dispatcher.flushDeferredEvents);

  return {
    store,
    page,
    dispatcher,
    pointerHandler,
    receivedEvents,
    updateArrangement,
    sendStylus: (phase: PointerPhase, y?: number) =>
      dispatcher.dispatchAction({ type: 'draw', sample: buildSample(phase, y) }),
    sendTap: (y?: number) => dispatcher.dispatchAction({ type: 'tap', sample: buildSample('up', y) }),
    loadPage() {
      store.retainPages([page.id]);
      return waitForDatabase();
    },
  };
}

describe('a stroke in progress', () => {
  test('stays on the page that it began on', async () => {
    const { page, pointerHandler, sendStylus } = await openPane();
    sendStylus('down');
    sendStylus('up', NEXT_PAGE_Y);
    expect(pointerHandler.onPointerUp).toHaveBeenCalledWith(expect.objectContaining({ page }));
  });

  test('survives a reload of the document', async () => {
    const { store, pointerHandler, sendStylus, updateArrangement } = await openPane();
    sendStylus('down');
    await store.loadDocument();
    updateArrangement();
    sendStylus('up');
    expect(pointerHandler.onPointerUp.mock.calls).toEqual(pointerHandler.onPointerDown.mock.calls);
  });

  test('continues when its page is deleted', async () => {
    const { store, page, pointerHandler, sendStylus, updateArrangement } = await openPane();
    sendStylus('down');
    store.applyEdit({ before: { pages: [page] }, after: {} });
    updateArrangement();
    sendStylus('up');
    expect(pointerHandler.onPointerUp.mock.calls).toEqual(pointerHandler.onPointerDown.mock.calls);
  });
});

test('a gesture that needs annotations is cancelled when its page is deleted', async () => {
  const { store, page, receivedEvents, loadPage, sendStylus, updateArrangement } = await openPane({
    needsAnnotations: true,
  });
  await loadPage();
  sendStylus('down');
  store.applyEdit({ before: { pages: [page] }, after: {} });
  updateArrangement();
  sendStylus('up');
  expect(receivedEvents).toEqual(['down', 'cancel']);
});

describe('a page whose annotations are loading', () => {
  test('takes a pen stroke at once', async () => {
    const { receivedEvents, sendStylus } = await openPane();
    sendStylus('down');
    expect(receivedEvents).toEqual(['down']);
  });

  test('defers a tap until they have loaded', async () => {
    const { receivedEvents, sendTap, loadPage } = await openPane();
    sendTap();
    expect(receivedEvents).toEqual([]);
    await loadPage();
    expect(receivedEvents).toEqual(['tap']);
  });

  test('defers a gesture that needs them, and keeps the order of its events', async () => {
    const { receivedEvents, sendStylus, loadPage } = await openPane({ needsAnnotations: true });
    sendStylus('down');
    sendStylus('move');
    expect(receivedEvents).toEqual([]);
    await loadPage();
    sendStylus('up');
    expect(receivedEvents).toEqual(['down', 'move', 'up']);
  });

  test('does not release a tap on another page that is still loading', async () => {
    const { receivedEvents, sendTap, loadPage } = await openPane();
    sendTap();
    sendTap(NEXT_PAGE_Y);
    await loadPage();
    expect(receivedEvents).toEqual([]);
  });

  test('gives a deferred tap to the tool that it was made with', async () => {
    const { dispatcher, receivedEvents, sendTap, loadPage } = await openPane();
    sendTap();
    dispatcher.setListeners({ onTap: jest.fn() });
    await loadPage();
    expect(receivedEvents).toEqual(['tap']);
  });

  test('applies a two-finger undo after the deferred gesture before it', async () => {
    const { store, dispatcher, receivedEvents, sendStylus, loadPage } = await openPane({ needsAnnotations: true });
    jest.spyOn(store, 'undoEdit').mockImplementation(() => receivedEvents.push('undo'));
    sendStylus('down');
    sendStylus('up');
    dispatcher.dispatchAction({ type: 'twoFingerTap' });
    await loadPage();
    expect(receivedEvents).toEqual(['down', 'up', 'undo']);
  });

  test('keeps a pen stroke that waits behind a tap when the pane closes', async () => {
    const { dispatcher, receivedEvents, sendTap, sendStylus } = await openPane();
    sendTap();
    sendStylus('down');
    sendStylus('up');
    dispatcher.flushDeferredInk();
    expect(receivedEvents).toEqual(['down', 'up']);
  });
});
