import { act, renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { buildFolderTree, type FolderNode } from '../../domain/library/folderTree';
import { useLibraryState } from './useLibraryState';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect: () => void) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const TIMESTAMPS = { createdAt: 0, updatedAt: 0, deletedAt: null };
const FOLDER_TREE = buildFolderTree(
  [
    { id: 'science', name: 'Science', parentId: null, ...TIMESTAMPS },
    { id: 'lectures', name: 'Lectures', parentId: 'science', ...TIMESTAMPS },
  ],
  new Map(),
);

function renderInSubfolder() {
  const backListeners = new Set<() => unknown>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    const listener = handler as () => unknown;
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  const hook = renderHook((folderTree: FolderNode[]) => useLibraryState(folderTree), { initialProps: FOLDER_TREE });
  act(() => hook.result.current.openScope({ kind: 'folder', folderId: 'lectures' }));

  /** Returns whether the Library handled the press. */
  function pressBack() {
    let isHandled = false;
    act(() => {
      isHandled = [...backListeners].some((listener) => listener());
    });
    return isHandled;
  }

  return { ...hook, pressBack };
}

test("Android's back button opens the parent folder", () => {
  const { result, pressBack } = renderInSubfolder();
  pressBack();
  expect(result.current.folder?.name).toBe('Science');
});

test("Android's back button ends a selection without leaving the folder", () => {
  const { result, pressBack } = renderInSubfolder();
  act(() => result.current.toggleSelection('note'));
  pressBack();
  expect(result.current).toMatchObject({ selectedIds: null, folder: { name: 'Lectures' } });
});

test("leaves Android's back button to the system at the root", () => {
  const { pressBack } = renderInSubfolder();
  expect([pressBack(), pressBack(), pressBack()]).toEqual([true, true, false]);
});

test('returns to the root when the open folder is deleted', () => {
  const { result, rerender } = renderInSubfolder();
  rerender([]);
  expect(result.current.scope).toEqual({ kind: 'all' });
});
