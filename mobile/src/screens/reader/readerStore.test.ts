import { getItemAt } from '../../domain/collections';
import { createReaderStore, getActivePane, type PaneContent } from './readerStore';

const PAPER = { kind: 'document', documentId: 'paper' } as const;
const NOTE = { kind: 'document', documentId: 'note' } as const;
const LECTURE: PaneContent = {
  kind: 'lecture',
  lecture: { id: 'lecture', documentId: 'paper', title: 'Enzymes', url: 'https://lectures.example/', createdAt: 1 },
};

function createSplitStore(secondContent: PaneContent = NOTE) {
  const store = createReaderStore(PAPER, 2);
  store.openInOtherPane(secondContent);
  return {
    store,
    getPaneId: (index: number) => getItemAt(store.getState().panes, index).id,
    listContents: () => store.getState().panes.map((pane) => pane.content),
  };
}

test('changes the layout of one pane only', () => {
  const { store, getPaneId } = createSplitStore();

  store.updatePane(getPaneId(1), { layout: 4 });

  expect(store.getState().panes.map((pane) => pane.layout)).toEqual([1, 4]);
});

test('restores the layout from before the split when a pane closes', () => {
  const { store, getPaneId } = createSplitStore();

  store.closePane(getPaneId(1));

  expect(getActivePane(store.getState()).layout).toBe(2);
});

test('replaces the inactive pane when the view is already split', () => {
  const { store, getPaneId, listContents } = createSplitStore();
  store.activatePane(getPaneId(1));

  store.openInOtherPane(LECTURE);

  expect(listContents()).toEqual([LECTURE, NOTE]);
});

test('activates the remaining pane when the active pane closes', () => {
  const { store, getPaneId } = createSplitStore();

  store.closePane(getPaneId(0));

  expect(getActivePane(store.getState()).content).toEqual(NOTE);
});

test('ignores a touch that is reported after its pane has closed', () => {
  const { store, getPaneId } = createSplitStore();
  const closedPaneId = getPaneId(1);
  store.closePane(closedPaneId);

  store.activatePane(closedPaneId);

  expect(getActivePane(store.getState()).content).toEqual(PAPER);
});

test('ignores a touch that is reported after its pane has become a lecture', () => {
  const { store, getPaneId } = createSplitStore(LECTURE);

  store.activatePane(getPaneId(1));

  expect(getActivePane(store.getState()).content).toEqual(PAPER);
});

test('keeps the only document pane open beside a lecture', () => {
  const { store, getPaneId, listContents } = createSplitStore(LECTURE);

  store.closePane(getPaneId(0));

  expect(listContents()).toEqual([PAPER, LECTURE]);
});
