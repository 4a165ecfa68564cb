import { createStore } from 'zustand';
import { settingsSchema } from '../../domain/settings';
import { handleBackPress } from './handleBackPress';
import { createReaderStore, type DocumentPosition, getActivePane } from './readerStore';

const JUMP_ORIGIN = { documentId: 'note', pageId: 'page', offsetY: 0 };

function pressBack(focusMode: boolean, backStack: DocumentPosition[]) {
  const settingsStore = createStore(() => settingsSchema.parse({ focusMode }));
  const readerStore = createReaderStore({ kind: 'document', documentId: 'book' }, 1);
  readerStore.updatePane(readerStore.getState().activePaneId, { backStack });
  const isHandled = handleBackPress(readerStore, settingsStore);
  const { content } = getActivePane(readerStore.getState());
  return { isHandled, content, focusMode: settingsStore.getState().focusMode };
}

test('leaves focus mode before returning from a jump', () => {
  expect(pressBack(true, [JUMP_ORIGIN])).toMatchObject({
    isHandled: true,
    focusMode: false,
    content: { documentId: 'book' },
  });
});

test('returns from a jump', () => {
  expect(pressBack(false, [JUMP_ORIGIN])).toMatchObject({ isHandled: true, content: { documentId: 'note' } });
});

test('lets the navigator leave the reader otherwise', () => {
  expect(pressBack(false, []).isHandled).toBe(false);
});
