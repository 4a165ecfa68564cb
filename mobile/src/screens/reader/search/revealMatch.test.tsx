import { openTestDocument } from '../../../../test/openTestDocument';
import { createPaneController } from '../pane/paneController';
import { revealMatch } from './revealMatch';

const PANE_SIZE = { width: 1194, height: 778 };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

/** Opens a pane that displays the top left corner of the first page at 400%. */
async function openZoomedPane() {
  const { store, pages } = await openTestDocument();
  const pane = createPaneController(store, {});
  pane.updateArrangement(PANE_SIZE, 1, 0);
  pane.trackViewport({ x: 0, y: 0, zoom: 4 }, pane.viewport.revision.get());
  pane.scrollToPage(pages[0]!.id);
  return { pane, pages };
}

test.each([0, 3])('centres a match that is beyond the right edge on the page at index %i', async (pageIndex) => {
  const { pane, pages } = await openZoomedPane();
  const pageId = pages[pageIndex]!.id;

  revealMatch(pane, pageId, { x: 0.7, y: 0.01, w: 0.1 });

  const frame = pane.getPageFrame(pageId)!;
  expect(frame.x + 0.75 * frame.w).toBeCloseTo(PANE_SIZE.width / 2);
});

test('does not scroll to a visible match', async () => {
  const { pane, pages } = await openZoomedPane();
  const pageId = pages[0]!.id;
  const frame = pane.getPageFrame(pageId);

  revealMatch(pane, pageId, { x: 0.05, y: 0.01, w: 0.1 });

  expect(pane.getPageFrame(pageId)).toEqual(frame);
});
