import { PDF_PAGE } from '../../../../test/toolFixtures';
import { createClipSelectionStore } from './clipSelectionStore';

const LEFT_REGION = { pageId: PDF_PAGE.id, x: 0, y: 0, w: 0.4, h: 1 };
const RIGHT_REGION = { ...LEFT_REGION, x: 0.5 };
const QUESTION = { kind: 'question', questionNumber: 7, regions: [LEFT_REGION, RIGHT_REGION], passageRegions: [] };

function startSwipe(searchResult: Promise<unknown>) {
  const questionFinder = { findSwipeSelection: () => searchResult };
  const store = createClipSelectionStore({ questionFinder, createId: () => 'selection' });
  return { store, swipe: store.selectSwipe([PDF_PAGE], PDF_PAGE, [{ x: 0.7, y: 0.5 }]) };
}

test('anchors a question of two regions to the one that was swiped', async () => {
  const { store, swipe } = startSwipe(Promise.resolve(QUESTION));
  await swipe;
  expect(store.getState().selection).toMatchObject({ questionNumber: 7, anchorIndex: 1 });
});

test('reports a swipe over no question', async () => {
  expect(await startSwipe(Promise.resolve(null)).swipe).toBe('notFound');
});

test('a slow search does not replace a later lasso', async () => {
  const { store, swipe } = startSwipe(Promise.resolve(QUESTION));
  store.selectLasso(LEFT_REGION);
  await swipe;
  expect(store.getState().selection?.kind).toBe('lasso');
});

test('stops searching when the search fails', async () => {
  const { store, swipe } = startSwipe(Promise.reject(new Error('the worker crashed')));
  await expect(swipe).rejects.toThrow();
  expect(store.getState().isSearching).toBe(false);
});
